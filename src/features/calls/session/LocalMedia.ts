import { union, without } from 'es-toolkit/array';
import { delay } from 'es-toolkit/promise';

import type { CallMediaSource } from '@/api/generated';
import type { CapturedStream, WebRtc } from '@/services/WebRtc';

import { type CallSessionStore, MEDIA_SOURCES } from './sessionState';

const CAMERA_FORMAT = { width: 1280, height: 720, frameRate: 24 };
export const SCREEN_CONSENT_TIMEOUT_MS = 30_000;
const SCREEN_POLL_INTERVAL_MS = 250;

type LocalMediaOptions = {
  webRtc: WebRtc;
  store: CallSessionStore;
  countScreenFrames: () => Promise<number>;
};

/** Owns this device's microphone, camera and screen capture. */
export class LocalMedia {
  private readonly options: LocalMediaOptions;
  private readonly streams = new Map<CallMediaSource, CapturedStream>();
  private readonly attempts = new Map<CallMediaSource, AbortController>();

  constructor(options: LocalMediaOptions) {
    this.options = options;
  }

  /** Adds `source` to `activeSources`, or to `deniedSources` if it cannot be captured. */
  async enableSource(source: CallMediaSource): Promise<void> {
    if (this.options.store.getState().endReason) return;
    const attempt = new AbortController();
    this.disableSource(source);
    this.attempts.set(source, attempt);
    try {
      const stream = this.streams.get(source) ?? (await this.capture(source, attempt.signal));
      if (attempt.signal.aborted) return;
      stream.getTracks().forEach((track) => (track.enabled = true));
      this.options.store.setState((state) => ({
        activeSources: union(state.activeSources, [source]),
      }));
    } catch {
      if (attempt.signal.aborted) return;
      this.releaseSource(source);
      this.options.store.setState((state) => ({
        deniedSources: union(state.deniedSources, [source]),
      }));
    }
  }

  /** The microphone stays open while muted, so that unmuting is immediate. */
  disableSource(source: CallMediaSource): void {
    this.attempts.get(source)?.abort();
    this.streams
      .get(source)
      ?.getTracks()
      .forEach((track) => (track.enabled = false));
    this.options.store.setState((state) => ({
      activeSources: without(state.activeSources, source),
      deniedSources: without(state.deniedSources, source),
    }));
    if (source !== 'microphone') this.releaseSource(source);
  }

  async flipCamera(): Promise<void> {
    const { localTracks, cameraFacing } = this.options.store.getState();
    const facingMode = cameraFacing === 'user' ? 'environment' : 'user';
    // react-native-webrtc resets every constraint that is omitted.
    await localTracks.camera?.applyConstraints({ ...CAMERA_FORMAT, facingMode });
    this.options.store.setState({ cameraFacing: facingMode });
  }

  releaseAll(): void {
    MEDIA_SOURCES.forEach((source) => this.stopSource(source));
  }

  private async capture(source: CallMediaSource, signal: AbortSignal): Promise<CapturedStream> {
    const previousFrameCount = source === 'screen' ? await this.options.countScreenFrames() : 0;
    const stream = await this.requestStream(source);
    const [track] = stream.getTracks();
    if (signal.aborted || !track) {
      this.options.webRtc.releaseStream(stream);
      throw new Error(`${source} capture was aborted or has no track`);
    }
    // The system ends a track, as when the user stops sharing from outside the app.
    track.onended = () => this.stopSource(source);
    this.streams.set(source, stream);
    this.options.store.setState((state) => ({
      localTracks: { ...state.localTracks, [source]: track },
    }));
    if (source === 'screen') await this.waitForScreenFrame(previousFrameCount, signal);
    return stream;
  }

  private requestStream(source: CallMediaSource): Promise<CapturedStream> {
    const { webRtc, store } = this.options;
    if (source === 'screen') return webRtc.getDisplayMedia();
    if (source === 'microphone') return webRtc.getUserMedia({ audio: true });
    const facingMode = store.getState().cameraFacing;
    return webRtc.getUserMedia({ video: { ...CAMERA_FORMAT, facingMode } });
  }

  /** iOS reports neither consent nor refusal, so the first frame is the only sign of consent. */
  private async waitForScreenFrame(previousFrameCount: number, signal: AbortSignal): Promise<void> {
    const deadline = Date.now() + SCREEN_CONSENT_TIMEOUT_MS;
    while ((await this.options.countScreenFrames()) === previousFrameCount) {
      if (Date.now() >= deadline) {
        throw new Error(`no screen frame within ${SCREEN_CONSENT_TIMEOUT_MS} ms`);
      }
      await delay(SCREEN_POLL_INTERVAL_MS, { signal });
    }
  }

  private stopSource(source: CallMediaSource): void {
    this.disableSource(source);
    this.releaseSource(source);
  }

  private releaseSource(source: CallMediaSource): void {
    const stream = this.streams.get(source);
    if (!stream) return;
    this.streams.delete(source);
    this.options.store.setState((state) => ({
      localTracks: { ...state.localTracks, [source]: undefined },
    }));
    this.options.webRtc.releaseStream(stream);
  }
}
