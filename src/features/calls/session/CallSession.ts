import { focusManager } from '@tanstack/react-query';
import { without, xor } from 'es-toolkit/array';
import { noop } from 'es-toolkit/function';
import { Platform } from 'react-native';

import type { Account } from '@/account/Account';
import { getErrorCode } from '@/api/ApiError';
import type { Call, CallKind, CallMediaSource, JoinedCall, VideoQuality } from '@/api/generated';
import { combineSubscriptions, type Unsubscribe } from '@/lib/subscriptions';

import { createSerialRunner } from './createSerialRunner';
import { holdForegroundService, reconnectOnNetworkChange, startCallAudio } from './deviceEffects';
import { LocalMedia } from './LocalMedia';
import { Publisher } from './Publisher';
import {
  type CallEndReason,
  type CallSessionStore,
  createSessionStore,
  findOwnParticipant,
  isCallInProgress,
  isSourceAllowed,
  MEDIA_SOURCES,
} from './sessionState';
import { startSpeakingDetection } from './speakingDetection';
import { Subscriber } from './Subscriber';

export const HEARTBEAT_INTERVAL_MS = 4000;
export const RECONNECT_TIMEOUT_MS = 30_000;
const QUALITIES_DESCENDING: VideoQuality[] = ['high', 'medium', 'low'];

type VideoRequest = { streamKey: string; quality: VideoQuality };

/**
 * This device's part in one call. Every change triggers `synchronize`, which does whatever
 * signalling is outstanding. Each heartbeat triggers it too, which retries any step that failed.
 */
export class CallSession {
  readonly store: CallSessionStore;
  readonly localMedia: LocalMedia;
  private readonly account: Account;
  private readonly publisher: Publisher;
  private readonly subscriber: Subscriber;
  private readonly lifetime = new AbortController();
  private readonly videoRequests = new Set<VideoRequest>();
  private readonly scheduleSync = createSerialRunner(() => this.synchronize(), noop);
  private readonly scheduleHeartbeat = createSerialRunner(
    () => this.sendHeartbeat(),
    (error) => this.handleHeartbeatError(error),
  );
  private reconnectTimer: ReturnType<typeof setTimeout> | undefined;

  constructor(account: Account, joinedCall: JoinedCall, kind: CallKind) {
    const { connection, services } = account;
    const prefersSpeaker = kind === 'video' || joinedCall.call.scope.kind === 'channel';
    this.account = account;
    this.store = createSessionStore(joinedCall, prefersSpeaker);
    const options = { webRtc: services.webRtc, connection, store: this.store };
    const onStateChange = (): void => this.handleConnectionChange();
    this.publisher = new Publisher({ ...options, onStateChange });
    this.subscriber = new Subscriber({ ...options, onStateChange });
    this.localMedia = new LocalMedia({
      ...options,
      countScreenFrames: () => this.publisher.countScreenFrames(),
    });
    this.lifetime.signal.addEventListener('abort', this.startSubscriptions());
    this.handleConnectionChange();
    void this.startDevices(kind === 'video' ? ['microphone', 'camera'] : ['microphone']);
  }

  setSpeakerOn(isSpeakerOn: boolean): void {
    this.account.services.callAudio.setSpeakerOn(isSpeakerOn);
    this.store.setState({ isSpeakerOn });
  }

  /** Receives a video until the returned function is called. Unrequested videos are paused. */
  requestVideo(streamKey: string, quality: VideoQuality): Unsubscribe {
    const request = { streamKey, quality };
    this.videoRequests.add(request);
    this.scheduleSync();
    return () => {
      this.videoRequests.delete(request);
      this.scheduleSync();
    };
  }

  end(endReason: CallEndReason): void {
    const { participantId, endReason: previousReason } = this.store.getState();
    if (previousReason) return;
    this.lifetime.abort();
    this.store.setState({ endReason, speakingParticipantIds: [] });
    this.publisher.close();
    this.subscriber.close();
    this.localMedia.releaseAll();
    // If this fails, the server removes the participant when its heartbeats stop.
    this.account.connection.request('call.leave', { participantId }).catch(noop);
  }

  private startSubscriptions(): Unsubscribe {
    const { connection, services } = this.account;
    const { participantId } = this.store.getState();
    const heartbeatTimer = setInterval(this.scheduleHeartbeat, HEARTBEAT_INTERVAL_MS);
    const releaseConnection = connection.retain();
    return combineSubscriptions(
      connection.subscribe('call.state', ({ call }) => this.applyCall(call)),
      connection.subscribe('call.removed', (event) => {
        if (event.participantId === participantId) this.end(event.reason);
      }),
      connection.subscribe('call.unsubscribed', (event) => {
        if (event.participantId !== participantId) return;
        this.subscriber.requestReplacement();
        this.scheduleHeartbeat();
      }),
      // A new socket often means a new network, on which the old ICE candidates are useless.
      connection.subscribeToConnect(() => {
        this.publisher.requestIceRestart();
        this.subscriber.requestIceRestart();
        this.scheduleHeartbeat();
      }),
      connection.status.subscribe(() => this.handleConnectionChange()),
      focusManager.subscribe(this.scheduleSync),
      this.store.subscribe(({ activeSources, localTracks }, previous) => {
        if (activeSources !== previous.activeSources || localTracks !== previous.localTracks) {
          this.scheduleSync();
        }
      }),
      reconnectOnNetworkChange(connection),
      holdForegroundService(services.foregroundService, this.store),
      startSpeakingDetection(this.store, this.publisher, this.subscriber),
      () => clearInterval(heartbeatTimer),
      () => clearTimeout(this.reconnectTimer),
      // Deferred, so that `call.leave` is emitted before a background socket closes.
      () => queueMicrotask(releaseConnection),
    );
  }

  /** One at a time, because Android shows one permission prompt at a time. */
  private async startDevices(sources: CallMediaSource[]): Promise<void> {
    const { signal } = this.lifetime;
    await startCallAudio(this.account.services.callAudio, this.store, signal);
    for (const source of sources) {
      if (!signal.aborted && isSourceAllowed(this.store.getState(), source)) {
        await this.localMedia.enableSource(source);
      }
    }
  }

  private async synchronize(): Promise<void> {
    if (this.lifetime.signal.aborted || !this.account.connection.isConnected) return;
    await this.publisher.negotiate();
    await this.publisher.attachTracks();
    await this.reportActiveSources();
    await this.subscriber.negotiate();
    await this.subscriber.selectQualities((streamKey) => this.getRequestedQuality(streamKey));
  }

  private async reportActiveSources(): Promise<void> {
    const state = this.store.getState();
    const { participantId } = state;
    // iOS pauses the camera in the background, which would leave the others with a frozen frame.
    const isCameraPaused = Platform.OS === 'ios' && !focusManager.isFocused();
    const activeSources = isCameraPaused
      ? without(state.activeSources, 'camera')
      : state.activeSources;
    const reported = findOwnParticipant(state);
    const isCurrent =
      reported?.isConnected && xor(reported.activeSources, activeSources).length === 0;
    if (this.publisher.isConnected && !isCurrent) {
      const { connection } = this.account;
      this.applyCall(await connection.request('call.update', { participantId, activeSources }));
    }
  }

  private getRequestedQuality(streamKey: string): VideoQuality {
    if (!focusManager.isFocused()) return 'paused';
    const requestedQualities = [...this.videoRequests]
      .filter((request) => request.streamKey === streamKey)
      .map((request) => request.quality);
    return QUALITIES_DESCENDING.find((item) => requestedQualities.includes(item)) ?? 'paused';
  }

  private async sendHeartbeat(): Promise<void> {
    const { participantId } = this.store.getState();
    const { call, iceServers } = await this.account.connection.request('call.heartbeat', {
      participantId,
    });
    this.store.setState({ iceServers });
    this.applyCall(call);
    this.handleConnectionChange();
  }

  private handleHeartbeatError(error: unknown): void {
    const code = getErrorCode(error);
    if (code === 'call_ended' || code === 'relay_unavailable') this.end(code);
  }

  private applyCall(call: Call): void {
    const { call: currentCall, endReason } = this.store.getState();
    if (endReason || call.id !== currentCall.id || call.revision < currentCall.revision) return;
    this.store.setState({ call });
    if (!isCallInProgress(call)) {
      this.end('call_ended');
      return;
    }
    for (const source of MEDIA_SOURCES) {
      if (!isSourceAllowed(this.store.getState(), source)) this.localMedia.disableSource(source);
    }
    this.scheduleSync();
  }

  private handleConnectionChange(): void {
    if (this.lifetime.signal.aborted) return;
    if (this.publisher.isConnected && this.account.connection.isConnected) {
      clearTimeout(this.reconnectTimer);
      this.reconnectTimer = undefined;
      this.store.setState({ status: 'connected' });
    } else {
      this.reconnectTimer ??= setTimeout(() => this.end('connection_lost'), RECONNECT_TIMEOUT_MS);
      if (this.store.getState().status === 'connected') {
        this.store.setState({ status: 'reconnecting' });
      }
    }
    this.scheduleSync();
  }
}
