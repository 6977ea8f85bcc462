import { defineConfig } from '@playwright/test';

import { APP_URL, TEST_PORTS } from './test/emulators/testPorts';
import { getChromiumLaunchOptions } from './test/support/chromium';

export default defineConfig({
  outputDir: `build/playwright-${TEST_PORTS.app}`,
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: 3,
  // The Firestore emulator's locks occasionally time out under parallel tests.
  retries: process.env.CI ? 1 : 0,
  timeout: 120_000,
  expect: { timeout: 25_000 },
  reporter: 'list',
  use: {
    baseURL: APP_URL,
    viewport: { width: 390, height: 844 },
    actionTimeout: 25_000,
    screenshot: 'only-on-failure',
    launchOptions: getChromiumLaunchOptions(),
  },
  projects: [
    { name: 'browser', testDir: 'test/browser' },
    { name: 'screens', testDir: 'test/screens', timeout: 600_000 },
  ],
});
