import { Redirect, useFocusEffect } from 'expo-router';
import { PhoneSlashIcon } from 'phosphor-react-native/src/icons/PhoneSlash';
import { type ReactNode, useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { useAccount } from '@/account/Account';
import type { Call } from '@/api/generated';
import { Button } from '@/components/Button';
import { StateView } from '@/components/StateView';
import { navigateBack } from '@/lib/navigation';

import { startCall, useActiveCall } from '../activeCall';
import type { CallSession } from '../session/CallSession';
import { type CallFailure, isCallFailure } from '../session/sessionState';
import { CallControls } from './CallControls';
import { CallHeader } from './CallHeader';
import { CallNotice } from './CallNotice';
import { CallSurface } from './CallSurface';
import { ExpandedScreen } from './ExpandedScreen';
import { OutgoingCall } from './OutgoingCall';
import { TileGrid } from './TileGrid';

export function CallScreen(): ReactNode {
  const session = useActiveCall((state) => state.session);
  useFocusEffect(trackScreenFocus);
  if (!session) return <Redirect href="/" />;
  return (
    <CallSurface>
      <SessionView session={session} />
    </CallSurface>
  );
}

function trackScreenFocus(): () => void {
  useActiveCall.setState({ isScreenOpen: true });
  return () => useActiveCall.setState({ isScreenOpen: false });
}

function SessionView({ session }: { session: CallSession }): ReactNode {
  const [expandedId, setExpandedId] = useState<string | null>(null);
  const call = useStore(session.store, (state) => state.call);
  const endReason = useStore(session.store, (state) => state.endReason);
  const isJoining = useActiveCall((state) => state.isJoining);
  const shouldClose = endReason !== null && !isCallFailure(endReason) && !isJoining;
  const sharer = call.participants.find(
    ({ id, activeSources }) => id === expandedId && activeSources.includes('screen'),
  );
  if (expandedId && !sharer) setExpandedId(null);

  useFocusEffect(
    useCallback(() => {
      if (shouldClose) navigateBack();
    }, [shouldClose]),
  );

  if (isCallFailure(endReason)) return <FailedCall call={call} failure={endReason} />;
  if (call.answeredAt === null) return <OutgoingCall session={session} />;
  if (sharer) {
    return (
      <ExpandedScreen session={session} participant={sharer} onClose={() => setExpandedId(null)} />
    );
  }
  return (
    <>
      <CallHeader session={session} />
      <CallNotice session={session} />
      <TileGrid session={session} onExpandScreen={setExpandedId} />
      <CallControls session={session} />
    </>
  );
}

function FailedCall({ call, failure }: { call: Call; failure: CallFailure }): ReactNode {
  const { t } = useTranslation();
  const account = useAccount();
  const isJoining = useActiveCall((state) => state.isJoining);
  return (
    <StateView
      icon={PhoneSlashIcon}
      tone="danger"
      title={t('calls.failedTitle')}
      description={t(`calls.failed.${failure}`)}
    >
      <Button
        label={t('calls.tryAgain')}
        isLoading={isJoining}
        onPress={() => void startCall(account, call.scopeId, 'voice')}
      />
      <Button label={t('common.close')} variant="neutral" onPress={navigateBack} />
    </StateView>
  );
}
