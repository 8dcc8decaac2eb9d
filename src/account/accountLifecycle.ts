import { noop } from 'es-toolkit/function';
import { withTimeout } from 'es-toolkit/promise';
import { t } from 'i18next';

import type { SignInResult } from '@/api/generated';
import { createAnonymousApi, createApi, createHttpClient } from '@/api/httpClient';
import { showToast } from '@/components/toast';
import { RealtimeConnection } from '@/realtime/RealtimeConnection';
import type { Services } from '@/services/Services';

import type { Account } from './Account';
import { AccountStorage } from './AccountStorage';
import { createQueryClient } from './createQueryClient';
import { restoreQueries } from './queryPersistence';
import type { Server } from './Server';
import { activateSession, removeSession, type Session } from './sessionStore';
import { saveTokens, TokenManager } from './TokenManager';

const SIGN_OUT_TIMEOUT_MS = 3000;

const openAccounts = new Map<string, Promise<Account>>();
const accountsSigningOut = new WeakSet<Account>();

/** Returns the session's account, loading its stored data on the first call. */
export function openAccount(session: Session, services: Services): Promise<Account> {
  const account = openAccounts.get(session.accountId) ?? createAccount(session, services);
  openAccounts.set(session.accountId, account);
  // A failed load is not cached, so that Retry reads the storage again.
  account.catch(() => openAccounts.delete(session.accountId));
  return account;
}

export async function startSession(
  server: Server,
  { user, tokens }: SignInResult,
  services: Services,
): Promise<Account> {
  const session = { accountId: `${server.id}-${user.id}`, server, userId: user.id };
  await saveTokens(services.secureStorage, session.accountId, tokens);
  const account = await openAccount(session, services);
  activateSession(session);
  return account;
}

export async function signOut(account: Account): Promise<void> {
  accountsSigningOut.add(account);
  // Signing out also works offline: the tokens are erased, and the server expires the session.
  await withTimeout(() => account.api.signOut(), SIGN_OUT_TIMEOUT_MS).catch(noop);
  await closeAccount(account, { keepsUnsent: false });
}

export async function closeAccount(
  account: Account,
  options: { keepsUnsent: boolean },
): Promise<void> {
  await Promise.all([account.tokens.erase(), account.storage.erase(options)]);
  removeSession(account.id);
  openAccounts.delete(account.id);
  const { deviceFiles } = account.services;
  if (!options.keepsUnsent) await deviceFiles.removeDirectory(account.id);
  await deviceFiles.clearCache();
}

export async function createAccount(session: Session, services: Services): Promise<Account> {
  const { accountId, server, userId } = session;
  const anonymousApi = createAnonymousApi(server.baseUrl);
  const tokens = new TokenManager({
    accountId,
    secureStorage: services.secureStorage,
    requestRefresh: async (refreshToken) =>
      (await anonymousApi.refreshTokens({ body: { refreshToken } })).data,
    onSessionEnded: () => {
      if (accountsSigningOut.has(account)) return;
      void closeAccount(account, { keepsUnsent: true });
      showToast('warning', t('auth.sessionEnded', { serverName: server.name }));
    },
  });
  const http = createHttpClient(server.baseUrl, tokens);
  const account: Account = {
    id: accountId,
    server,
    userId,
    services,
    api: createApi(http),
    http,
    tokens,
    connection: new RealtimeConnection(server.baseUrl, tokens),
    queryClient: createQueryClient(),
    storage: await AccountStorage.load(accountId),
  };
  restoreQueries(account);
  return account;
}
