import type { Page } from '@playwright/test';
import { noop } from 'es-toolkit/function';

import { getButton, tapButton } from './support/actions';
import { getMessageRow, openConversation } from './support/chat';
import { SERVER_URL } from './support/environment';
import { expect, test } from './support/fixtures';
import { createDm, sendMessages } from './support/users';

const SKELETON_SELECTOR = '[role=progressbar][aria-label=Loading]';

async function waitUntilStored(page: Page, queryKey: string[]): Promise<void> {
  await page.waitForFunction(
    (suffix) => Object.keys(localStorage).some((key) => key.endsWith(suffix)),
    JSON.stringify(queryKey),
  );
}

/** Restarts the app on Home, with a server that accepts each request and never answers. */
async function restartWithoutResponses(page: Page): Promise<void> {
  await page.route(`${SERVER_URL}/**`, noop);
  await page.routeWebSocket(/socket\.io/, noop);
  await page.goto('/');
}

/** Returns a function that says whether a skeleton has been shown since, however briefly. */
async function observeSkeletons(page: Page): Promise<() => Promise<boolean>> {
  const handle = await page.evaluateHandle((selector) => {
    const state = { wasShown: false };
    const observer = new MutationObserver(() => {
      state.wasShown ||= document.querySelector(selector) !== null;
    });
    observer.observe(document, { childList: true, subtree: true });
    return state;
  }, SKELETON_SELECTOR);
  return () => handle.evaluate(({ wasShown }) => wasShown);
}

test('Home appears from the cache before any request returns', async ({ openApp }) => {
  const { alice, bob, dmId } = await createDm();
  await sendMessages(bob, dmId, ['Hello']);
  await alice.api.createCommunity({ body: { name: 'Hikers' } });
  const page = await openApp(alice);
  await waitUntilStored(page, ['conversations']);
  await waitUntilStored(page, ['communityList']);

  await restartWithoutResponses(page);

  await expect(getButton(page, /Bob/)).toContainText('Hello');
  await expect(getButton(page, 'Hikers')).toBeVisible();
});

test('a cached chat opens with no skeleton', async ({ openApp }) => {
  const { alice, bob, dmId } = await createDm();
  await sendMessages(bob, dmId, ['Hello']);
  const page = await openApp(alice);
  await openConversation(page, 'Bob');
  await waitUntilStored(page, ['scopes', dmId, 'messages', 'latest']);
  await restartWithoutResponses(page);
  const wasSkeletonShown = await observeSkeletons(page);

  await openConversation(page, 'Bob');

  await expect(getMessageRow(page, 'Hello')).toBeVisible();
  expect(await wasSkeletonShown()).toBe(false);
});

test('a chat that is not cached opens with a skeleton', async ({ openApp }) => {
  const { alice, bob, dmId } = await createDm();
  await sendMessages(bob, dmId, ['Hello']);
  const page = await openApp(alice);
  await waitUntilStored(page, ['conversations']);
  await restartWithoutResponses(page);
  const wasSkeletonShown = await observeSkeletons(page);

  await tapButton(page, /Bob/);

  await expect.poll(wasSkeletonShown).toBe(true);
});
