import { createTestAccount } from '@test/createTestAccount';
import { buildMessage, SCOPE_ID } from '@test/factories';
import { FakeSocket } from '@test/FakeSocket';
import { synchronizeDeletion } from '@test/messageCache';

import type { Message } from '@/api/generated';

import { getPinsQuery, subscribeToPinEvents } from './pinQueries';

jest.mock('socket.io-client', () => require('@test/FakeSocket'));

const PIN = buildMessage(1, { revision: 5, pinnedAt: '2027-01-01T10:00:00Z' });

/** Returns the cached pins, which start as `[PIN]`, after the server has sent `message`. */
async function listPinsAfterUpdate(message: Message): Promise<Message[] | undefined> {
  const account = await createTestAccount();
  const { queryKey } = getPinsQuery(account, SCOPE_ID);
  account.queryClient.setQueryData(queryKey, [PIN]);
  subscribeToPinEvents(account);
  FakeSocket.current.emit('message.update', { message });
  return account.queryClient.getQueryData(queryKey);
}

test('a new pin goes first', async () => {
  const newPin = buildMessage(2, { revision: 6, pinnedAt: '2027-01-02T10:00:00Z' });

  expect(await listPinsAfterUpdate(newPin)).toEqual([newPin, PIN]);
});

test('an unpinned message is removed', async () => {
  expect(await listPinsAfterUpdate({ ...PIN, revision: 6, pinnedAt: null })).toEqual([]);
});

test('an event from before the pin is ignored', async () => {
  expect(await listPinsAfterUpdate({ ...PIN, revision: 4, pinnedAt: null })).toEqual([PIN]);
});

test('a deletion that had no event removes the pin', async () => {
  const account = await createTestAccount();
  const { queryKey } = getPinsQuery(account, SCOPE_ID);
  account.queryClient.setQueryData(queryKey, [PIN]);
  subscribeToPinEvents(account);

  await synchronizeDeletion(account, PIN);

  expect(account.queryClient.getQueryData(queryKey)).toEqual([]);
});
