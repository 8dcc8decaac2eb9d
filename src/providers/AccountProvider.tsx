import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { QueryClientProvider } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { AccountContext } from '@/account/Account';
import type { Session } from '@/account/sessionStore';

import { HideSplashScreen } from './HideSplashScreen';
import { startAccount } from './startAccount';
import { useOpenAccount } from './useOpenAccount';

type AccountProviderProps = { session: Session; children: ReactNode };

export function AccountProvider({ session, children }: AccountProviderProps): ReactNode {
  const account = useOpenAccount(session, startAccount);
  if (!account) return null;
  return (
    <AccountContext value={account}>
      <QueryClientProvider client={account.queryClient}>
        <BottomSheetModalProvider>{children}</BottomSheetModalProvider>
      </QueryClientProvider>
      <HideSplashScreen />
    </AccountContext>
  );
}
