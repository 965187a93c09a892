import { test as baseTest, expect } from '@playwright/test';

import { recordPageErrors } from '../support/pageErrors';
import { GamePage, VIEWPORT } from './GamePage';

export const test = baseTest.extend<{ gamePage: GamePage }>({
  viewport: VIEWPORT,
  hasTouch: true,
  gamePage: async ({ page }, provide, testInfo) => {
    // A game slows down with its frame rate on a loaded machine.
    testInfo.slow();
    const errors = recordPageErrors(page);
    const gamePage = new GamePage(page);
    await gamePage.installBridge();

    await provide(gamePage);

    expect(errors, 'console errors').toEqual([]);
  },
});
