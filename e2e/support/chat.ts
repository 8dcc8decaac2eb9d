import { expect, type Locator, type Page } from '@playwright/test';

import { longPress, tapButton } from './actions';

export function getComposer(page: Page): Locator {
  return page.getByRole('textbox', { name: /^Message / });
}

/** The chat's rows, newest first. */
export function getMessageRows(page: Page): Locator {
  return page.getByRole('log').getByRole('article');
}

/** The oldest row that contains `text`. */
export function getMessageRow(page: Page, text: string): Locator {
  return getMessageRows(page).filter({ hasText: text }).last();
}

/** Opens a conversation from the list on Home. */
export async function openConversation(page: Page, title: string | RegExp): Promise<void> {
  await page.getByRole('button', { name: title }).tap();
  await expect(page.getByRole('log')).toBeVisible();
}

export async function sendFromComposer(page: Page, text: string): Promise<void> {
  await getComposer(page).fill(text);
  await tapButton(page, 'Send');
}

export async function openMessageMenu(page: Page, text: string): Promise<void> {
  await longPress(getMessageRow(page, text).getByText(text), page.getByRole('menu'));
}

export async function selectMessageAction(page: Page, text: string, action: string): Promise<void> {
  await openMessageMenu(page, text);
  await page.getByRole('menuitem', { name: action, exact: true }).tap();
}
