import type { Locator, Page } from '@playwright/test';

import { tapButton } from './actions';

/** Opens search from Home or from an open drawer, and types `text`. */
export async function startSearch(page: Page, text: string): Promise<void> {
  await tapButton(page, 'Search');
  await page.getByRole('searchbox').fill(text);
}

/** The search results, pins or activity items that contain `text`. */
export function getResultRows(page: Page, text: string): Locator {
  return page.getByRole('button').filter({ hasText: text });
}
