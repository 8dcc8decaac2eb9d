import { QueryObserver, queryOptions, useQuery } from '@tanstack/react-query';
import { keyBy } from 'es-toolkit/array';
import { noop } from 'es-toolkit/function';
import { useSyncExternalStore } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { type Account, defineAccountResource, useAccount } from '@/account/Account';
import { rollBackWrite } from '@/account/rollBackWrite';
import { WriteQueue } from '@/account/WriteQueue';
import type { NotificationSetting } from '@/api/generated';
import { skipSubscription, subscribeToClock } from '@/hooks/useDeadline';
import { updateQuery } from '@/lib/queryUpdates';
import { combineSubscriptions, type Unsubscribe } from '@/lib/subscriptions';

type SettingsByTargetId = Record<string, NotificationSetting>;

function getSettingsQuery({ api }: Account) {
  return queryOptions({
    queryKey: ['notificationSettings'],
    queryFn: async () => indexSettings((await api.listNotificationSettings()).data.items),
    staleTime: Infinity,
  });
}

export const getNotificationSettingQueue = defineAccountResource(
  (account) =>
    new WriteQueue<NotificationSetting>(account, {
      name: 'notificationSettings',
      version: 1,
      getOrderingKey: ({ targetId }) => targetId,
      send: async ({ targetId, ...body }) => {
        const { data } = await account.api.updateNotificationSetting({ path: { targetId }, body });
        receiveSetting(account, data);
      },
      onFailure: rollBackWrite,
    }),
);

export function startNotificationSettingUpdates(account: Account): Unsubscribe {
  return combineSubscriptions(
    new QueryObserver(account.queryClient, getSettingsQuery(account)).subscribe(noop),
    account.connection.subscribe('notification_setting.update', ({ setting }) =>
      receiveSetting(account, setting),
    ),
  );
}

/** `targetId` is the id of a conversation, channel or community. */
export function useNotificationSetting(targetId: string): NotificationSetting {
  return useSettings()[targetId] ?? { targetId, level: null, isMuted: false, mutedUntil: null };
}

/** The ids of the conversations, channels and communities whose mute is in force. */
export function useMutedIds(): string[] {
  const mutes = Object.values(useSettings()).filter(({ isMuted }) => isMuted);
  const selectIds = useShallow(listUnexpiredIds);
  return useSyncExternalStore(
    mutes.some(({ mutedUntil }) => mutedUntil) ? subscribeToClock : skipSubscription,
    () => selectIds(mutes),
  );
}

/** Includes the changes that the server has not yet confirmed. */
function useSettings(): SettingsByTargetId {
  const account = useAccount();
  // `startNotificationSettingUpdates` does the fetching.
  const { data } = useQuery({ ...getSettingsQuery(account), enabled: false });
  const { writes } = useStore(getNotificationSettingQueue(account).store);
  return { ...data, ...indexSettings(writes.map(({ payload }) => payload)) };
}

function listUnexpiredIds(mutes: NotificationSetting[]): string[] {
  return mutes
    .filter(({ mutedUntil }) => mutedUntil === null || Date.now() < Date.parse(mutedUntil))
    .map(({ targetId }) => targetId);
}

function indexSettings(settings: NotificationSetting[]): SettingsByTargetId {
  return keyBy(settings, ({ targetId }) => targetId);
}

function receiveSetting(account: Account, setting: NotificationSetting): void {
  updateQuery(account.queryClient, getSettingsQuery(account).queryKey, (settings) => ({
    ...settings,
    [setting.targetId]: setting,
  }));
}
