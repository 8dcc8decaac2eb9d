import { noop } from 'es-toolkit/function';
import { useSyncExternalStore } from 'react';

import type { CallParticipant } from '@/api/generated';

import { useActiveCall } from './activeCall';

/** Only a device that is in the call knows who is speaking. */
export function useIsSpeaking({ id, activeSources }: CallParticipant): boolean {
  const store = useActiveCall((state) => state.session?.store);
  const isSpeechDetected = useSyncExternalStore(
    (listener) => store?.subscribe(listener) ?? noop,
    () => store?.getState().speakingParticipantIds.includes(id) ?? false,
  );
  // Detection lags behind a mute.
  return isSpeechDetected && activeSources.includes('microphone');
}
