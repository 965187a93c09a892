import { test as baseTest, expect, type Page } from '@playwright/test';

import { advanceToNextNoon } from './devServer';
import { recordPageErrors } from './pageErrors';
import { Phone } from './Phone';

/** Chromium logs every 4xx and 5xx response, also those that a test provokes. */
const RESPONSE_STATUS_LOG = /^Failed to load resource/;

async function providePhone(page: Page, provide: (phone: Phone) => Promise<void>) {
  const errors = recordPageErrors(page);
  await provide(new Phone(page));
  expect(errors.filter(error => !RESPONSE_STATUS_LOG.test(error))).toEqual([]);
}

export const test = baseTest.extend<{ phone: Phone; secondPhone: Phone }>({
  phone: async ({ page }, provide) => {
    await advanceToNextNoon();
    await providePhone(page, provide);
  },
  secondPhone: async ({ browser }, provide) => {
    const context = await browser.newContext();
    await providePhone(await context.newPage(), provide);
    await context.close();
  },
});

export { expect };
