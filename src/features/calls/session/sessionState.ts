import { createStore, type StoreApi } from 'zustand';

import type {
  Call,
  CallMediaSource,
  CallParticipant,
  CallRemovalReason,
  JoinedCall,
} from '@/api/generated';
import type { CameraFacing, MediaTrack } from '@/services/WebRtc';

export const MEDIA_SOURCES: CallMediaSource[] = ['microphone', 'camera', 'screen'];

export type CallStatus = 'connecting' | 'connected' | 'reconnecting';

export type CallFailure = 'connection_lost' | 'relay_unavailable';

export type CallEndReason = CallFailure | CallRemovalReason | 'left' | 'call_ended';

export type CallSessionState = JoinedCall & {
  status: CallStatus;
  endReason: CallEndReason | null;
  /** The sources that this device is sending. A muted microphone keeps its track. */
  activeSources: CallMediaSource[];
  /** The sources whose last capture attempt failed. */
  deniedSources: CallMediaSource[];
  localTracks: Partial<Record<CallMediaSource, MediaTrack>>;
  /** By stream key. */
  remoteTracks: Record<string, MediaTrack>;
  cameraFacing: CameraFacing;
  isSpeakerOn: boolean;
  speakingParticipantIds: string[];
};

export type CallSessionStore = StoreApi<CallSessionState>;

export function createSessionStore(joinedCall: JoinedCall, isSpeakerOn: boolean): CallSessionStore {
  return createStore<CallSessionState>(() => ({
    ...joinedCall,
    status: 'connecting',
    endReason: null,
    activeSources: [],
    deniedSources: [],
    localTracks: {},
    remoteTracks: {},
    cameraFacing: 'user',
    isSpeakerOn,
    speakingParticipantIds: [],
  }));
}

export function getStreamKey(feedId: string | null, source: CallMediaSource): string {
  return `${feedId}/${source}`;
}

export function findOwnParticipant(state: CallSessionState): CallParticipant | undefined {
  return state.call.participants.find(({ id }) => id === state.participantId);
}

export function isSourceAllowed(state: CallSessionState, source: CallMediaSource): boolean {
  return findOwnParticipant(state)?.allowedSources.includes(source) ?? false;
}

export function isCallFailure(endReason: CallEndReason | null): endReason is CallFailure {
  return endReason === 'connection_lost' || endReason === 'relay_unavailable';
}

export function isCallInProgress(call: Call): boolean {
  return call.state === 'ringing' || call.state === 'active';
}

export function getDisplayedStatus({ call, status }: CallSessionState): CallStatus | 'ringing' {
  return call.answeredAt === null && status !== 'reconnecting' ? 'ringing' : status;
}
