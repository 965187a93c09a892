import type { Page } from '@playwright/test';

/** Returns a list to which the page's uncaught exceptions and console errors are appended. */
export function recordPageErrors(page: Page) {
  const errors: string[] = [];
  page.on('pageerror', error => errors.push(error.message));
  page.on('console', message => {
    if (message.type() === 'error') {
      errors.push(message.text());
    }
  });
  return errors;
}
