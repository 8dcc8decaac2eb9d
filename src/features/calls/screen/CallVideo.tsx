import { useKeepAwake } from 'expo-keep-awake';
import { type ReactNode, useEffect } from 'react';
import { useStore } from 'zustand';

import type { CallParticipant, VideoQuality } from '@/api/generated';
import { useServices } from '@/services/Services';

import type { CallSession } from '../session/CallSession';
import { getStreamKey } from '../session/sessionState';

type CallVideoProps = {
  session: CallSession;
  participant: CallParticipant;
  source: 'camera' | 'screen';
  quality?: VideoQuality;
  isOverlay?: boolean;
};

/** A participant's video. The relay sends it only while it is mounted. */
export function CallVideo({
  session,
  participant,
  source,
  quality = 'high',
  isOverlay,
}: CallVideoProps): ReactNode {
  const { VideoView } = useServices().webRtc;
  const streamKey = getStreamKey(participant.feedId, source);
  const isOwn = useStore(session.store, (state) => state.participantId === participant.id);
  const isMirrored = useStore(session.store, (state) => isOwn && state.cameraFacing === 'user');
  const track = useStore(session.store, (state) =>
    isOwn ? state.localTracks[source] : state.remoteTracks[streamKey],
  );

  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  useEffect(() => session.requestVideo(streamKey, quality), [session, streamKey, quality]);

  if (!track) return null;
  const fit = source === 'screen' ? 'contain' : 'cover';
  return <VideoView track={track} fit={fit} isMirrored={isMirrored} isOverlay={isOverlay} />;
}
