import { focusManager } from '@tanstack/react-query';
import { noop } from 'es-toolkit/function';
import { isEqual } from 'es-toolkit/predicate';

import type { Unsubscribe } from '@/lib/subscriptions';

import { createSerialRunner } from './createSerialRunner';
import type { Publisher } from './Publisher';
import type { CallSessionStore } from './sessionState';
import type { Subscriber } from './Subscriber';

const POLL_INTERVAL_MS = 300;
// Audio levels are linear, from 0 to 1. This is about -34 dBov.
const SPEECH_LEVEL = 0.02;
// Bridges the pauses between words.
const HOLD_MS = 700;

/** Keeps `speakingParticipantIds` current while the app is in the foreground. */
export function startSpeakingDetection(
  store: CallSessionStore,
  publisher: Publisher,
  subscriber: Subscriber,
): Unsubscribe {
  const lastSpeechTimes = new Map<string, number>();

  async function updateSpeakers(): Promise<void> {
    if (!focusManager.isFocused()) return;
    const [ownLevel, levelsByFeedId] = await Promise.all([
      publisher.readAudioLevel(),
      subscriber.readAudioLevels(),
    ]);
    const { call, participantId, speakingParticipantIds, endReason } = store.getState();
    if (endReason) return;
    const unmuted = call.participants.filter((item) => item.activeSources.includes('microphone'));
    for (const { id, feedId } of unmuted) {
      const level = id === participantId ? ownLevel : levelsByFeedId.get(feedId ?? '');
      if (level && level >= SPEECH_LEVEL) lastSpeechTimes.set(id, Date.now());
    }
    const speakerIds = unmuted
      .map(({ id }) => id)
      .filter((id) => Date.now() - (lastSpeechTimes.get(id) ?? 0) < HOLD_MS);
    if (!isEqual(speakerIds, speakingParticipantIds)) {
      store.setState({ speakingParticipantIds: speakerIds });
    }
  }

  // Reading the statistics of a peer connection fails while it closes.
  const timer = setInterval(createSerialRunner(updateSpeakers, noop), POLL_INTERVAL_MS);
  return () => clearInterval(timer);
}
