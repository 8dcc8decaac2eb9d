import { noop } from 'es-toolkit/function';
import { sumBy } from 'es-toolkit/math';

import { type Account, defineAccountResource } from '@/account/Account';
import { createAccountStore } from '@/account/createAccountStore';
import type { Services } from '@/services/Services';

import { openAllAccounts } from './openAllAccounts';

/** The last known count, which stands while the account's server is unreachable. */
const getBadgeStore = defineAccountResource((account) =>
  createAccountStore(account, { count: 0 }, { name: 'appBadge', version: 1 }),
);

const latestRequests = new WeakMap<Account, Promise<unknown>>();

/** Sets the badge on the app icon to the total of all accounts. */
export async function refreshAppBadge(services: Services): Promise<void> {
  const accounts = await openAllAccounts(services);
  const applyTotal = (): Promise<void> =>
    services.notifier.setBadgeCount(
      sumBy(accounts, (item) => getBadgeStore(item).getState().count),
    );
  await applyTotal();
  // iOS suspends the app within seconds, so a slow server must not hold back the others.
  await Promise.all(accounts.map((account) => fetchBadgeCount(account).then(applyTotal, noop)));
}

async function fetchBadgeCount(account: Account): Promise<void> {
  const request = account.api.getAppBadge();
  latestRequests.set(account, request);
  const { data } = await request;
  // Responses can arrive out of order.
  if (latestRequests.get(account) === request) getBadgeStore(account).setState(data);
}
