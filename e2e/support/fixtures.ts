import {
  test as base,
  type BrowserContext,
  type BrowserContextOptions,
  expect,
  type Page,
} from '@playwright/test';

import { getHomeTitle, signIn, tapButton } from './actions';
import { SERVER_URL } from './environment';
import type { UserDetails } from './users';

type Fixtures = {
  /** Starts a fresh install of the app on a new phone. */
  installApp: (options?: BrowserContextOptions) => Promise<Page>;
  /** Starts the app on a new phone and signs `user` in. */
  openApp: (
    user: Pick<UserDetails, 'email' | 'password'>,
    options?: BrowserContextOptions,
  ) => Promise<Page>;
};

export const test = base.extend<Fixtures>({
  installApp: async ({ browser }, provide) => {
    const contexts: BrowserContext[] = [];
    const uncaughtErrors: Error[] = [];
    await provide(async (options) => {
      const context = await browser.newContext(options);
      contexts.push(context);
      await context.grantPermissions(['local-network-access', 'clipboard-read', 'clipboard-write']);
      await context.addInitScript((url) => (globalThis.hostedServiceUrlOverride = url), SERVER_URL);
      const page = await context.newPage();
      page.on('pageerror', (error) => uncaughtErrors.push(error));
      await page.goto('/');
      return page;
    });
    await Promise.all(contexts.map((context) => context.close()));
    expect(uncaughtErrors).toEqual([]);
  },

  openApp: async ({ installApp }, provide) => {
    await provide(async (user, options) => {
      const page = await installApp(options);
      await tapButton(page, 'Connect');
      await signIn(page, user);
      await expect(getHomeTitle(page)).toBeVisible();
      return page;
    });
  },
});

export { expect };
