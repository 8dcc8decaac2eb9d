import type { CapturedStream, PeerConnection, WebRtc } from '@/services/WebRtc';

export class FakePeerConnection implements PeerConnection {
  /** The peer connection that was created last. */
  static current: FakePeerConnection;

  connectionState = 'new';
  onconnectionstatechange: (() => void) | null = null;
  readonly getStats = async () => [];
  readonly getTransceivers = () => [];
  readonly createOffer = async () => ({ sdp: 'offer' });
  readonly createAnswer = async () => ({ sdp: 'answer' });
  readonly setLocalDescription = jest.fn();
  readonly setRemoteDescription = jest.fn();
  readonly close = jest.fn();

  addTransceiver() {
    const sender = { replaceTrack: jest.fn(), getStats: this.getStats };
    return { mid: null, sender, receiver: { track: null } };
  }

  changeState(connectionState: string) {
    this.connectionState = connectionState;
    this.onconnectionstatechange?.();
  }
}

export function createFakeStream(): CapturedStream {
  const track = { id: 'track', enabled: true, onended: null, applyConstraints: jest.fn() };
  return { getTracks: () => [track] };
}

export function createFakeWebRtc(): WebRtc {
  return {
    createPeerConnection: () => (FakePeerConnection.current = new FakePeerConnection()),
    getUserMedia: jest.fn(async () => createFakeStream()),
    getDisplayMedia: jest.fn(async () => createFakeStream()),
    releaseStream: jest.fn(),
    VideoView: () => null,
  };
}
