import { test as baseTest, expect } from '@playwright/test';

import { GamePage, VIEWPORT } from './GamePage';

export const test = baseTest.extend<{ gamePage: GamePage }>({
  viewport: VIEWPORT,
  hasTouch: true,
  gamePage: async ({ page }, runTest, testInfo) => {
    // A game slows down with its frame rate on a loaded machine.
    testInfo.slow();
    const errors: string[] = [];
    page.on('pageerror', error => errors.push(error.message));
    page.on('console', message => {
      if (message.type() === 'error') {
        errors.push(message.text());
      }
    });
    const gamePage = new GamePage(page);
    await gamePage.installBridge();

    await runTest(gamePage);

    expect(errors, 'console errors').toEqual([]);
  },
});
