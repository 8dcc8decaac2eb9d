import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { QueryClientProvider } from '@tanstack/react-query';
import { type ReactNode, useEffect, useState } from 'react';

import { type Account, AccountContext } from '@/account/Account';
import { openAccount } from '@/account/accountLifecycle';
import type { Session } from '@/account/sessionStore';
import { useServices } from '@/services/Services';

import { startAccount } from './startAccount';

type AccountProviderProps = { session: Session; children: ReactNode };

export function AccountProvider({ session, children }: AccountProviderProps): ReactNode {
  const services = useServices();
  const [account, setAccount] = useState<Account | null>(null);
  const [error, setError] = useState<unknown>(null);

  useEffect(() => {
    openAccount(session, services).then(setAccount, setError);
  }, [session, services]);

  useEffect(() => {
    if (account) return startAccount(account);
  }, [account]);

  if (error) throw error;
  if (!account) return null;
  return (
    <AccountContext value={account}>
      <QueryClientProvider client={account.queryClient}>
        <BottomSheetModalProvider>{children}</BottomSheetModalProvider>
      </QueryClientProvider>
    </AccountContext>
  );
}
