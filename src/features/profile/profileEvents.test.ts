import { QueryObserver } from '@tanstack/react-query';
import { createTestAccount, mockApiMethod } from '@test/createTestAccount';
import { BOB_ID, buildDm, SCOPE_ID } from '@test/factories';
import { FakeSocket } from '@test/FakeSocket';
import { noop } from 'es-toolkit/function';
import { delay } from 'es-toolkit/promise';

import type { UserSummary } from '@/api/generated';
import { getConversationQuery } from '@/features/conversations/conversationQueries';

import { subscribeToProfileEvents } from './profileEvents';

jest.mock('socket.io-client', () => require('@test/FakeSocket'));
jest.useFakeTimers();

const BOB: UserSummary = {
  id: BOB_ID,
  username: 'bob',
  displayName: 'Bob',
  avatarUrl: null,
  isDeleted: false,
};

test('a conversation response that predates user.update does not undo it', async () => {
  const account = await createTestAccount();
  let user = BOB;
  mockApiMethod(account, 'getConversation', async () => {
    const conversation = { ...buildDm(), members: [user] };
    await delay(100);
    return conversation;
  });
  subscribeToProfileEvents(account);
  const observer = new QueryObserver(account.queryClient, getConversationQuery(account, SCOPE_ID));
  observer.subscribe(noop);

  user = { ...BOB, displayName: 'Robert' };
  FakeSocket.current.emit('user.update', { user });
  await jest.runAllTimersAsync();

  expect(observer.getCurrentResult().data?.members).toEqual([user]);
});
