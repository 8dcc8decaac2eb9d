import { QueryClientProvider } from '@tanstack/react-query';
import { renderAsync } from '@testing-library/react-native';
import type { ReactNode } from 'react';

import { type Account, AccountContext } from '@/account/Account';
import { ServicesContext } from '@/services/Services';

export function renderWithAccount(account: Account, element: ReactNode) {
  return renderAsync(
    <ServicesContext value={account.services}>
      <AccountContext value={account}>
        <QueryClientProvider client={account.queryClient}>{element}</QueryClientProvider>
      </AccountContext>
    </ServicesContext>,
  );
}
