import { renderAsync, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, NativeModules } from 'react-native';
import { RTCView } from 'react-native-webrtc';

import type { MediaTrack } from '../WebRtc';
import { nativeWebRtc } from './nativeWebRtc';

// The library's JavaScript runs unchanged, against a mock of its native module.
jest.mock('react-native-webrtc', () => {
  require('react-native').NativeModules.WebRTCModule = require('jest-mock-extended').mock();
  // The library logs each call.
  jest.spyOn(console, 'log').mockImplementation();
  return jest.requireActual('react-native-webrtc');
});

const { WebRTCModule } = NativeModules;
const VIDEO_TRACK = { id: 'track', kind: 'video', enabled: true, readyState: 'live' };
const RTP_PARAMETERS = { codecs: [], encodings: [], headerExtensions: [], rtcp: {} };

async function renderVideo(track: MediaTrack | null | undefined) {
  if (!track) throw new Error('track must be defined');
  await renderAsync(<nativeWebRtc.VideoView track={track} fit="cover" />);
  return screen.UNSAFE_getByType(RTCView).props.streamURL;
}

async function receiveVideoTrack() {
  const peerConnection = nativeWebRtc.createPeerConnection({
    bundlePolicy: 'max-bundle',
    iceServers: [],
  });
  const [, pcId] = WebRTCModule.peerConnectionInit.mock.lastCall;
  const receiver = {
    id: 'receiver',
    track: { ...VIDEO_TRACK, remote: true, peerConnectionId: pcId },
    rtpParameters: RTP_PARAMETERS,
  };
  const transceiver = { receiver, sender: { rtpParameters: RTP_PARAMETERS } };
  WebRTCModule.peerConnectionSetRemoteDescription.mockImplementation(async () => {
    DeviceEventEmitter.emit('peerConnectionOnTrack', { pcId, receiver, transceiver, streams: [] });
    return { sdpInfo: {}, newTransceivers: [{ transceiver }], transceiversInfo: [] };
  });
  await peerConnection.setRemoteDescription({ type: 'offer', sdp: '' });
  return { pcId, track: peerConnection.getTransceivers()[0]?.receiver.track };
}

beforeEach(() => {
  jest.clearAllMocks();
  WebRTCModule.peerConnectionInit.mockReturnValue(true);
  WebRTCModule.getDisplayMedia.mockResolvedValue({ streamId: 'captured', track: VIDEO_TRACK });
});

test('a local track is shown from the stream that is released with it', async () => {
  const stream = await nativeWebRtc.getDisplayMedia();

  expect(await renderVideo(stream.getTracks()[0])).toBe('captured');
});

test('a remote track is shown from a stream of its own', async () => {
  const { pcId, track } = await receiveVideoTrack();

  const streamUrl = await renderVideo(track);

  expect(WebRTCModule.mediaStreamAddTrack.mock.calls).toEqual([[streamUrl, pcId, 'track']]);
});

test('the stream of a remote track is released before its peer connection', async () => {
  const { pcId } = await receiveVideoTrack();

  DeviceEventEmitter.emit('peerConnectionSignalingStateChanged', {
    pcId,
    signalingState: 'closed',
  });

  const [releaseIndex] = WebRTCModule.mediaStreamRelease.mock.invocationCallOrder;
  const [disposeIndex] = WebRTCModule.peerConnectionDispose.mock.invocationCallOrder;
  expect(releaseIndex).toBeLessThan(disposeIndex);
});
