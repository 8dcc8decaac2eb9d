import { PhoneDisconnectIcon } from 'phosphor-react-native/src/icons/PhoneDisconnect';
import { WaveformIcon } from 'phosphor-react-native/src/icons/Waveform';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { useAccount } from '@/account/Account';
import { Button } from '@/components/Button';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { formatList } from '@/i18n/formatters';
import { sizes, spacing } from '@/theme/metrics';
import { useColors } from '@/theme/ThemeContext';

import { openCallScreen, startCall, useActiveCall } from './activeCall';
import { CallControlButton } from './CallControlButton';
import { useScopeCall } from './callQueries';
import { getCallSubject } from './callText';
import type { CallSession } from './session/CallSession';
import { getDisplayedStatus } from './session/sessionState';
import { SourceButton } from './SourceButton';

const BUTTON_SIZE = 38;

/** The minimised form of this device's call. */
export function ActiveCallBar(): ReactNode {
  const session = useActiveCall((state) => (state.scopeId ? state.session : null));
  return session && <SessionBar session={session} />;
}

/** Offers to join a conversation's call, unless this device is already in it. */
export function JoinCallBar({ scopeId }: { scopeId: string }): ReactNode {
  const { t } = useTranslation();
  const account = useAccount();
  const backgroundColor = useColors().successTint;
  const call = useScopeCall(scopeId);
  const isJoined = useActiveCall((state) => state.isJoining || state.scopeId === scopeId);
  if (!call || isJoined) return null;
  return (
    <View style={[styles.bar, { backgroundColor }]}>
      <CallSummary
        tone="success"
        title={t('calls.inProgress')}
        subtitle={formatList(call.participants.map(({ name }) => name))}
      />
      <Button
        label={t('calls.join')}
        accessibilityLabel={t('calls.joinCall')}
        isCompact
        onPress={() => void startCall(account, scopeId, 'voice')}
      />
    </View>
  );
}

function SessionBar({ session }: { session: CallSession }): ReactNode {
  const { t } = useTranslation();
  const { userId } = useAccount();
  const call = useStore(session.store, (state) => state.call);
  const status = useStore(session.store, getDisplayedStatus);
  const tone = status === 'reconnecting' ? 'warning' : 'success';
  const backgroundColor = useColors()[`${tone}Tint`];
  const { name } = getCallSubject(call, userId);
  return (
    <View style={[styles.bar, { backgroundColor }]}>
      <Touchable aria-label={t('calls.returnToCall')} onPress={openCallScreen} style={styles.fill}>
        <CallSummary
          tone={tone}
          title={status === 'connected' ? t('calls.voiceConnected') : t(`calls.status.${status}`)}
          subtitle={call.scope.communityName ? `${name} · ${call.scope.communityName}` : name}
        />
      </Touchable>
      <SourceButton session={session} source="microphone" size={BUTTON_SIZE} />
      <CallControlButton
        icon={PhoneDisconnectIcon}
        label={t('calls.leave')}
        variant="danger"
        size={BUTTON_SIZE}
        onPress={() => session.end('left')}
      />
    </View>
  );
}

type CallSummaryProps = { tone: 'success' | 'warning'; title: string; subtitle: string };

function CallSummary({ tone, title, subtitle }: CallSummaryProps): ReactNode {
  return (
    <View style={styles.summary}>
      <Icon icon={WaveformIcon} color={`${tone}Text`} weight="bold" />
      <View style={styles.fill}>
        <Text variant="footnote" font="semibold" color={`${tone}Text`} numberOfLines={1}>
          {title}
        </Text>
        <Text variant="caption" color="textMuted" numberOfLines={1}>
          {subtitle}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingLeft: spacing.lg,
    paddingRight: 10,
  },
  summary: {
    flex: 1,
    minHeight: sizes.tabBar,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  fill: { flex: 1 },
});
