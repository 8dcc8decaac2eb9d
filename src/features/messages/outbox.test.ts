import { createTestAccount } from '@test/createTestAccount';
import { ALICE_ID, buildMessage, buildWindow, SCOPE_ID } from '@test/factories';
import { FakeSocket } from '@test/FakeSocket';
import { cacheLatestWindow } from '@test/messageCache';
import { noop } from 'es-toolkit/function';

import { receiveMessage } from './messageEvents';
import { enqueueMessage, getOutbox, startOutbox } from './outbox';

jest.mock('socket.io-client', () => require('@test/FakeSocket'));
jest.useFakeTimers();

/** Sends a message that the server stores but never acknowledges. */
async function sendWithoutAck() {
  const account = await createTestAccount();
  cacheLatestWindow(account, buildWindow([]));
  FakeSocket.current.respond.mockReturnValue(new Promise(noop));
  startOutbox(account);
  enqueueMessage(account, { scopeId: SCOPE_ID, body: 'Hello', replyTo: null });
  const getEntries = () => getOutbox(account).store.getState().writes;
  const clientMessageId = getEntries()[0]?.payload.clientMessageId;
  const message = buildMessage(1, { authorId: ALICE_ID, clientMessageId });
  return { getEntries, receiveStoredMessage: () => receiveMessage(account, message) };
}

function exhaustAttempts() {
  return jest.advanceTimersByTimeAsync(60_000);
}

test('an entry that the server has not stored stays failed', async () => {
  const { getEntries } = await sendWithoutAck();

  await exhaustAttempts();

  expect(getEntries()).toMatchObject([{ failureCode: 'timeout' }]);
});

test('a failed entry is removed when its stored message arrives', async () => {
  const { getEntries, receiveStoredMessage } = await sendWithoutAck();
  await exhaustAttempts();

  receiveStoredMessage();

  expect(getEntries()).toEqual([]);
});

test('an entry whose stored message has arrived does not fail', async () => {
  const { getEntries, receiveStoredMessage } = await sendWithoutAck();
  receiveStoredMessage();

  await exhaustAttempts();

  expect(getEntries()).toEqual([]);
});
