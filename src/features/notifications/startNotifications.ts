import { focusManager } from '@tanstack/react-query';
import { limitAsync } from 'es-toolkit/promise';

import { sessionStore } from '@/account/sessionStore';
import { combineSubscriptions, type Unsubscribe } from '@/lib/subscriptions';
import { waitUntil } from '@/lib/waitUntil';
import type { Services } from '@/services/Services';

import { handleNotificationAction } from './actions/handleNotificationAction';
import { refreshAppBadge } from './delivery/appBadge';
import { openAllAccounts } from './delivery/openAllAccounts';
import { PushDelivery } from './delivery/PushDelivery';
import { notificationPreferenceStore } from './notificationPreferences';
import { refreshSystemStatus, systemStatusStore } from './systemStatus';

const HYDRATION_TIMEOUT_MS = 10_000;

/**
 * Delivers the notifications of every signed-in account. It runs outside React, because the
 * system also starts the app without a screen, for a background refresh or a notification action.
 */
export function startNotifications(services: Services): Unsubscribe {
  const delivery = new PushDelivery(services);
  const initialization = loadDeviceState(services);

  // One at a time, so that an older list of accounts never replaces a newer one.
  const updateDelivery = limitAsync(async () => {
    await initialization;
    delivery.update(await openAllAccounts(services));
  }, 1);

  async function updateBadge(): Promise<void> {
    await initialization;
    await refreshAppBadge(services);
  }

  services.notifier.setActionHandler(async (action) => {
    await initialization;
    await handleNotificationAction(action, services);
    await updateBadge();
  });
  services.backgroundExecution.setRefreshTask(async () => {
    await refreshSystemStatus(services);
    await updateDelivery();
    await Promise.all([delivery.collectQueues(), updateBadge()]);
  });

  void updateDelivery();
  return combineSubscriptions(
    sessionStore.subscribe(updateDelivery),
    notificationPreferenceStore.subscribe(updateDelivery),
    systemStatusStore.subscribe(updateDelivery),
    focusManager.subscribe(updateDelivery),
    focusManager.subscribe((isFocused) =>
      isFocused ? refreshSystemStatus(services) : updateBadge(),
    ),
    () => delivery.update([]),
  );
}

async function loadDeviceState(services: Services): Promise<void> {
  for (const { persist } of [sessionStore, notificationPreferenceStore]) {
    await waitUntil(persist.onFinishHydration, persist.hasHydrated, HYDRATION_TIMEOUT_MS);
  }
  await refreshSystemStatus(services);
}
