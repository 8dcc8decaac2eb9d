import type { Unsubscribe } from '@/lib/subscriptions';

type AudioRoutingOptions = {
  /** Without a wired or Bluetooth headset, use the speaker instead of the earpiece. */
  prefersSpeaker: boolean;
  /** Reports a route change by the system, as when a headset connects. */
  onSpeakerChange: (isSpeakerOn: boolean) => void;
  /** Ends the routing. */
  signal: AbortSignal;
};

export type CallAudio = {
  /** Rings and vibrates, as far as the device's ringer mode allows. */
  playRingtone(): Unsubscribe;
  playRingback(): Unsubscribe;
  startRouting(options: AudioRoutingOptions): Promise<void>;
  setSpeakerOn(isSpeakerOn: boolean): void;
};
