import type { ReactNode } from 'react';

import { type Session, useActiveSession, useSessions } from '@/account/sessionStore';

import { startAccountWrites } from './startAccount';
import { useOpenAccount } from './useOpenAccount';

/** Sends the queued writes of the accounts that are not on screen. Renders nothing. */
export function InactiveAccounts(): ReactNode {
  const activeSession = useActiveSession();
  return useSessions()
    .filter((session) => session !== activeSession)
    .map((session) => <InactiveAccount key={session.accountId} session={session} />);
}

function InactiveAccount({ session }: { session: Session }): null {
  useOpenAccount(session, startAccountWrites);
  return null;
}
