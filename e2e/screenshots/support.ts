import { AxeBuilder } from '@axe-core/playwright';
import type { Page, Route } from '@playwright/test';
import { noop } from 'es-toolkit/function';

import { getButton, getHomeTitle, signIn, tapButton } from '../support/actions';
import { test as base, expect } from '../support/fixtures';
import { type Credentials, SAM } from '../support/users';

const LONG_NAME_SUFFIX = ' Wolfeschlegelsteinhausen-Bergerdorff';
const MAX_NAME_LENGTH = 32;

type Fixtures = {
  /** A fresh install on a phone with a status bar and a home indicator. */
  phone: Page;
  /** Signs `user` in on `phone`. The default is Sam, who has the seed data. */
  signInAs: (user?: Credentials) => Promise<Page>;
};

export const test = base.extend<Fixtures>({
  phone: async ({ installApp }, provide, { project }) => {
    const page = await installApp();
    const isSmall = project.name === 'small';
    await emulateSafeArea(page, isSmall ? { top: 20, bottom: 0 } : { top: 47, bottom: 28 });
    if (isSmall) await lengthenNames(page);
    // Unanswered read marks leave the seed data unread for the next test. The route is on the
    // context because `page.unrouteAll` releases the requests that a page route holds.
    await page.context().route('**/read-state', noop);
    await provide(page);
    await page.unrouteAll({ behavior: 'ignoreErrors' });
  },

  signInAs: async ({ phone }, provide) => {
    await provide(async (user = SAM) => {
      await tapButton(phone, 'Connect');
      await signIn(phone, user);
      await expect(getHomeTitle(phone)).toBeVisible();
      return phone;
    });
  },
});

export { expect };

/** Saves the screen once it has stopped changing, and checks its accessibility. */
export async function captureScreen(page: Page, name: string): Promise<void> {
  let previousImage: Buffer | undefined;
  await expect(async () => {
    const image = await saveScreenshot(page, name);
    const isStable = previousImage?.equals(image);
    previousImage = image;
    expect(isStable).toBe(true);
  }).toPass({ intervals: [300], timeout: 45_000 });
  await checkAccessibility(page, name);
}

export async function captureWithText(page: Page, text: string, name: string): Promise<void> {
  await expect(page.getByText(text).filter({ visible: true }).first()).toBeVisible();
  await captureScreen(page, name);
}

/** Captures the confirmation dialog, then cancels it. */
export async function captureDialog(page: Page, name: string): Promise<void> {
  const cancelButton = getButton(page.getByRole('dialog'), 'Cancel');
  await expect(cancelButton).toBeVisible();
  await captureScreen(page, name);
  await cancelButton.tap();
  await expect(cancelButton).toBeHidden();
}

/** Captures the only open sheet, then closes it. */
export async function captureSheet(page: Page, name: string): Promise<void> {
  await expect(page.getByRole('dialog')).toBeInViewport();
  await captureScreen(page, name);
  await closeSheet(page);
}

export async function closeSheet(page: Page): Promise<void> {
  // An open drawer's backdrop has the same label.
  const backdrop = getButton(page, 'Close').last();
  await backdrop.tap({ position: { x: 5, y: 2 } });
  await expect(page.getByRole('dialog')).toBeHidden();
}

/** For a screen that never stops changing, such as a video call. */
export async function captureMovingScreen(page: Page, name: string): Promise<void> {
  await saveScreenshot(page, name);
  await checkAccessibility(page, name);
}

function saveScreenshot(page: Page, name: string): Promise<Buffer> {
  const path = `screenshots/${test.info().project.name}/${name}.png`;
  return page.screenshot({ path, animations: 'disabled' });
}

async function checkAccessibility(page: Page, name: string): Promise<void> {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    // The browser's version of the long-press menu hides the app behind it with this attribute.
    .exclude('[data-aria-hidden]')
    // Galeria's browser viewer takes no alt text. Phones run its native viewer instead.
    .exclude('[galeria-popup] img')
    // These rules are about a browser's tab title and keyboard scrolling, which phones lack.
    .disableRules(['document-title', 'scrollable-region-focusable'])
    .analyze();
  const problems = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(({ id, nodes }) => `${id}: ${nodes[0]?.failureSummary} ${nodes[0]?.html.slice(0, 160)}`);
  expect.soft(problems, `accessibility of ${name}`).toEqual([]);
}

/** Captures the loading and error states of what `open` shows, whose data is at `apiUrl`. */
export async function captureQueryStates(
  page: Page,
  name: string,
  apiUrl: RegExp,
  open: () => Promise<unknown>,
): Promise<void> {
  const pendingRoutes: Route[] = [];
  await page.route(apiUrl, (route) => pendingRoutes.push(route));
  await open();
  await expect(page.getByRole('progressbar').first()).toBeVisible();
  await captureScreen(page, `${name}-loading`);

  await page.route(apiUrl, (route) => route.abort());
  await Promise.all(pendingRoutes.map((route) => route.abort()));
  await captureWithText(page, 'Retry', `${name}-error`);
  await page.unroute(apiUrl);
}

/** Restarts the app at `path`. This and every later start of `page` has an empty cache. */
export async function restartWithoutCache(page: Page, path = page.url()): Promise<void> {
  await page.addInitScript(() => {
    for (const key of Object.keys(localStorage)) {
      if (key.includes('/cache/')) localStorage.removeItem(key);
    }
  });
  await page.goto(path);
}

async function emulateSafeArea(page: Page, insets: { top: number; bottom: number }): Promise<void> {
  const session = await page.context().newCDPSession(page);
  const applyInsets = (): Promise<unknown> =>
    session.send('Emulation.setSafeAreaInsetsOverride', { insets });
  await applyInsets();
  // Chromium may reset the insets during a navigation. The call rejects if the page has closed.
  page.on('load', () => void applyInsets().catch(noop));
}

async function lengthenNames(page: Page): Promise<void> {
  // A read mark that matched this route would be sent when the route is removed.
  await page.route(/\/api\/v1\/(?!.*read-state)/, async (route) => {
    // `route.fetch` ignores the offline mode. `evaluate` rejects during a navigation.
    const isOnline = await page.evaluate(() => navigator.onLine).catch(() => true);
    if (!isOnline || route.request().method() !== 'GET') return route.fallback();
    const response = await route.fetch();
    if (!response.headers()['content-type']?.includes('json')) return route.fulfill({ response });
    const json = JSON.parse(await response.text(), (key, value) =>
      key === 'displayName' ? (value + LONG_NAME_SUFFIX).slice(0, MAX_NAME_LENGTH) : value,
    );
    return route.fulfill({ response, json });
  });
}
