import NetInfo, { type NetInfoStateType } from '@react-native-community/netinfo';
import { focusManager } from '@tanstack/react-query';
import { once } from 'es-toolkit/function';
import { isEqual } from 'es-toolkit/predicate';
import { t } from 'i18next';

import { combineSubscriptions, type Unsubscribe } from '@/lib/subscriptions';
import type { RealtimeConnection } from '@/realtime/RealtimeConnection';
import type { CallAudio } from '@/services/CallAudio';
import type { ForegroundService, ForegroundServiceType } from '@/services/ForegroundService';

import type { CallSessionStore } from './sessionState';

const SERVICE_HOLDER_NAME = 'call';
const SERVICE_HOLDER_PRIORITY = 10;

/** Routes the call's audio, and plays the ringback tone until the call is answered. */
export async function startCallAudio(
  callAudio: CallAudio,
  store: CallSessionStore,
  signal: AbortSignal,
): Promise<void> {
  await callAudio.startRouting({
    prefersSpeaker: store.getState().isSpeakerOn,
    onSpeakerChange: (isSpeakerOn) => store.setState({ isSpeakerOn }),
    signal,
  });
  if (signal.aborted || store.getState().call.state !== 'ringing') return;
  const stopRingback = once(callAudio.playRingback());
  store.subscribe(({ call, endReason }) => {
    if (endReason || call.state !== 'ringing') stopRingback();
  });
}

export function holdForegroundService(
  service: ForegroundService,
  store: CallSessionStore,
): Unsubscribe {
  let heldTypes: ForegroundServiceType[] = [];

  function updateHolder(): void {
    const { localTracks } = store.getState();
    const types: ForegroundServiceType[] = ['mediaPlayback'];
    if (localTracks.microphone) types.push('microphone');
    if (localTracks.camera) types.push('camera');
    // Android throws when an app in the background starts a microphone or camera service.
    if (isEqual(types, heldTypes) || !focusManager.isFocused()) return;
    heldTypes = types;
    void service.setHolder(SERVICE_HOLDER_NAME, {
      types,
      priority: SERVICE_HOLDER_PRIORITY,
      title: t('calls.inProgress'),
      body: t('calls.tapToReturn'),
    });
  }

  updateHolder();
  return combineSubscriptions(
    store.subscribe(updateHolder),
    focusManager.subscribe(updateHolder),
    () => void service.removeHolder(SERVICE_HOLDER_NAME),
  );
}

/** After a switch between Wi-Fi and cellular, the old socket would linger until its ping timeout. */
export function reconnectOnNetworkChange(connection: RealtimeConnection): Unsubscribe {
  let previousType: NetInfoStateType | undefined;
  return NetInfo.addEventListener(({ type, isConnected }) => {
    if (previousType && type !== previousType && isConnected) {
      connection.handleNetworkChange(false);
      connection.handleNetworkChange(true);
    }
    previousType = type;
  });
}
