import { type BrowserContext, expect, type Locator, type Page } from '@playwright/test';

import { PREVIEW_URL } from './environment';
import type { Credentials, UserDetails } from './users';

export function getButton(parent: Page | Locator, name: string | RegExp): Locator {
  return parent.getByRole('button', { name, exact: true });
}

export async function tapButton(parent: Page | Locator, name: string | RegExp): Promise<void> {
  await getButton(parent, name).tap();
}

export async function tapTab(page: Page, name: string): Promise<void> {
  await page.getByRole('tab', { name }).tap();
}

export async function fillField(page: Page, label: string, value: string): Promise<void> {
  await page.getByRole('textbox', { name: label, exact: true }).fill(value);
}

/** Taps a button of the confirmation dialog or of the topmost sheet. */
export async function tapDialogButton(page: Page, name: string | RegExp): Promise<void> {
  await getButton(page.getByRole('dialog'), name).last().tap();
}

export async function signIn(page: Page, { email, password }: Credentials): Promise<void> {
  await fillField(page, 'Email', email);
  await fillField(page, 'Password', password);
  await tapButton(page, 'Sign in');
}

export async function signUp(page: Page, details: UserDetails): Promise<void> {
  await tapButton(page, 'Create an account');
  await submitSignUpForm(page, details);
}

export async function submitSignUpForm(page: Page, details: UserDetails): Promise<void> {
  await fillField(page, 'Display name', details.displayName);
  await fillField(page, 'Username', details.username);
  await fillField(page, 'Email', details.email);
  await fillField(page, 'Password', details.password);
  await tapButton(page, 'Sign up');
}

/** Takes effect when the app next starts. */
export async function setHostedServiceUrl(
  target: BrowserContext | Page,
  serverUrl: string,
): Promise<void> {
  await target.addInitScript((url) => (globalThis.hostedServiceUrlOverride = url), serverUrl);
}

export async function connectToCustomServer(page: Page, address: string): Promise<void> {
  await page.getByRole('radio', { name: 'Custom server URL' }).tap();
  await fillField(page, 'Server address', address);
  await tapButton(page, 'Connect');
}

export function getHomeTitle(page: Page): Locator {
  return page.getByRole('heading', { name: 'Direct messages' });
}

/** Returns every key and value that the app has stored, as one string. */
export function readStorage(page: Page): Promise<string> {
  return page.evaluate(() => JSON.stringify(localStorage));
}

/** Holds a finger on `target` until `expectedResult` is visible. */
export async function longPress(target: Locator, expectedResult: Locator): Promise<void> {
  const session = await target.page().context().newCDPSession(target.page());
  const touchPoints = [await getCenter(target)];
  await session.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints });
  await expect(expectedResult).toBeVisible();
  await session.send('Input.dispatchTouchEvent', { type: 'touchCancel', touchPoints: [] });
}

export async function swipeHorizontally(target: Locator, distance: number): Promise<void> {
  const stepCount = 10;
  const session = await target.page().context().newCDPSession(target.page());
  const { x, y } = await getCenter(target);
  await session.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: [{ x, y }] });
  for (let step = 1; step <= stepCount; step += 1) {
    const touchPoints = [{ x: x + (distance * step) / stepCount, y }];
    await session.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

/** Moves two fingers apart from the center of `target`. */
export async function pinchOut(target: Locator): Promise<void> {
  const session = await target.page().context().newCDPSession(target.page());
  const { x, y } = await getCenter(target);
  const getTouchPoints = (offset: number) => [
    { id: 0, x: x - offset, y },
    { id: 1, x: x + offset, y },
  ];
  await session.send('Input.dispatchTouchEvent', {
    type: 'touchStart',
    touchPoints: getTouchPoints(20),
  });
  for (let offset = 30; offset <= 150; offset += 10) {
    const touchPoints = getTouchPoints(offset);
    await session.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

/** Cuts the network. The app's own files stay available, as they are on a phone. */
export async function goOffline(page: Page): Promise<void> {
  await page.route(`${PREVIEW_URL}/**`, async (route) =>
    route.fulfill({ response: await route.fetch() }),
  );
  await page.context().setOffline(true);
  await expect(page.getByRole('status').filter({ hasText: 'Reconnecting…' })).toBeVisible();
}

export async function goOnline(page: Page): Promise<void> {
  await page.context().setOffline(false);
}

async function getCenter(target: Locator): Promise<{ x: number; y: number }> {
  // A trial waits until the target is stable and uncovered.
  await target.hover({ trial: true });
  const box = await target.boundingBox();
  // The element was replaced while it was being measured, as an image is when it loads.
  if (box === null) return getCenter(target);
  return { x: box.x + box.width / 2, y: box.y + box.height / 2 };
}
