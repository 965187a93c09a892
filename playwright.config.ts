import { defineConfig } from '@playwright/test';
import which from 'which';

import type { ScreenshotOptions } from './e2e/screenshots/support/fixtures';
import {
  API_PORT,
  API_URL,
  DATABASE_URL,
  PREVIEW_PORT,
  PREVIEW_URL,
} from './e2e/support/environment';

const REGULAR_VIEWPORT = { width: 390, height: 844 };

const SCREENSHOT_PHONES = {
  390: { viewport: REGULAR_VIEWPORT },
  320: { viewport: { width: 320, height: 568 } },
  // The regular phone with Display Zoom.
  'large-text': { viewport: { width: 320, height: 693 }, fontScale: 2 },
};

export default defineConfig<ScreenshotOptions>({
  // The tests share the server's clock.
  workers: 1,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  use: {
    baseURL: PREVIEW_URL,
    viewport: REGULAR_VIEWPORT,
    hasTouch: true,
    timezoneId: 'UTC',
    actionTimeout: 20_000,
    permissions: ['clipboard-read', 'clipboard-write'],
    contextOptions: { reducedMotion: 'reduce' },
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: process.env.CHROMIUM_PATH ?? which.sync('chromium') },
  },
  projects: [
    { name: 'e2e', testDir: 'e2e', testIgnore: 'screenshots/**' },
    ...Object.entries(SCREENSHOT_PHONES).map(([phoneName, options]) => ({
      // Also the output directory below build/.
      name: `screenshots/${phoneName}`,
      testDir: 'e2e/screenshots',
      use: { ...options, deviceScaleFactor: 2 },
    })),
  ],
  webServer: [
    {
      command: 'npm run dev:reset && npm run serve:api',
      env: { DATABASE_URL, API_BIND: `127.0.0.1:${API_PORT}` },
      url: `${API_URL}/health`,
      timeout: 300_000,
      reuseExistingServer: !process.env.CI,
    },
    {
      command: `npx vite build --logLevel error && npx vite preview --port ${PREVIEW_PORT}`,
      // React reports its warnings only in a development build.
      env: { PREVIEW_API_URL: API_URL, NODE_ENV: process.env.NODE_ENV ?? 'development' },
      url: PREVIEW_URL,
      timeout: 300_000,
      reuseExistingServer: !process.env.CI,
    },
  ],
});
