import { createStore } from 'zustand';

import type { LocalNotification } from '@/services/Notifier';

/** The in-app banner. It stands in for a system notification while the app is on screen. */
export const bannerStore = createStore<{ notification: LocalNotification | null }>(() => ({
  notification: null,
}));

export function showBanner(notification: LocalNotification): void {
  bannerStore.setState({ notification });
}

export function updateBanner(notification: LocalNotification): void {
  if (isBannerShowing(notification.id)) showBanner(notification);
}

export function hideBanner(notificationId: string): void {
  if (isBannerShowing(notificationId)) bannerStore.setState({ notification: null });
}

function isBannerShowing(notificationId: string): boolean {
  return bannerStore.getState().notification?.id === notificationId;
}
