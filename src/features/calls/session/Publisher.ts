import { sumBy } from 'es-toolkit/math';

import type { CallMediaSource } from '@/api/generated';
import type { MediaTrack, PeerConnection, SendEncoding, TrackSender } from '@/services/WebRtc';

import { readStats, RelayLink } from './RelayLink';
import { MEDIA_SOURCES } from './sessionState';

const ENCODINGS: Record<CallMediaSource, SendEncoding[]> = {
  microphone: [{ active: true }],
  // The server expects the simulcast layers from low to high.
  camera: [
    { active: true, rid: 'l', scaleResolutionDownBy: 4, maxBitrate: 150_000 },
    { active: true, rid: 'm', scaleResolutionDownBy: 2, maxBitrate: 450_000 },
    { active: true, rid: 'h', scaleResolutionDownBy: 1, maxBitrate: 1_200_000 },
  ],
  screen: [{ active: true, maxBitrate: 1_500_000, maxFramerate: 15 }],
};

/** Sends this device's media. Each source has a sender from the start, so toggles need no offer. */
export class Publisher extends RelayLink {
  private readonly senders = new Map<CallMediaSource, TrackSender>();
  private readonly attachedTracks = new Map<CallMediaSource, MediaTrack | undefined>();

  /** Connects, or restarts ICE, if either is needed. */
  async negotiate(): Promise<void> {
    if (this.needsReplacement) this.close();
    if (this.peerConnection && !this.needsIceRestart) return;
    const isIceRestart = this.needsIceRestart;
    this.needsIceRestart = false;
    const peerConnection = this.peerConnection ?? this.open();
    try {
      const { sdp = '' } = await peerConnection.createOffer({ iceRestart: isIceRestart });
      await peerConnection.setLocalDescription({ type: 'offer', sdp });
      // No candidates are sent: the relay learns this device's address from its ICE checks.
      const answer = await this.options.connection.request('call.publish', {
        participantId: this.participantId,
        sdp,
        isIceRestart,
      });
      await peerConnection.setRemoteDescription({ type: 'answer', sdp: answer.sdp });
    } catch (error) {
      this.close();
      throw error;
    }
  }

  async attachTracks(): Promise<void> {
    for (const [source, sender] of this.senders) {
      const track = this.options.store.getState().localTracks[source];
      if (track === this.attachedTracks.get(source)) continue;
      await sender.replaceTrack(track ?? null);
      this.attachedTracks.set(source, track);
    }
  }

  async readAudioLevel(): Promise<number> {
    const entries = await readStats(this.senders.get('microphone'));
    return entries.find(({ type }) => type === 'media-source')?.audioLevel ?? 0;
  }

  async countScreenFrames(): Promise<number> {
    return sumBy(await readStats(this.senders.get('screen')), (entry) => entry.framesEncoded ?? 0);
  }

  override close(): void {
    super.close();
    this.senders.clear();
    this.attachedTracks.clear();
  }

  protected override open(): PeerConnection {
    const peerConnection = super.open();
    for (const source of MEDIA_SOURCES) {
      const { sender } = peerConnection.addTransceiver(
        source === 'microphone' ? 'audio' : 'video',
        {
          direction: 'sendonly',
          sendEncodings: ENCODINGS[source],
        },
      );
      this.senders.set(source, sender);
    }
    return peerConnection;
  }
}
