import { AxiosError } from 'axios';

import type { Account } from '@/account/Account';
import { createAccount } from '@/account/accountLifecycle';
import { saveTokens } from '@/account/TokenManager';
import type { Api } from '@/api/generated';

import { createTestServices } from './createTestServices';
import { ALICE_ID } from './factories';

export const SERVER = {
  id: 'server',
  baseUrl: 'https://chat.example',
  name: 'Riverside',
  version: '0.1.0',
  isHosted: false,
};

/**
 * Opens Alice's account from storage, so a second call is an app restart. HTTP requests fail
 * unless the test mocks their method on `account.api`.
 */
export async function createTestAccount(accountId = 'alice'): Promise<Account> {
  const services = createTestServices();
  const tokens = { accessToken: 'access', refreshToken: 'refresh', expiresInSeconds: 86_400 };
  await saveTokens(services.secureStorage, accountId, tokens);
  const account = await createAccount({ accountId, server: SERVER, userId: ALICE_ID }, services);
  account.http.defaults.adapter = () => Promise.reject(new AxiosError('request is not mocked'));
  return account;
}

/** Makes a method of the account's API resolve with whatever `getData` returns. */
export function mockApiMethod<Name extends keyof Api>(
  account: Account,
  name: Name,
  getData: (options: Parameters<Api[Name]>[0]) => unknown,
) {
  const method = jest.fn(async (options) => ({ data: await getData(options) }));
  Object.assign(account.api, { [name]: method });
  return method;
}
