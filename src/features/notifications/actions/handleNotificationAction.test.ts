import { ALICE_ID, buildMessage, buildSyncState, SCOPE_ID } from '@test/factories';
import { FakeSocket } from '@test/FakeSocket';
import { createTestAccount, mockApiMethod } from '@test/createTestAccount';

import type { Account } from '@/account/Account';
import { closeAccount, openAccount } from '@/account/accountLifecycle';
import { activateSession } from '@/account/sessionStore';
import { getOutbox } from '@/features/messages/outbox';
import type { NotificationAction } from '@/services/Notifier';

import { handleNotificationAction } from './handleNotificationAction';

jest.mock('expo-router', () => ({}));
jest.mock('socket.io-client', () => require('@test/FakeSocket'));
jest.useFakeTimers();

let account: Account;

// No screen is mounted and no queue is started, as in a headless launch.
beforeEach(async () => {
  const { id: accountId, server, services } = await createTestAccount();
  const session = { accountId, server, userId: ALICE_ID };
  activateSession(session);
  account = await openAccount(session, services);
  mockApiMethod(account, 'markRead', () => buildSyncState().scopes[0]);
});
afterEach(() => closeAccount(account, { keepsUnsent: false }));

async function performAction(type: NotificationAction['type'], replyText?: string) {
  const target = {
    accountId: account.id,
    subjectId: SCOPE_ID,
    communityId: null,
    sequenceNumber: 1,
  };
  const action: NotificationAction = { type, replyText, target: { ...target, kind: 'messages' } };
  await Promise.all([
    handleNotificationAction(action, account.services),
    jest.advanceTimersByTimeAsync(60_000),
  ]);
}

test('a reply is sent, and the connection closes again', async () => {
  FakeSocket.current.respond.mockResolvedValue({ data: buildMessage(2) });

  await performAction('reply', 'On my way');

  expect(FakeSocket.current.respond).toHaveBeenCalledWith(
    'message.send',
    expect.objectContaining({ body: 'On my way' }),
  );
  expect(account.connection.status.getState()).toBe('closed');
});

test('an offline reply stays in the outbox, and the user is told', async () => {
  FakeSocket.current.isReachable = false;

  await performAction('reply', 'On my way');

  expect(getOutbox(account).store.getState().writes).toHaveLength(1);
  expect(account.services.notifier.display).toHaveBeenCalledWith(
    expect.objectContaining({ title: 'Your reply has not been sent' }),
  );
});

test('Mark as read moves the read cursor to the message that was shown', async () => {
  await performAction('markRead');

  expect(account.api.markRead).toHaveBeenCalledWith({
    path: { scopeId: SCOPE_ID },
    body: { sequenceNumber: 1 },
  });
});
