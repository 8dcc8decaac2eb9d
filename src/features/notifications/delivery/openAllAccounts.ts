import type { Account } from '@/account/Account';
import { openAccount } from '@/account/accountLifecycle';
import { sessionStore } from '@/account/sessionStore';
import type { Services } from '@/services/Services';

export function openAllAccounts(services: Services): Promise<Account[]> {
  const { sessions } = sessionStore.getState();
  return Promise.all(sessions.map((session) => openAccount(session, services)));
}
