import {
  getGameFrame,
  leaveGame,
  openGame,
  openReceiptFromLedger,
  playThroughApi,
  simulatePlay,
} from '../support/games';
import { captureSection, captureState, saveScreenshot } from './support/capture';
import { expect, seedContent, test } from './support/fixtures';
import { createPlayer } from './support/users';

test.beforeEach(async ({ phone }) => {
  await seedContent();
  const player = await createPlayer('NovaRider', { xpBalance: 3323 });
  await playThroughApi(player, 'Sky Stack', 600, 41);
  await playThroughApi(player, 'Neon Snake', 180, 260);
  await playThroughApi(player, 'Gem Merge', 420, 2864);
  await phone.launchAs(player);
});

test('list, play and receipt', async ({ phone }) => {
  await phone.getTab('Games').click();
  await captureState(phone, 'games', 'All games');
  await captureSection(phone, 'games-grid', 'All games');

  await openGame(phone, 'Gem Merge');
  await captureState(phone, 'game-opened', 'XP starts at 1:00');
  await getGameFrame(phone).getByRole('button', { name: 'Play', exact: true }).tap();
  await getGameFrame(phone)
    .locator('body')
    .evaluate(() => window.ReactNativeWebView?.postMessage('{"type":"score","score":4096}'));
  await simulatePlay(phone, 130);
  await captureState(phone, 'game-playing', /XP left today/);
  await simulatePlay(phone, 55);
  await phone.advanceClocks(90);
  await captureState(phone, 'game-idle', 'Still playing?');
  await phone.getButton('Close game').click();
  await captureState(phone, 'game-leave', 'Keep playing');
  await phone.getButton(/^Leave/).click();
  await captureState(phone, 'game-receipt-paid', 'New personal best');
});

test('receipts without XP', async ({ phone }) => {
  await phone.getTab('Games').click();
  await openGame(phone, 'Sky Stack');
  await simulatePlay(phone, 150);
  await leaveGame(phone);
  await captureState(phone, 'game-receipt-capped', 'Over the daily cap of 50');
  await phone.getButton('Done').click();

  await openGame(phone, 'Neon Snake');
  await simulatePlay(phone, 20);
  await leaveGame(phone);
  await captureState(phone, 'game-receipt-short', 'Too short for XP');
});

test('waiting and expired session', async ({ phone }) => {
  await phone.getTab('Games').click();
  await openGame(phone, 'Gem Merge now');
  await simulatePlay(phone, 150);
  await phone.setAirplaneMode(true);
  await leaveGame(phone);
  await captureState(phone, 'game-receipt-queued', 'Saved for later');
  await phone.getButton('Done').click();
  await captureState(phone, 'games-waiting', 'Waiting to be sent');

  await phone.advanceClocks(25 * 3600);
  await phone.setAirplaneMode(false);
  await expect(phone.getText('3,440').last()).toBeVisible();
  await expect(phone.getText(/^Day 2: |couldn't be counted/)).toHaveCount(0);
  await captureState(phone, 'games-expired', /expired before it could be sent/);
});

test('loading and failure', async ({ phone, page }) => {
  await phone.getTab('Games').click();
  await page.route('**/gem-merge/index.html', async route => {
    await expect(phone.getText('Getting your game ready')).toBeVisible();
    await saveScreenshot(phone, 'game-loading');
    await route.abort();
  });
  await phone.getButton('Play Gem Merge now').click();
  await captureState(phone, 'game-load-failure', "The game didn't load");
});

test('default cover', async ({ phone, page }) => {
  await page.route(/(gem-merge|neon-snake)\/cover\.png/, route => route.abort());
  await phone.getTab('Games').click();
  await captureState(phone, 'games-default-cover', 'All games');
});

test('stored receipt', async ({ phone }) => {
  await openReceiptFromLedger(phone, 'Gem Merge');
  await captureState(phone, 'game-receipt-stored', 'Time played');
});
