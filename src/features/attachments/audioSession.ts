import { setAudioModeAsync } from 'expo-audio';
import { create } from 'zustand';

import { useActiveCall } from '@/features/calls/activeCall';

/** The id of the one voice message view that has a player, if any. */
export const useActiveVoiceMessage = create<{ viewId: string | null }>(() => ({ viewId: null }));

export function stopVoiceMessage(): void {
  useActiveVoiceMessage.setState({ viewId: null });
}

export function isInCall(): boolean {
  return useActiveCall.getState().scopeId !== null;
}

/** Leaves the audio session unchanged during a call, which owns it. */
export async function configureAudioSession(purpose: 'playback' | 'recording'): Promise<void> {
  if (isInCall()) return;
  await setAudioModeAsync({
    allowsRecording: purpose === 'recording',
    playsInSilentMode: true,
    interruptionMode: 'doNotMix',
  });
}
