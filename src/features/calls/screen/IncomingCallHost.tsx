import { useBottomSheetModal } from '@gorhom/bottom-sheet';
import { noop } from 'es-toolkit/function';
import { type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Vibration } from 'react-native';

import { useAccount } from '@/account/Account';
import type { Call, CallKind } from '@/api/generated';
import { TopmostModal } from '@/components/TopmostModal';
import { useIsAppInForeground } from '@/lib/deviceState';

import { acceptCall, useActiveCall } from '../activeCall';
import { useMatchingCall } from '../callQueries';
import { IncomingCallScreen } from './IncomingCallScreen';

const RING_TIMEOUT_MS = 45_000;

/** Rendered once per account. Covers the app while a call is ringing for the user. */
export function IncomingCallHost(): ReactNode {
  const { t } = useTranslation();
  const account = useAccount();
  const { callAudio } = account.services;
  const sheets = useBottomSheetModal();
  const [dismissedIds, setDismissedIds] = useState<string[]>([]);
  const call = useMatchingCall(({ id, isRinging }) => isRinging && !dismissedIds.includes(id));
  const callId = call?.id;
  const isInCall = useActiveCall((state) => state.scopeId !== null);
  const isJoining = useActiveCall((state) => state.isJoining);
  const shouldRing = useIsAppInForeground() && callId !== undefined && !isJoining;

  useEffect(() => {
    if (!shouldRing) return;
    Keyboard.dismiss();
    if (!isInCall) return callAudio.playRingtone();
    // A ringtone would take over the audio session of the call in progress.
    Vibration.vibrate();
  }, [callAudio, shouldRing, isInCall]);

  // The server ends the ring too, but its event cannot arrive while the device is offline.
  useEffect(() => {
    if (!callId) return;
    const timer = setTimeout(() => setDismissedIds((ids) => [...ids, callId]), RING_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [callId]);

  async function handleAccept({ id }: Call, kind: CallKind): Promise<void> {
    // An open sheet would cover the call screen.
    sheets.dismissAll();
    await acceptCall(account, id, kind);
    setDismissedIds((ids) => [...ids, id]);
  }

  function handleDecline({ id }: Call): void {
    // If this fails, the call ends as missed instead.
    account.connection.request('call.decline', { callId: id }).catch(noop);
    setDismissedIds((ids) => [...ids, id]);
  }

  if (!call) return null;
  return (
    <TopmostModal
      label={t(`calls.incoming.${call.kind}`)}
      isVisible
      onRequestClose={() => handleDecline(call)}
    >
      <IncomingCallScreen
        call={call}
        isInCall={isInCall}
        isJoining={isJoining}
        onAccept={(kind) => void handleAccept(call, kind)}
        onDecline={() => handleDecline(call)}
      />
    </TopmostModal>
  );
}
