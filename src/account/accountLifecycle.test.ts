import { createTestAccount, mockApiMethod } from '@test/createTestAccount';

import { showToast } from '@/components/toast';

import { signOut } from './accountLifecycle';

jest.mock('@/components/toast');

beforeEach(() => jest.clearAllMocks());

/** An account with a draft and cached data, whose next request finds that its session has ended. */
async function createAccountWithEndedSession() {
  const account = await createTestAccount();
  await account.storage.setItem('unsent/drafts', '{}');
  await account.storage.setItem('cache/list', '{}');
  await account.services.secureStorage.removeItem(`tokens.${account.id}`);
  mockApiMethod(account, 'signOut', () => account.tokens.getAccessToken());
  return account;
}

async function listStoredKeys() {
  return (await createTestAccount()).storage.getEntries('').map(([key]) => key);
}

test('a forced sign-out keeps only what is unsent', async () => {
  const account = await createAccountWithEndedSession();

  await expect(account.tokens.getAccessToken()).rejects.toMatchObject({ code: 'unauthorized' });

  expect(await listStoredKeys()).toEqual(['unsent/drafts']);
});

test('signing out of a session that has already ended erases everything', async () => {
  await signOut(await createAccountWithEndedSession());

  expect(await listStoredKeys()).toEqual([]);
});

test('signing out of a session that has already ended shows no warning', async () => {
  await signOut(await createAccountWithEndedSession());

  expect(showToast).not.toHaveBeenCalled();
});
