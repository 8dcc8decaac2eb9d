import { defineConfig } from '@playwright/test';

import e2eConfig from './playwright.config';

/** `npm run screenshots`: captures every screen and state, and checks each with axe. */
export default defineConfig({
  ...e2eConfig,
  testMatch: '*.screens.ts',
  timeout: 240_000,
  workers: '100%',
  // Axe reports low contrast for text that it finds halfway through a fade.
  use: { ...e2eConfig.use, contextOptions: { reducedMotion: 'reduce' } },
  projects: [
    { name: 'dark', use: { colorScheme: 'dark' } },
    { name: 'small', use: { viewport: { width: 320, height: 640 } } },
    { name: 'light', use: { colorScheme: 'light' } },
  ],
});
