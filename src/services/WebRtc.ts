import type { ComponentType } from 'react';

// The types above `WebRtc` are the parts of the standard interfaces that calls use.

export type CameraFacing = 'user' | 'environment';

type VideoConstraints = {
  facingMode: CameraFacing;
  width: number;
  height: number;
  frameRate: number;
};

export type MediaTrack = {
  readonly id: string;
  enabled: boolean;
  onended: ((...event: never[]) => void) | null;
  applyConstraints(constraints: VideoConstraints): Promise<void>;
};

export type CapturedStream = { getTracks(): MediaTrack[] };

export type StatsEntry = {
  type: string;
  kind?: string;
  mid?: string;
  audioLevel?: number;
  framesEncoded?: number;
};

export type StatsSource = { getStats(): Promise<{ values(): Iterable<StatsEntry> }> };

export type TrackSender = StatsSource & { replaceTrack(track: MediaTrack | null): Promise<void> };

export type SendEncoding = {
  active: boolean;
  rid?: string;
  maxBitrate?: number;
  maxFramerate?: number;
  scaleResolutionDownBy?: number;
};

type Transceiver = {
  readonly mid: string | null;
  readonly sender: TrackSender;
  readonly receiver: { readonly track: MediaTrack | null };
};

type SessionDescription = { type: 'offer' | 'answer'; sdp: string };

type PeerConfiguration = {
  bundlePolicy: 'max-bundle';
  iceServers: { urls: string[]; username: string; credential: string }[];
};

export type PeerConnection = StatsSource & {
  readonly connectionState: string;
  onconnectionstatechange: ((...event: never[]) => void) | null;
  addTransceiver(
    kind: 'audio' | 'video',
    init: { direction: 'sendonly'; sendEncodings: SendEncoding[] },
  ): Transceiver;
  getTransceivers(): Transceiver[];
  createOffer(options: { iceRestart: boolean }): Promise<{ sdp?: string }>;
  createAnswer(): Promise<{ sdp?: string }>;
  setLocalDescription(description: SessionDescription): Promise<void>;
  setRemoteDescription(description: SessionDescription): Promise<void>;
  close(): void;
};

export type VideoViewProps = {
  track: MediaTrack;
  fit: 'cover' | 'contain';
  isMirrored?: boolean;
  /** Android draws video on separate surfaces, so one that overlaps another must say so. */
  isOverlay?: boolean;
};

export type WebRtc = {
  /** Received audio plays without a view. */
  createPeerConnection(configuration: PeerConfiguration): PeerConnection;
  getUserMedia(constraints: { audio: true } | { video: VideoConstraints }): Promise<CapturedStream>;
  /** On iOS this resolves before the user has agreed. The track has frames only after that. */
  getDisplayMedia(): Promise<CapturedStream>;
  releaseStream(stream: CapturedStream): void;
  /** Fills its parent. */
  VideoView: ComponentType<VideoViewProps>;
  /** An invisible view that must be mounted when `getDisplayMedia` is called. */
  ScreenCapturePicker?: ComponentType;
};
