import { router } from 'expo-router';
import { t } from 'i18next';
import { Keyboard } from 'react-native';
import { create } from 'zustand';

import type { Account } from '@/account/Account';
import type { CallKind, JoinedCall } from '@/api/generated';
import { showErrorToast, showToast } from '@/components/toast';
import { combineSubscriptions, type Unsubscribe } from '@/lib/subscriptions';

import { startCallListUpdates } from './callQueries';
import { CallSession } from './session/CallSession';
import { type CallSessionState, isCallFailure } from './session/sessionState';

type ActiveCallState = {
  /** A device is in one call at a time. An ended session stays, so its screen can say why. */
  session: CallSession | null;
  /** The scope of `session` while it is running. */
  scopeId: string | null;
  isJoining: boolean;
  isScreenOpen: boolean;
};

export const useActiveCall = create<ActiveCallState>(() => ({
  session: null,
  scopeId: null,
  isJoining: false,
  isScreenOpen: false,
}));

/** Tracks the account's calls. Stopping also leaves the call in progress. */
export function startCalls(account: Account): Unsubscribe {
  return combineSubscriptions(startCallListUpdates(account), () => {
    useActiveCall.getState().session?.end('left');
    useActiveCall.setState({ session: null });
  });
}

/** Rings a conversation, or joins the call that the conversation or voice channel already has. */
export async function startCall(account: Account, scopeId: string, kind: CallKind): Promise<void> {
  if (useActiveCall.getState().scopeId === scopeId) {
    openCallScreen();
    return;
  }
  await joinCall(account, kind, () => account.connection.request('call.start', { scopeId, kind }));
}

export function acceptCall(account: Account, callId: string, kind: CallKind): Promise<void> {
  return joinCall(account, kind, () => account.connection.request('call.accept', { callId }));
}

export function openCallScreen(): void {
  Keyboard.dismiss();
  router.navigate('/call');
}

async function joinCall(
  account: Account,
  kind: CallKind,
  requestJoin: () => Promise<JoinedCall>,
): Promise<void> {
  if (useActiveCall.getState().isJoining) return;
  if (!account.connection.isConnected) {
    showToast('error', t('calls.offline'));
    return;
  }
  useActiveCall.setState({ isJoining: true });
  try {
    const joinedCall = await requestJoin();
    useActiveCall.getState().session?.end('left');
    const session = new CallSession(account, joinedCall, kind);
    session.store.subscribe(handleSessionChange);
    useActiveCall.setState({ session, scopeId: joinedCall.call.scopeId });
    openCallScreen();
  } catch (error) {
    showErrorToast(error);
  } finally {
    useActiveCall.setState({ isJoining: false });
  }
}

function handleSessionChange(state: CallSessionState, previous: CallSessionState): void {
  if (state.deniedSources.includes('screen') && !previous.deniedSources.includes('screen')) {
    showToast('warning', t('calls.denied.screen'));
  }
  if (state.endReason !== previous.endReason) {
    useActiveCall.setState({ scopeId: null });
    // Joining another call ends this one, which needs no explanation.
    if (!useActiveCall.getState().isJoining) announceEnd(state);
  }
}

function announceEnd({ call, endReason }: CallSessionState): void {
  if (endReason === null || endReason === 'left') return;
  if (isCallFailure(endReason)) {
    if (!useActiveCall.getState().isScreenOpen) showToast('error', t(`calls.failed.${endReason}`));
  } else if (call.state === 'missed' || call.state === 'declined') {
    showToast('warning', t(`calls.ended.${call.state}`));
  } else {
    showToast(endReason === 'call_ended' ? 'success' : 'warning', t(`calls.ended.${endReason}`));
  }
}
