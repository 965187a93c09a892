import { test } from './fixtures';

test('Gem Merge posts a score for a merge', async ({ gamePage }) => {
  await gamePage.startGame('gem-merge');

  await gamePage.expectPositiveScore(async () => {
    for (const direction of ['left', 'down', 'right', 'up'] as const) {
      await gamePage.swipeField(direction);
    }
  });
});

test('Sky Stack posts a score for the first block, which cannot miss', async ({ gamePage }) => {
  await gamePage.startGame('sky-stack');

  await gamePage.tapField();

  await gamePage.expectPositiveScore();
});

test('Neon Snake posts a score for the gem straight ahead', async ({ gamePage }) => {
  await gamePage.startGame('neon-snake');

  await gamePage.swipeField('up');

  await gamePage.expectPositiveScore();
});

test('Brick Burst posts a score when the launched ball hits a brick', async ({ gamePage }) => {
  await gamePage.startGame('brick-burst');

  await gamePage.swipeField('left');

  await gamePage.expectPositiveScore();
});
