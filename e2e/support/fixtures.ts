import { test as baseTest, expect, type Page } from '@playwright/test';

import { advanceToNextNoon } from './devServer';
import { Phone } from './Phone';

/** Chromium logs every 4xx and 5xx response, also those that a test provokes. */
const RESPONSE_STATUS_LOG = /^Failed to load resource/;

async function providePhone(page: Page, provide: (phone: Phone) => Promise<void>) {
  const errors: string[] = [];
  page.on('pageerror', error => errors.push(error.message));
  page.on('console', message => {
    if (message.type() === 'error' && !RESPONSE_STATUS_LOG.test(message.text())) {
      errors.push(message.text());
    }
  });
  await provide(new Phone(page));
  expect(errors).toEqual([]);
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
