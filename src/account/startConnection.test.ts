import { createTestAccount } from '@test/createTestAccount';
import { FakeSocket } from '@test/FakeSocket';

import { startConnection } from './startConnection';

jest.mock('socket.io-client', () => require('@test/FakeSocket'));

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

test('cached data is invalidated when the server reports missed events', async () => {
  const account = await createTestAccount();
  const stopConnection = startConnection(account);
  await jest.advanceTimersByTimeAsync(0);
  account.queryClient.setQueryData(['friendships'], []);

  FakeSocket.current.emit('events.missed', {});

  expect(account.queryClient.getQueryState(['friendships'])?.isInvalidated).toBe(true);
  stopConnection();
});
