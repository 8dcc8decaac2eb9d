import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { useAccount } from '@/account/Account';
import { Text } from '@/components/Text';
import { useColors } from '@/theme/ThemeContext';

import { getCallSubject } from '../callText';
import type { CallSession } from '../session/CallSession';
import { findOwnParticipant } from '../session/sessionState';
import { CallControls } from './CallControls';
import { CallHeader } from './CallHeader';
import { CallNotice } from './CallNotice';
import { CallVideo } from './CallVideo';
import { RingingBackdrop, RingingPortrait } from './RingingPortrait';

/** The caller's screen until the call is answered, over their own camera if it is on. */
export function OutgoingCall({ session }: { session: CallSession }): ReactNode {
  const { t } = useTranslation();
  const { scrim } = useColors();
  const call = useStore(session.store, (state) => state.call);
  const participant = useStore(session.store, findOwnParticipant);
  const isCameraOn = useStore(session.store, (state) => state.activeSources.includes('camera'));
  const isReconnecting = useStore(session.store, (state) => state.status === 'reconnecting');
  const subject = getCallSubject(call, useAccount().userId);
  return (
    <>
      {isCameraOn && participant ? (
        <View style={StyleSheet.absoluteFill}>
          <CallVideo session={session} participant={participant} source="camera" />
          <View style={[StyleSheet.absoluteFill, { backgroundColor: scrim }]} />
        </View>
      ) : (
        <RingingBackdrop subject={subject} />
      )}
      <CallHeader session={session} />
      <CallNotice session={session} />
      <RingingPortrait subject={subject}>
        <Text color={isCameraOn ? 'textPrimary' : 'textMuted'}>
          {isReconnecting ? t('calls.status.reconnecting') : t('calls.status.ringing')}
        </Text>
      </RingingPortrait>
      <View style={styles.spacer} />
      <CallControls session={session} />
    </>
  );
}

const styles = StyleSheet.create({ spacer: { flex: 0.4 } });
