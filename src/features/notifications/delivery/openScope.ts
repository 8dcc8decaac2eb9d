import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';

import { type Account, defineAccountResource, useAccount } from '@/account/Account';

import { hideBanner } from './bannerStore';
import { getNotificationId } from './formatNotification';

const getOpenScopeIds = defineAccountResource(() => new Set<string>());

export function isScopeOpen(account: Account, scopeId: string): boolean {
  return getOpenScopeIds(account).has(scopeId);
}

/** Suppresses the scope's notifications while the calling screen is in front of the user. */
export function useSuppressScopeNotifications(scopeId: string): void {
  const account = useAccount();
  const isFocused = useIsFocused();
  useEffect(() => {
    if (!isFocused) return;
    getOpenScopeIds(account).add(scopeId);
    hideBanner(getNotificationId(account.id, scopeId));
    return () => void getOpenScopeIds(account).delete(scopeId);
  }, [account, isFocused, scopeId]);
}
