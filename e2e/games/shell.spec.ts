import { expect } from '@playwright/test';

import { test } from './fixtures';

test('a touch posts activity', async ({ gamePage }) => {
  await gamePage.startGame('sky-stack');

  await gamePage.tapField();

  await expect.poll(() => gamePage.messages).toContainEqual({ type: 'activity' });
});

test('Pause stops the game', async ({ gamePage }) => {
  await gamePage.startGame('sky-stack');

  await gamePage.tapButton('Pause');

  await expect(gamePage.getDialog('Paused')).toBeVisible();
  expect(await gamePage.isAnimating()).toBe(false);
});

test('Resume continues a paused game', async ({ gamePage }) => {
  await gamePage.startGame('sky-stack');
  await gamePage.tapButton('Pause');

  await gamePage.tapButton('Resume');

  expect(await gamePage.isAnimating()).toBe(true);
});

test('hiding the page pauses the game', async ({ gamePage, page }) => {
  await gamePage.startGame('sky-stack');

  // Headless Chromium reports every page as visible.
  await page.evaluate(() => {
    Object.defineProperty(document, 'hidden', { value: true });
    document.dispatchEvent(new Event('visibilitychange'));
  });

  await expect(gamePage.getDialog('Paused')).toBeVisible();
});

test('Play again starts a round that scores from zero', async ({ gamePage }) => {
  await gamePage.startGame('neon-snake');
  await gamePage.swipeField('up');
  await gamePage.getDialog('Game over').waitFor();
  gamePage.clearMessages();

  await gamePage.tapButton('Play again');
  await gamePage.swipeField('up');

  await gamePage.expectPositiveScore();
  expect(gamePage.getPostedScores().slice(0, 2)).toEqual([0, 10]);
});

test('the best score survives a reload', async ({ gamePage, page }) => {
  await gamePage.startGame('sky-stack');
  await gamePage.tapField();
  await gamePage.expectPositiveScore();
  const [expectedScore] = gamePage.getPostedScores();

  await gamePage.startGame('sky-stack');

  await expect(page.getByLabel('Best score')).toHaveText(String(expectedScore));
});
