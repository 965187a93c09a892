import type { DailyTask } from '../../src/store/api/generatedApi';
import { callApi, createReturningUser, createUser, getServerDate } from '../support/devServer';
import { API_URL } from '../support/environment';
import { expect, test } from '../support/fixtures';
import {
  createMissingGames,
  getGameFrame,
  leaveGame,
  openGame,
  openReceiptFromLedger,
  playThroughApi,
  simulatePlay,
} from '../support/games';
import type { Phone } from '../support/Phone';

async function createMissingPlayTask() {
  const operator = await createUser({ role: 'operator' });
  const { items } = await callApi(operator, 'GET /tasks');
  if (!items.some((task: DailyTask) => task.kind === 'playMinutes')) {
    await callApi(operator, 'POST /operator/tasks', {
      title: 'Play 10 minutes',
      kind: 'playMinutes',
      target: 10,
      xpReward: 30,
      date: await getServerDate(),
    });
  }
}

async function captureState(phone: Phone, expectedText: string | RegExp, name: string) {
  await expect(phone.getText(expectedText).last()).toBeInViewport();
  await phone.saveScreenshot(name);
}

test.beforeEach(async ({ phone }) => {
  await createMissingGames();
  await createMissingPlayTask();
  const player = await createReturningUser({ xpBalance: 3323, ticketBalance: 12 });
  await playThroughApi(player, 'Sky Stack', 600, 41);
  await playThroughApi(player, 'Neon Snake', 180, 260);
  await playThroughApi(player, 'Gem Merge', 420, 2864);
  await phone.launchAs(player);
});

test('list, play and receipt', async ({ phone }) => {
  await phone.getTab('Games').click();
  await captureState(phone, 'All games', 'games');
  await phone.getButton('Play Gem Merge').scrollIntoViewIfNeeded();
  await phone.saveScreenshot('games-grid');

  await openGame(phone, 'Gem Merge');
  await captureState(phone, 'XP starts at 1:00', 'game-opened');
  await getGameFrame(phone).getByRole('button', { name: 'Play', exact: true }).tap();
  await getGameFrame(phone)
    .locator('body')
    .evaluate(() => window.ReactNativeWebView?.postMessage('{"type":"score","score":4096}'));
  await simulatePlay(phone, 130);
  await captureState(phone, /XP left today/, 'game-playing');
  await simulatePlay(phone, 55);
  await phone.advanceClocks(90);
  await captureState(phone, 'Still playing?', 'game-idle');
  await phone.getButton('Close game').click();
  await captureState(phone, 'Keep playing', 'game-leave');
  await phone.getButton(/^Leave/).click();
  await captureState(phone, 'New personal best', 'game-receipt-paid');
});

test('receipts without XP', async ({ phone }) => {
  await phone.getTab('Games').click();
  await openGame(phone, 'Sky Stack');
  await simulatePlay(phone, 150);
  await leaveGame(phone);
  await captureState(phone, 'Over the daily cap of 50', 'game-receipt-capped');
  await phone.getButton('Done').click();

  await openGame(phone, 'Neon Snake');
  await simulatePlay(phone, 20);
  await leaveGame(phone);
  await captureState(phone, 'Too short for XP', 'game-receipt-short');
});

test('waiting and expired session', async ({ phone }) => {
  await phone.getTab('Games').click();
  await openGame(phone, 'Gem Merge now');
  await simulatePlay(phone, 150);
  await phone.setAirplaneMode(true);
  await leaveGame(phone);
  await captureState(phone, 'Saved for later', 'game-receipt-queued');
  await phone.getButton('Done').click();
  await captureState(phone, 'Waiting to be sent', 'games-waiting');

  await phone.advanceClocks(25 * 3600);
  await phone.setAirplaneMode(false);
  await expect(phone.getText('3,440').last()).toBeVisible();
  await expect(phone.getText(/^Day 2: |couldn't be counted/)).toHaveCount(0);
  await captureState(phone, /expired before it could be sent/, 'games-expired');
});

test('loading and failure', async ({ phone, page }) => {
  await phone.getTab('Games').click();
  await page.route('**/gem-merge/index.html', async route => {
    await captureState(phone, 'Getting your game ready', 'game-loading');
    await route.abort();
  });
  await phone.getButton('Play Gem Merge now').click();
  await captureState(phone, "The game didn't load", 'game-load-failure');
});

test('default cover', async ({ phone, page }) => {
  await page.route(/(gem-merge|neon-snake)\/cover\.png/, route => route.abort());
  await phone.getTab('Games').click();
  await captureState(phone, 'All games', 'games-default-cover');
});

test('skeleton and empty list', async ({ phone, page }) => {
  await page.route(`${API_URL}/games`, async route => {
    await phone.saveScreenshot('games-loading');
    const response = await route.fetch();
    await route.fulfill({ response, json: { ...(await response.json()), items: [] } });
  });
  await phone.getTab('Games').click();
  await captureState(phone, 'No games right now', 'games-empty');
});

test('stored receipt', async ({ phone }) => {
  await openReceiptFromLedger(phone, 'Gem Merge');
  await captureState(phone, 'Time played', 'game-receipt-stored');
});
