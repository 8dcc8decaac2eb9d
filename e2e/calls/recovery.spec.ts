import type { Page } from '@playwright/test';

import { setHostedServiceUrl, signIn, tapButton } from '../support/actions';
import {
  test as base,
  connectCall,
  expect,
  expectAudio,
  recordMediaObjects,
  requireRelay,
} from '../support/calls';
import { openConversation } from '../support/chat';
import { getDatabaseUrl, SERVER_PORT } from '../support/environment';
import { ManagedProcess } from '../support/ManagedProcess';
import { createPythonProcess, resetDatabase } from '../support/serverProcesses';
import { type Credentials, MAYA, SAM } from '../support/users';

const API_PORT = SERVER_PORT + 3;
const JANUS_PORT = SERVER_PORT + 4;
const API_URL = `http://127.0.0.1:${API_PORT}`;

const environment = {
  DATABASE_URL: getDatabaseUrl(`veranda_e2e_${API_PORT}`),
  PUBLIC_URL: API_URL,
  JANUS_URL: `http://127.0.0.1:${JANUS_PORT}/janus`,
  JANUS_API_PORT: String(JANUS_PORT),
  JANUS_API_SECRET: 'recovery-tests',
};

// These tests kill their server and relay, so they do not use the shared ones.
const server = createPythonProcess(
  ['dev', 'run-server', `--port=${API_PORT}`],
  API_URL,
  environment,
);
const relay = new ManagedProcess({
  command: 'deploy/janus/start-janus.sh',
  args: [`--ice-enforce-list=${process.env.E2E_MEDIA_INTERFACE}`],
  environment,
  url: `${environment.JANUS_URL}/info`,
});

const test = base.extend<{ call: { callerPage: Page; calleePage: Page } }>({
  /** A connected call between two seeded users. */
  call: async ({ installApp }, provide) => {
    async function openDm(user: Credentials): Promise<Page> {
      const page = await installApp();
      await setHostedServiceUrl(page, API_URL);
      await page.addInitScript(recordMediaObjects);
      await page.reload();
      await tapButton(page, 'Connect');
      await signIn(page, user);
      await openConversation(page, 'Found the perfect campsite');
      return page;
    }

    const [callerPage, calleePage] = await Promise.all([openDm(SAM), openDm(MAYA)]);
    await connectCall({ alicePage: callerPage, bobPage: calleePage });
    await provide({ callerPage, calleePage });
  },
});

function readIceUsernames(page: Page): Promise<(string | undefined)[]> {
  return page.evaluate(() =>
    recordedPeerConnections.map(
      (item) => item.currentRemoteDescription?.sdp.match(/a=ice-ufrag:(\S+)/)?.[1],
    ),
  );
}

test.describe.configure({ mode: 'default', timeout: 180_000 });

test.beforeEach(async () => {
  requireRelay();
  resetDatabase(environment);
  await Promise.all([server.start(), relay.start()]);
});

test.afterEach(() => Promise.all([server.kill(), relay.kill()]));

test('a call continues through a server restart, and restarts ICE', async ({
  call: { callerPage },
}) => {
  const previousUsernames = await readIceUsernames(callerPage);

  await server.kill();
  await expect(callerPage.getByText('Reconnecting…').filter({ visible: true })).toBeVisible();
  await server.start();

  await expect(callerPage.getByText(/^Connected ·/)).toBeVisible();
  await expect
    .poll(async () =>
      (await readIceUsernames(callerPage)).map((name) => previousUsernames.includes(name)),
    )
    .toEqual([false, false]);
  await expectAudio(callerPage);
});

test('a dead relay ends the call with a message for both users, who can try again', async ({
  call: { callerPage, calleePage },
}) => {
  await relay.kill();

  await expect(callerPage.getByText('call service stopped responding')).toBeVisible();
  await expect(calleePage.getByText('call service stopped responding')).toBeVisible();
  await relay.start();
  await tapButton(callerPage, 'Try again');
  await expect(callerPage.getByText('Ringing…').filter({ visible: true })).toBeVisible();
});
