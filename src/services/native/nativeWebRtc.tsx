import { type ComponentRef, createRef, type ReactNode } from 'react';
import { findNodeHandle, NativeModules, Platform, StyleSheet } from 'react-native';
import {
  mediaDevices,
  MediaStream,
  RTCPeerConnection,
  RTCView,
  ScreenCapturePickerView,
} from 'react-native-webrtc';

import type { MediaTrack, VideoViewProps, WebRtc } from '../WebRtc';

const pickerRef = createRef<ComponentRef<typeof ScreenCapturePickerView>>();

/**
 * RTCView shows the first video track of a stream, so each track has a stream of its own. It must
 * not belong to a view: Android crashes when a stream is released after its track.
 */
const streamUrlsByTrack = new WeakMap<MediaTrack, string>();

function registerStream(stream: MediaStream): MediaStream {
  stream.getTracks().forEach((track) => streamUrlsByTrack.set(track, stream.toURL()));
  return stream;
}

function registerRemoteVideoTracks(peerConnection: RTCPeerConnection): void {
  const streams: MediaStream[] = [];
  peerConnection.addEventListener('track', ({ track }) => {
    if (track?.kind === 'video') streams.push(registerStream(new MediaStream([track])));
  });
  // The library disposes of the remote tracks immediately after this event.
  peerConnection.addEventListener('signalingstatechange', () => {
    if (peerConnection.signalingState !== 'closed') return;
    streams.forEach((stream) => stream.release(false));
  });
}

function BroadcastPicker(): ReactNode {
  return <ScreenCapturePickerView ref={pickerRef} />;
}

function NativeVideoView({ track, fit, isMirrored, isOverlay }: VideoViewProps): ReactNode {
  return (
    <RTCView
      streamURL={streamUrlsByTrack.get(track)}
      objectFit={fit}
      mirror={isMirrored}
      zOrder={isOverlay ? 1 : 0}
      style={StyleSheet.absoluteFill}
    />
  );
}

export const nativeWebRtc: WebRtc = {
  createPeerConnection(configuration) {
    const peerConnection = new RTCPeerConnection(configuration);
    registerRemoteVideoTracks(peerConnection);
    return peerConnection;
  },

  getUserMedia: async (constraints) => registerStream(await mediaDevices.getUserMedia(constraints)),

  async getDisplayMedia() {
    // On iOS this opens the socket to which the broadcast extension then connects.
    const stream = await mediaDevices.getDisplayMedia({ android: { resolutionScale: 0.66 } });
    if (pickerRef.current) {
      NativeModules.ScreenCapturePickerViewManager.show(findNodeHandle(pickerRef.current));
    }
    return registerStream(stream);
  },

  releaseStream(stream: MediaStream) {
    // `stop` only disables a track. `release` frees the device.
    stream.getTracks().forEach((track) => track.stop());
    stream.release();
  },

  VideoView: NativeVideoView,
  ScreenCapturePicker: Platform.OS === 'ios' ? BroadcastPicker : undefined,
};
