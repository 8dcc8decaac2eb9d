import { defineConfig } from '@playwright/test';

import { CHROMIUM_ARGUMENTS } from './e2e/support/chromiumArguments';
import {
  canRunRelay,
  findChromium,
  getDatabaseUrl,
  PREVIEW_PORT,
  PREVIEW_URL,
  RELAY_PORT,
  SERVER_PORT,
  SERVER_URL,
} from './e2e/support/environment';

const DEV_COMMAND = '.venv/bin/python -m dev';
const RELAY_ENVIRONMENT = {
  JANUS_URL: `http://127.0.0.1:${RELAY_PORT}/janus`,
  JANUS_API_PORT: String(RELAY_PORT),
  JANUS_API_SECRET: 'end-to-end-tests',
};
const RELAY_SERVER = {
  command: 'deploy/janus/start-janus.sh --ice-enforce-list=$E2E_MEDIA_INTERFACE',
  url: `${RELAY_ENVIRONMENT.JANUS_URL}/info`,
  env: RELAY_ENVIRONMENT,
};

export default defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  workers: '75%',
  forbidOnly: Boolean(process.env.CI),
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    baseURL: PREVIEW_URL,
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    isMobile: true,
    colorScheme: 'dark',
    locale: 'en-US',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: findChromium(),
      args: CHROMIUM_ARGUMENTS,
    },
  },
  webServer: [
    {
      command: `${DEV_COMMAND} prepare-database --reset && ${DEV_COMMAND} run-server --port ${SERVER_PORT}`,
      cwd: 'server',
      url: `${SERVER_URL}/.well-known`,
      timeout: 180_000,
      env: {
        DATABASE_URL: getDatabaseUrl(`veranda_e2e_${SERVER_PORT}`),
        PUBLIC_URL: SERVER_URL,
        // Every test user signs up from the same address.
        RATE_LIMIT_MULTIPLIER: '100',
        ...(canRunRelay() && RELAY_ENVIRONMENT),
      },
    },
    {
      command: `sirv dev/dist --single --quiet --host 127.0.0.1 --port ${PREVIEW_PORT}`,
      url: PREVIEW_URL,
    },
    ...(canRunRelay() ? [RELAY_SERVER] : []),
  ],
});
