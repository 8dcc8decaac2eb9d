import { FakeSocket } from '@test/FakeSocket';

import { RealtimeConnection } from './RealtimeConnection';
import { subscribeWithJitter } from './subscribeWithJitter';

jest.mock('socket.io-client', () => require('@test/FakeSocket'));

beforeEach(() => {
  jest.useFakeTimers({ now: 0 });
  jest.spyOn(Math, 'random').mockReturnValue(0.5);
});
afterEach(() => jest.restoreAllMocks());

function subscribeToUpdates() {
  const tokens = { getAccessToken: jest.fn(), replaceAccessToken: jest.fn() };
  const connection = new RealtimeConnection('https://chat.example', tokens);
  const callTimes: number[] = [];
  const unsubscribe = subscribeWithJitter(connection, 'community.update', () =>
    callTimes.push(Date.now()),
  );
  return { callTimes, unsubscribe };
}

function emitUpdate(maxDelayMs: number, communityId = 'club'): void {
  FakeSocket.current.emit('community.update', { communityId, maxDelayMs });
}

test('an event without a delay is handled at once, even while another waits', () => {
  const { callTimes } = subscribeToUpdates();
  emitUpdate(1000);

  emitUpdate(0);

  expect(callTimes).toEqual([0]);
});

test('events about one community share a randomly delayed call', () => {
  const { callTimes } = subscribeToUpdates();

  emitUpdate(1000);
  emitUpdate(2000);
  jest.runAllTimers();

  expect(callTimes).toEqual([500]);
});

test('each community gets its own call', () => {
  const { callTimes } = subscribeToUpdates();

  emitUpdate(1000, 'club');
  emitUpdate(2000, 'choir');
  jest.runAllTimers();

  expect(callTimes).toEqual([500, 1000]);
});

test('an event after the call schedules another', () => {
  const { callTimes } = subscribeToUpdates();
  emitUpdate(1000);
  jest.runAllTimers();

  emitUpdate(1000);
  jest.runAllTimers();

  expect(callTimes).toEqual([500, 1000]);
});

test('unsubscribing cancels a delayed call', () => {
  const { callTimes, unsubscribe } = subscribeToUpdates();
  emitUpdate(1000);

  unsubscribe();
  jest.runAllTimers();

  expect(callTimes).toEqual([]);
});
