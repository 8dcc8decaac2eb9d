import { noop } from 'es-toolkit/function';
import { type ReactNode, useEffect, useRef } from 'react';

import type { VideoViewProps, WebRtc } from '@/services/WebRtc';

function BrowserVideoView({ track, fit, isMirrored }: VideoViewProps): ReactNode {
  const videoRef = useRef<HTMLVideoElement>(null);

  useEffect(() => {
    if (videoRef.current && track instanceof MediaStreamTrack) {
      videoRef.current.srcObject = new MediaStream([track]);
    }
  }, [track]);

  return (
    <video
      ref={videoRef}
      autoPlay
      muted
      playsInline
      style={{
        position: 'absolute',
        width: '100%',
        height: '100%',
        objectFit: fit,
        transform: isMirrored ? 'scaleX(-1)' : undefined,
      }}
    />
  );
}

/** A phone plays received audio by itself. A browser needs a media element. */
function playReceivedAudio({ track }: RTCTrackEvent): void {
  if (track.kind !== 'audio') return;
  const audio = new Audio();
  audio.srcObject = new MediaStream([track]);
  audio.play().catch(noop);
  // Also keeps the element from being garbage-collected.
  track.addEventListener('ended', () => audio.pause());
}

export const browserWebRtc: WebRtc = {
  createPeerConnection(configuration) {
    const peerConnection = new RTCPeerConnection(configuration);
    peerConnection.addEventListener('track', playReceivedAudio);
    return peerConnection;
  },
  getUserMedia: (constraints) => navigator.mediaDevices.getUserMedia(constraints),
  getDisplayMedia: () => navigator.mediaDevices.getDisplayMedia(),
  releaseStream: (stream: MediaStream) => stream.getTracks().forEach((track) => track.stop()),
  VideoView: BrowserVideoView,
};
