import { createTestAccount, mockApiMethod } from '@test/createTestAccount';
import { delay } from 'es-toolkit/promise';

import { openAccount } from '@/account/accountLifecycle';
import { activateSession } from '@/account/sessionStore';

import { refreshAppBadge } from './appBadge';

jest.useFakeTimers();

test('a slow response does not replace the count of a later request', async () => {
  const { id: accountId, server, userId, services } = await createTestAccount();
  const session = { accountId, server, userId };
  activateSession(session);
  const account = await openAccount(session, services);
  mockApiMethod(account, 'getAppBadge', () => ({ count: 1 })).mockReturnValueOnce(
    delay(1000).then(() => ({ data: { count: 0 } })),
  );

  await Promise.all([
    refreshAppBadge(services),
    refreshAppBadge(services),
    jest.runAllTimersAsync(),
  ]);

  expect(services.notifier.setBadgeCount).toHaveBeenLastCalledWith(1);
});
