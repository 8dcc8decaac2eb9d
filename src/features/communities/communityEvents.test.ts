import { createTestAccount } from '@test/createTestAccount';
import { ALICE_ID } from '@test/factories';
import { FakeSocket } from '@test/FakeSocket';

import type { Community } from '@/api/generated';

import { subscribeToCommunityEvents } from './communityEvents';
import { getCommunityQuery } from './communityQueries';

jest.mock('socket.io-client', () => require('@test/FakeSocket'));

const COMMUNITY: Community = {
  id: 'community',
  name: 'Ridge Trail Club',
  iconUrl: null,
  ownerId: ALICE_ID,
  createdAt: '2027-01-01T00:00:00Z',
  memberCount: 2,
  onlineCount: 1,
  roles: [],
  channels: [],
  permissions: [],
  nickname: null,
  timeoutUntil: null,
};

/** Returns the state of the cached community after the event. */
async function receiveEvent(eventName: string, payload: object) {
  const account = await createTestAccount();
  const { queryKey } = getCommunityQuery(account, COMMUNITY.id);
  account.queryClient.setQueryData(queryKey, COMMUNITY);
  const unsubscribe = subscribeToCommunityEvents(account);
  FakeSocket.current.emit(eventName, { communityId: COMMUNITY.id, ...payload });
  const state = account.queryClient.getQueryState(queryKey);
  unsubscribe();
  account.queryClient.clear();
  return state;
}

test('member.count updates the cached count without a refetch', async () => {
  const state = await receiveEvent('member.count', { memberCount: 3 });

  expect(state).toMatchObject({ data: { memberCount: 3 }, isInvalidated: false });
});

test('member.update does not refetch the community', async () => {
  const state = await receiveEvent('member.update', { userId: 'bob' });

  expect(state?.isInvalidated).toBe(false);
});
