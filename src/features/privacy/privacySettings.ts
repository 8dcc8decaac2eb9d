import { QueryObserver, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { noop } from 'es-toolkit/function';
import { useStore } from 'zustand';

import { type Account, defineAccountResource, useAccount } from '@/account/Account';
import { rollBackWrite } from '@/account/rollBackWrite';
import { WriteQueue } from '@/account/WriteQueue';
import type { PrivacyLevel, PrivacySettings } from '@/api/generated';
import { defineQuery, type QueryDefinition } from '@/lib/defineQuery';
import { updateQuery } from '@/lib/queryUpdates';
import { combineSubscriptions, type Unsubscribe } from '@/lib/subscriptions';

type PrivacyChange = { setting: keyof PrivacySettings; level: PrivacyLevel };

function getPrivacySettingsQuery({ api }: Account): QueryDefinition<PrivacySettings> {
  return defineQuery({
    queryKey: ['privacySettings'],
    queryFn: async () => (await api.getPrivacySettings()).data,
    staleTime: Infinity,
  });
}

/** Changes of privacy settings that the server has not confirmed. */
export const getPrivacyChangeQueue = defineAccountResource(
  (account) =>
    new WriteQueue<PrivacyChange>(account, {
      name: 'privacyChanges',
      version: 1,
      // Each response holds all settings, so concurrent responses could overwrite each other.
      getOrderingKey: () => 'all',
      send: async ({ setting, level }) => {
        const { data } = await account.api.updatePrivacySettings({ body: { [setting]: level } });
        cachePrivacySettings(account, data);
      },
      onFailure: rollBackWrite,
    }),
);

/** The settings as they will be once the server has applied the pending changes. */
export function usePrivacySettingsQuery(): UseQueryResult<PrivacySettings> {
  const account = useAccount();
  const { writes } = useStore(getPrivacyChangeQueue(account).store);
  const pendingLevels = Object.fromEntries(
    writes.map(({ payload }) => [payload.setting, payload.level]),
  );
  return useQuery({
    ...getPrivacySettingsQuery(account),
    select: (settings) => ({ ...settings, ...pendingLevels }),
  });
}

/** Keeps the settings cached, so that they can be changed offline before they were ever opened. */
export function startPrivacySettingsUpdates(account: Account): Unsubscribe {
  return combineSubscriptions(
    new QueryObserver(account.queryClient, getPrivacySettingsQuery(account)).subscribe(noop),
    account.connection.subscribe('privacy.update', ({ settings }) =>
      cachePrivacySettings(account, settings),
    ),
  );
}

function cachePrivacySettings(account: Account, settings: PrivacySettings): void {
  updateQuery(account.queryClient, getPrivacySettingsQuery(account).queryKey, () => settings);
}
