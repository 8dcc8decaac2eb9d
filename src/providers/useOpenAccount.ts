import { useEffect, useState } from 'react';

import type { Account } from '@/account/Account';
import { openAccount } from '@/account/accountLifecycle';
import type { Session } from '@/account/sessionStore';
import type { Unsubscribe } from '@/lib/subscriptions';
import { useServices } from '@/services/Services';

/** Opens the session's account and runs `start` on it while mounted. Null until it has loaded. */
export function useOpenAccount(
  session: Session,
  start: (account: Account) => Unsubscribe,
): Account | null {
  const services = useServices();
  const [account, setAccount] = useState<Account | null>(null);
  const [error, setError] = useState<unknown>(null);

  useEffect(() => {
    openAccount(session, services).then(setAccount, setError);
  }, [session, services]);

  useEffect(() => {
    if (account) return start(account);
  }, [account, start]);

  if (error) throw error;
  return account;
}
