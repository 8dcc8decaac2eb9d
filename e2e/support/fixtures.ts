import {
  test as base,
  type BrowserContext,
  type BrowserContextOptions,
  expect,
  type Page,
  type Request,
} from '@playwright/test';

import { getHomeTitle, setHostedServiceUrl, signIn, tapButton } from './actions';
import { SERVER_URL } from './environment';
import { waitForPushRegistration } from './notifications';
import type { Credentials } from './users';

/** Socket.IO's packet that accepts a connection to the main namespace. */
const CONNECT_PACKET_PREFIX = '40{';

type Fixtures = {
  /** Starts a fresh install of the app on a new phone. */
  installApp: (options?: BrowserContextOptions) => Promise<Page>;
  /**
   * Starts the app on a new phone, signs `user` in, and waits until both sockets are connected and
   * the first requests, such as the sync, have returned.
   */
  openApp: (user: Credentials, options?: BrowserContextOptions) => Promise<Page>;
};

export const test = base.extend<Fixtures>({
  installApp: async ({ browser }, provide) => {
    const contexts: BrowserContext[] = [];
    const uncaughtErrors: Error[] = [];
    await provide(async (options) => {
      const context = await browser.newContext(options);
      contexts.push(context);
      await context.grantPermissions(['local-network-access', 'clipboard-read', 'clipboard-write']);
      await setHostedServiceUrl(context, SERVER_URL);
      const page = await context.newPage();
      page.on('pageerror', (error) => uncaughtErrors.push(error));
      await page.goto('/');
      return page;
    });
    await Promise.all(contexts.map(closeContext));
    expect(uncaughtErrors).toEqual([]);
  },

  openApp: async ({ installApp }, provide) => {
    await provide(async (user, options) => {
      const page = await installApp(options);
      const pendingRequests = trackPendingRequests(page);
      await tapButton(page, 'Connect');
      await Promise.all([waitForSocketConnection(page), signIn(page, user)]);
      await waitForPushRegistration(page);
      await expect(getHomeTitle(page)).toBeVisible();
      await expect.poll(() => pendingRequests.size, { intervals: [50] }).toBe(0);
      return page;
    });
  },
});

export { expect };

/** Returns a live set of the page's unanswered requests to the server. */
function trackPendingRequests(page: Page): Set<Request> {
  const requests = new Set<Request>();
  page.on('request', (request) => request.url().startsWith(SERVER_URL) && requests.add(request));
  page.on('response', (response) => requests.delete(response.request()));
  page.on('requestfailed', (request) => requests.delete(request));
  return requests;
}

function waitForSocketConnection(page: Page): Promise<void> {
  let isConnected = false;
  page.on('websocket', (socket) =>
    socket.on('framereceived', ({ payload }) => {
      isConnected ||= String(payload).startsWith(CONNECT_PACKET_PREFIX);
    }),
  );
  return expect.poll(() => isConnected, { intervals: [50] }).toBe(true);
}

async function closeContext(context: BrowserContext): Promise<void> {
  // Otherwise a route handler that is still fetching would throw, and fail the test.
  await Promise.all(context.pages().map((page) => page.unrouteAll({ behavior: 'ignoreErrors' })));
  await context.close();
}
