import { expect, type Locator, type Page } from '@playwright/test';

import { tapButton, tapTab } from './actions';

export function getProfileSheet(page: Page): Locator {
  return page.getByRole('dialog', { name: /'s profile$/ });
}

export async function openFriendProfile(page: Page, name: string): Promise<void> {
  await tapTab(page, 'Friends');
  await tapButton(page, new RegExp(`${name}.* @`));
}

/** Taps the backdrop above the sheet. */
export async function closeProfileSheet(page: Page): Promise<void> {
  await page.getByRole('button', { name: 'Close', exact: true }).tap({ position: { x: 5, y: 2 } });
  await expect(getProfileSheet(page)).toBeHidden();
}

export async function tapProfileButton(page: Page, name: string | RegExp): Promise<void> {
  // The sheet moves while it opens, and again when its content replaces the skeleton.
  await expect(getProfileSheet(page)).toBeInViewport({ ratio: 0.8 });
  await expect(getProfileSheet(page).getByRole('progressbar')).toBeHidden();
  await tapButton(getProfileSheet(page), name);
}

/** Blocks the user whose profile is open. */
export async function blockFromProfile(page: Page): Promise<void> {
  await tapProfileButton(page, 'Block');
  await tapButton(page.getByRole('dialog', { name: /^Block / }), 'Block');
  await expect(getProfileSheet(page)).toContainText('You blocked');
}

export async function openPrivacySettings(page: Page): Promise<void> {
  await tapTab(page, 'You');
  await tapButton(page, 'Privacy');
}

export function getDmPrivacyOption(page: Page, name: string): Locator {
  return page
    .getByRole('radiogroup', { name: 'Who can message me' })
    .getByRole('radio', { name, exact: true });
}
