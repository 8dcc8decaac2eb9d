import { createStore, useStore } from 'zustand';

import type { Services } from '@/services/Services';

import { notificationPreferenceStore } from './notificationPreferences';

export type NotificationPermission = 'granted' | 'undetermined' | 'denied';

/** The phone's own settings for the app. They can change whenever the app is not on screen. */
export const systemStatusStore = createStore(() => ({
  hasPermission: false,
  isBatteryRestricted: true,
}));

export async function refreshSystemStatus(services: Services): Promise<void> {
  const [hasPermission, isBatteryRestricted] = await Promise.all([
    services.notifier.hasPermission(),
    services.backgroundExecution.isBatteryRestricted(),
  ]);
  systemStatusStore.setState({ hasPermission, isBatteryRestricted });
}

export async function requestNotificationPermission(services: Services): Promise<void> {
  await services.notifier.requestPermission();
  await refreshSystemStatus(services);
  notificationPreferenceStore.setState({ hasRequestedPermission: true });
}

export function useNotificationPermission(): NotificationPermission {
  const { hasPermission } = useStore(systemStatusStore);
  const { hasRequestedPermission } = useStore(notificationPreferenceStore);
  if (hasPermission) return 'granted';
  return hasRequestedPermission ? 'denied' : 'undetermined';
}
