import type { Page } from '@playwright/test';

import { fillField, getButton, tapButton, tapDialogButton } from './support/actions';
import { createCommunity, getRailItem, openCommunitySettings } from './support/communities';
import { expect, test } from './support/fixtures';

async function renameCategory(page: Page, name: string, newName: string): Promise<void> {
  await openCommunitySettings(page);
  await tapButton(page, /^Channels/);
  await tapButton(page, `Rename ${name}`);
  await fillField(page, 'Name', newName);
  await tapDialogButton(page, 'Save');
}

test('a renamed category reaches members', async ({ openApp }) => {
  const { alice, bob } = await createCommunity();
  const [alicePage, bobPage] = await Promise.all([openApp(alice), openApp(bob)]);
  await getRailItem(bobPage).tap();
  await expect(getButton(bobPage, 'Text channels')).toBeVisible();

  await renameCategory(alicePage, 'Text channels', 'Novels');

  await expect(getButton(bobPage, 'Novels')).toBeVisible();
});

test('the name of another category is refused', async ({ openApp }) => {
  const page = await openApp((await createCommunity()).alice);

  await renameCategory(page, 'Text channels', 'voice CHANNELS');

  await expect(page.getByText('Another category already has that name.')).toBeVisible();
});
