import { defineConfig } from '@playwright/test';
import which from 'which';

import {
  API_PORT,
  API_URL,
  DATABASE_URL,
  PREVIEW_PORT,
  PREVIEW_URL,
} from './e2e/support/environment';

const SCREENSHOT_VIEWPORTS = [
  { width: 390, height: 844 },
  { width: 320, height: 568 },
];

export default defineConfig({
  // The tests share the server's clock.
  workers: 1,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  use: {
    baseURL: PREVIEW_URL,
    viewport: SCREENSHOT_VIEWPORTS[0],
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
    ...SCREENSHOT_VIEWPORTS.map(viewport => ({
      name: `screenshots-${viewport.width}`,
      testDir: 'e2e/screenshots',
      use: { viewport, deviceScaleFactor: 2 },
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
