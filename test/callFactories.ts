import type { Call, CallParticipant } from '@/api/generated';

import { ALICE_ID, SCOPE_ID } from './factories';

export const PARTICIPANT_ID = 'P'.repeat(26);

/** Alice, connected and muted. */
export function buildParticipant(overrides?: Partial<CallParticipant>): CallParticipant {
  return {
    id: PARTICIPANT_ID,
    user: {
      id: ALICE_ID,
      username: 'alice',
      displayName: 'Alice',
      avatarUrl: null,
      isDeleted: false,
    },
    name: 'Alice',
    isConnected: true,
    feedId: 'feed',
    activeSources: [],
    allowedSources: ['microphone', 'camera', 'screen'],
    isMutedByModerator: false,
    ...overrides,
  };
}

/** A group call in which only Alice remains. */
export function buildCall(overrides?: Partial<Call>): Call {
  return {
    id: 'call-1',
    scopeId: SCOPE_ID,
    scope: { kind: 'group', name: 'Hikers', communityId: null, communityName: null, members: [] },
    callerId: ALICE_ID,
    kind: 'voice',
    state: 'active',
    revision: 1,
    isRinging: false,
    participantIds: [ALICE_ID],
    participants: [buildParticipant()],
    startedAt: '2027-01-09T12:00:00Z',
    answeredAt: '2027-01-09T12:00:05Z',
    endedAt: null,
    ...overrides,
  };
}
