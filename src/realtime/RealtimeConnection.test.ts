import { FakeSocket } from '@test/FakeSocket';

import { RealtimeConnection } from './RealtimeConnection';

jest.mock('socket.io-client', () => require('@test/FakeSocket'));

beforeEach(() => jest.useFakeTimers({ now: 0 }));
afterEach(() => jest.clearAllTimers());

async function openConnection({ isReachable }: { isReachable: boolean }) {
  const getAccessToken = jest.fn().mockResolvedValue('first');
  const tokens = { getAccessToken, replaceAccessToken: jest.fn() };
  const connection = new RealtimeConnection('https://chat.example', tokens);
  const socket = FakeSocket.current;
  socket.isReachable = isReachable;
  const releaseConnection = connection.retain();
  await jest.advanceTimersByTimeAsync(0);
  return { connection, socket, releaseConnection, getAccessToken };
}

test('attempts back off by 1, 2, 4 … 30 seconds', async () => {
  const { socket } = await openConnection({ isReachable: false });

  await jest.advanceTimersByTimeAsync(100_000);

  expect(socket.connectionTimes.map((time) => time / 1000)).toEqual([0, 1, 3, 7, 15, 31, 61, 91]);
});

test('a returning network causes an immediate attempt', async () => {
  const { connection, socket } = await openConnection({ isReachable: false });
  await jest.advanceTimersByTimeAsync(40_000);
  socket.isReachable = true;

  connection.handleNetworkChange(true);
  await jest.advanceTimersByTimeAsync(0);

  expect(connection.isConnected).toBe(true);
});

test('a released connection stops retrying', async () => {
  const { socket, releaseConnection } = await openConnection({ isReachable: false });

  releaseConnection();
  await jest.advanceTimersByTimeAsync(60_000);

  expect(socket.connectionTimes).toEqual([0]);
});

test('a connection stays open while any holder retains it', async () => {
  const { connection, releaseConnection } = await openConnection({ isReachable: true });
  connection.retain();

  releaseConnection();

  expect(connection.isConnected).toBe(true);
});

test('a refreshed token is passed to the live socket', async () => {
  const { socket, getAccessToken } = await openConnection({ isReachable: true });
  getAccessToken.mockResolvedValue('second');

  socket.io.emit('ping');
  await jest.advanceTimersByTimeAsync(0);

  expect(socket.respond.mock.calls).toEqual([['auth.renew', { token: 'second' }]]);
});
