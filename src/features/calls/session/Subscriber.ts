import type {
  SubscribedStream,
  SubscribeMediaRequest,
  SubscriptionOffer,
  VideoQuality,
} from '@/api/generated';
import type { MediaTrack, PeerConnection } from '@/services/WebRtc';

import { readStats, RelayLink } from './RelayLink';
import { getStreamKey } from './sessionState';

/** Receives the other participants' media. The relay makes the offers. */
export class Subscriber extends RelayLink {
  private streams: SubscribedStream[] = [];
  private readonly qualityByStreamKey = new Map<string, VideoQuality>();

  /** Subscribes to new streams, or restarts ICE, if either is needed. */
  async negotiate(): Promise<void> {
    if (this.needsReplacement) this.close();
    if (this.needsIceRestart) {
      this.needsIceRestart = false;
      await this.exchangeOffer('ice_restart');
    }
    if (this.hasMissingStreams()) {
      await this.exchangeOffer(this.peerConnection ? 'new_streams' : 'new_connection');
    }
  }

  async selectQualities(getQuality: (streamKey: string) => VideoQuality): Promise<void> {
    const changes = this.streams
      .filter(({ source }) => source !== 'microphone')
      .map(({ mid, feedId, source }) => {
        const streamKey = getStreamKey(feedId, source);
        return { mid, streamKey, quality: getQuality(streamKey) };
      })
      .filter(({ streamKey, quality }) => quality !== this.qualityByStreamKey.get(streamKey));
    if (changes.length === 0) return;
    await this.options.connection.request('call.quality', {
      participantId: this.participantId,
      qualityByMid: Object.fromEntries(changes.map(({ mid, quality }) => [mid, quality])),
    });
    changes.forEach(({ streamKey, quality }) => this.qualityByStreamKey.set(streamKey, quality));
  }

  /** Returns each feed's audio level by feed id. */
  async readAudioLevels(): Promise<Map<string, number>> {
    const levels = new Map<string, number>();
    for (const { type, kind, mid, audioLevel } of await readStats(this.peerConnection)) {
      const stream = type === 'inbound-rtp' && kind === 'audio' && this.findStream(mid);
      if (stream) levels.set(stream.feedId, audioLevel ?? 0);
    }
    return levels;
  }

  override close(): void {
    super.close();
    this.streams = [];
    this.qualityByStreamKey.clear();
    this.options.store.setState({ remoteTracks: {} });
  }

  private hasMissingStreams(): boolean {
    const streamKeys = this.streams.map(({ feedId, source }) => getStreamKey(feedId, source));
    return this.options.store
      .getState()
      .call.participants.filter(({ id, feedId }) => id !== this.participantId && feedId !== null)
      .flatMap(({ feedId, activeSources }) => [
        getStreamKey(feedId, 'microphone'),
        ...activeSources.map((source) => getStreamKey(feedId, source)),
      ])
      .some((streamKey) => !streamKeys.includes(streamKey));
  }

  private async exchangeOffer(reason: SubscribeMediaRequest['reason']): Promise<void> {
    try {
      const { offer } = await this.options.connection.request('call.subscribe', {
        participantId: this.participantId,
        reason,
      });
      if (offer) await this.answerOffer(offer);
    } catch (error) {
      // The relay may be waiting for an answer to an offer that never arrived.
      this.close();
      throw error;
    }
  }

  private async answerOffer(offer: SubscriptionOffer): Promise<void> {
    const peerConnection = this.peerConnection ?? this.open();
    await peerConnection.setRemoteDescription({ type: 'offer', sdp: offer.sdp });
    const { sdp = '' } = await peerConnection.createAnswer();
    await peerConnection.setLocalDescription({ type: 'answer', sdp });
    this.streams = offer.streams;
    this.options.store.setState({ remoteTracks: this.collectTracks(peerConnection) });
    await this.options.connection.request('call.answer', {
      participantId: this.participantId,
      sdp,
    });
  }

  private collectTracks(peerConnection: PeerConnection): Record<string, MediaTrack> {
    const tracks: Record<string, MediaTrack> = {};
    for (const { mid, receiver } of peerConnection.getTransceivers()) {
      const stream = this.findStream(mid);
      if (stream && receiver.track) {
        tracks[getStreamKey(stream.feedId, stream.source)] = receiver.track;
      }
    }
    return tracks;
  }

  private findStream(mid: string | null | undefined): SubscribedStream | undefined {
    return this.streams.find((stream) => stream.mid === mid);
  }
}
