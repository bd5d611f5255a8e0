import path from 'node:path';

import { defineConfig } from '@playwright/test';

import { PREVIEW_URL } from './support/stack';
import { getChromiumLaunchOptions } from '../dev/scripts/chromium';
import { OUTPUT_DIRECTORY, REPOSITORY_DIRECTORY } from '../dev/scripts/processes';

export default defineConfig({
  outputDir: path.join(OUTPUT_DIRECTORY, 'playwright'),
  fullyParallel: true,
  workers: 2,
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    baseURL: PREVIEW_URL,
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    // Far from the test stores' time zone, which the app must use instead.
    timezoneId: 'Europe/Madrid',
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
    launchOptions: getChromiumLaunchOptions(),
  },
  projects: [
    { name: 'flows', testDir: 'flows' },
    { name: 'screenshots', testDir: 'screenshots' },
  ],
  webServer: {
    command: 'npx tsx e2e/support/startStack.ts',
    cwd: REPOSITORY_DIRECTORY,
    url: PREVIEW_URL,
    timeout: 600_000,
    reuseExistingServer: !process.env.CI,
    gracefulShutdown: { signal: 'SIGTERM', timeout: 10_000 },
  },
});
