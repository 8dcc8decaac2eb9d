import { type ComponentRef, createRef, type ReactNode, useEffect, useState } from 'react';
import { findNodeHandle, NativeModules, Platform, StyleSheet } from 'react-native';
import {
  mediaDevices,
  MediaStream,
  MediaStreamTrack,
  RTCPeerConnection,
  RTCView,
  ScreenCapturePickerView,
} from 'react-native-webrtc';

import type { VideoViewProps, WebRtc } from '../WebRtc';

const pickerRef = createRef<ComponentRef<typeof ScreenCapturePickerView>>();

function BroadcastPicker(): ReactNode {
  return <ScreenCapturePickerView ref={pickerRef} />;
}

function NativeVideoView({ track, fit, isMirrored, isOverlay }: VideoViewProps): ReactNode {
  const [streamUrl, setStreamUrl] = useState<string>();

  // RTCView shows the first video track of a stream, so each view needs a stream of its own.
  useEffect(() => {
    if (!(track instanceof MediaStreamTrack)) return;
    const stream = new MediaStream([track]);
    // oxlint-disable-next-line react/set-state-in-effect -- Rendering must not allocate natively.
    setStreamUrl(stream.toURL());
    return () => stream.release(false);
  }, [track]);

  return (
    <RTCView
      streamURL={streamUrl}
      objectFit={fit}
      mirror={isMirrored}
      zOrder={isOverlay ? 1 : 0}
      style={StyleSheet.absoluteFill}
    />
  );
}

export const nativeWebRtc: WebRtc = {
  createPeerConnection: (configuration) => new RTCPeerConnection(configuration),
  getUserMedia: (constraints) => mediaDevices.getUserMedia(constraints),

  async getDisplayMedia() {
    // On iOS this opens the socket to which the broadcast extension then connects.
    const stream = await mediaDevices.getDisplayMedia({ android: { resolutionScale: 0.66 } });
    if (pickerRef.current) {
      NativeModules.ScreenCapturePickerViewManager.show(findNodeHandle(pickerRef.current));
    }
    return stream;
  },

  releaseStream(stream: MediaStream) {
    // `stop` only disables a track. `release` frees the device.
    stream.getTracks().forEach((track) => track.stop());
    stream.release();
  },

  VideoView: NativeVideoView,
  ScreenCapturePicker: Platform.OS === 'ios' ? BroadcastPicker : undefined,
};
