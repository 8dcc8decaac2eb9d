import { asyncNoop, noop } from 'es-toolkit/function';
import { Asset } from 'expo-asset';

import type { Unsubscribe } from '@/lib/subscriptions';
import type { CallAudio } from '@/services/CallAudio';

function playLoop(assetModule: number): Unsubscribe {
  const audio = new Audio(Asset.fromModule(assetModule).uri);
  audio.loop = true;
  // A browser refuses to play before the first user gesture.
  audio.play().catch(noop);
  return () => audio.pause();
}

/** A browser has one audio output, so there is nothing to route. */
export const browserCallAudio: CallAudio = {
  playRingtone: () => playLoop(require('../assets/sounds/incallmanager_ringtone.mp3')),
  playRingback: () => playLoop(require('../assets/sounds/incallmanager_ringback.mp3')),
  startRouting: asyncNoop,
  setSpeakerOn: noop,
};
