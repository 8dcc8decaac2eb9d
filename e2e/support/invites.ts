import type { Page } from '@playwright/test';

import type { Invite } from '@/api/generated';

import { fillField, tapButton, tapTab } from './actions';
import type { TestCommunity } from './communities';
import { SERVER_URL } from './environment';

export async function createInvite(
  { alice, communityId }: TestCommunity,
  maxUses: number | null = null,
): Promise<Invite> {
  const { data } = await alice.api.createInvite({
    path: { communityId },
    body: { expiry: 'one_day', maxUses },
  });
  return data;
}

/** Submits `text` in the Join form of the rail's "+" sheet. */
export async function enterInvite(page: Page, text: string): Promise<void> {
  await tapButton(page, 'Add a community');
  await tapTab(page, 'Join');
  await fillField(page, 'Invite code or link', text);
  await tapButton(page, 'Continue');
}

/** Starts the app from the deep link that the server's invite page holds. */
export async function openInviteLink(page: Page, code: string, server = SERVER_URL): Promise<void> {
  await page.goto(`/invite?${new URLSearchParams({ server, code })}`);
}
