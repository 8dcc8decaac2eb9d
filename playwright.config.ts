import { defineConfig } from '@playwright/test';

import {
  findChromium,
  getDatabaseUrl,
  PREVIEW_PORT,
  PREVIEW_URL,
  SERVER_PORT,
  SERVER_URL,
} from './e2e/support/environment';

const DEV_COMMAND = '.venv/bin/python -m dev';

export default defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  workers: 2,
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
    launchOptions: { executablePath: findChromium() },
  },
  webServer: [
    {
      command: `${DEV_COMMAND} prepare-database --reset && ${DEV_COMMAND} run-server --port ${SERVER_PORT}`,
      cwd: 'server',
      url: `${SERVER_URL}/.well-known`,
      env: {
        DATABASE_URL: getDatabaseUrl(`veranda_e2e_${SERVER_PORT}`),
        PUBLIC_URL: SERVER_URL,
        // Every test user signs up from the same address.
        RATE_LIMIT_MULTIPLIER: '100',
      },
    },
    {
      command: `sirv dev/dist --single --quiet --host 127.0.0.1 --port ${PREVIEW_PORT}`,
      url: PREVIEW_URL,
    },
  ],
});
