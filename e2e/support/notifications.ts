import type { Locator, Page } from '@playwright/test';

import { tapButton, tapTab } from './actions';

export function getTray(page: Page): Locator {
  return page.getByRole('region', { name: 'System notifications' });
}

export function getSystemNotifications(page: Page): Locator {
  return getTray(page).getByRole('link');
}

export function getBanner(page: Page, text: string): Locator {
  return page.locator('#root').getByRole('link', { name: text });
}

export function moveToBackground(page: Page): Promise<void> {
  return setVisibility(page, 'hidden');
}

/** A tap that opens the app also brings it to the foreground. */
export async function tapToOpenApp(target: Locator): Promise<void> {
  await target.tap();
  await setVisibility(target.page(), 'visible');
}

/** Restarts the app on a phone that has not granted the permission, and that answers `answer`. */
export async function resetPermission(page: Page, answer: 'grant' | 'refuse'): Promise<void> {
  await page.evaluate(
    (value) => localStorage.setItem('notificationPermissionAnswer', value),
    answer,
  );
  await page.reload();
}

export async function openNotificationSettings(page: Page): Promise<void> {
  await tapTab(page, 'You');
  await tapButton(page, /^Notifications/);
}

async function setVisibility(page: Page, state: DocumentVisibilityState): Promise<void> {
  await page.evaluate((value) => {
    Object.defineProperty(document, 'visibilityState', { value, configurable: true });
    document.dispatchEvent(new Event('visibilitychange'));
  }, state);
}

/** The app reads its queue as soon as its push connection is open. */
export async function waitForPushRegistration(page: Page): Promise<void> {
  await page.waitForFunction(() =>
    performance
      .getEntriesByType('resource')
      .some(({ name }) => name.endsWith('/push-device/queue')),
  );
}

/** Opens the sheet from the drawer of the open conversation or channel. */
export async function openMuteSheet(page: Page): Promise<void> {
  await tapButton(page, /^(Details|Members)$/);
  await tapButton(page, /^Muted?$/);
}
