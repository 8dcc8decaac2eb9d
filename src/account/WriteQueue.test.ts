import { createTestAccount } from '@test/createTestAccount';
import { FakeSocket } from '@test/FakeSocket';

import { ApiError, type ApiErrorCode } from '@/api/ApiError';

import { MAX_SEND_ATTEMPTS, WriteQueue } from './WriteQueue';

jest.mock('socket.io-client', () => require('@test/FakeSocket'));

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

function buildError(code: ApiErrorCode, retryAfterSeconds?: number) {
  return new ApiError({ code, message: code, retryAfterSeconds });
}

async function startQueue({ isReachable = true } = {}) {
  const send = jest.fn<Promise<void>, [string]>().mockResolvedValue();
  const options = { name: 'test', version: 1, getOrderingKey: () => 'key', send };
  const queue = new WriteQueue(await createTestAccount(), options);
  FakeSocket.current.isReachable = isReachable;
  queue.start();
  return { queue, send, getWrites: () => queue.store.getState().writes };
}

function advanceOneMinute() {
  return jest.advanceTimersByTimeAsync(60_000);
}

test('a write waits for the one before it', async () => {
  const { queue, send } = await startQueue();
  send.mockReturnValue(new Promise(() => {}));

  queue.enqueue('first');
  queue.enqueue('second');
  await advanceOneMinute();

  expect(send.mock.calls.map(([payload]) => payload)).toEqual(['first']);
});

test('writes made offline are sent in order after a restart', async () => {
  const { queue } = await startQueue({ isReachable: false });
  queue.enqueue('first');
  queue.enqueue('second');

  const { send } = await startQueue();
  await advanceOneMinute();

  expect(send.mock.calls.map(([payload]) => payload)).toEqual(['first', 'second']);
});

test('a write fails after three attempts', async () => {
  const { queue, send, getWrites } = await startQueue();
  send.mockRejectedValue(buildError('timeout'));

  queue.enqueue('write');
  await advanceOneMinute();

  expect(send).toHaveBeenCalledTimes(MAX_SEND_ATTEMPTS);
  expect(getWrites()).toMatchObject([{ failureCode: 'timeout' }]);
});

test('a lost connection uses no attempt', async () => {
  const { queue, send, getWrites } = await startQueue();
  send.mockImplementation(async () => {
    FakeSocket.current.disconnect();
    throw buildError('network');
  });

  queue.enqueue('write');
  await advanceOneMinute();

  expect(getWrites()).toMatchObject([{ attemptCount: 0, failureCode: null }]);
});

test('a rate-limited write waits instead of failing', async () => {
  const { queue, send, getWrites } = await startQueue();
  send.mockRejectedValue(buildError('rate_limited', 25));

  queue.enqueue('write');
  await jest.advanceTimersByTimeAsync(110_000);

  expect(send).toHaveBeenCalledTimes(5);
  expect(getWrites()).toMatchObject([{ failureCode: null }]);
});

test('a refused write fails at once and does not hold back the next', async () => {
  const { queue, send, getWrites } = await startQueue();
  send.mockRejectedValueOnce(buildError('privacy_refused'));

  queue.enqueue('refused');
  queue.enqueue('next');
  await advanceOneMinute();

  expect(getWrites()).toMatchObject([{ payload: 'refused', failureCode: 'privacy_refused' }]);
});
