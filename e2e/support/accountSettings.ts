import type { Page } from '@playwright/test';

import { fillField, tapButton, tapDialogButton, tapTab } from './actions';

export const DELETE_ACCOUNT_LABEL = 'Delete my account and data';

export async function openAccountSetting(page: Page, name: string | RegExp): Promise<void> {
  await tapTab(page, 'You');
  await tapButton(page, 'Account');
  await tapButton(page, name);
}

export async function submitDeletion(page: Page, password?: string): Promise<void> {
  if (password) await fillField(page, 'Current password', password);
  await tapButton(page, DELETE_ACCOUNT_LABEL);
  await tapDialogButton(page, 'Delete account');
}
