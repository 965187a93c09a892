import { callApi, createReturningUser, type TestUser } from '../support/devServer';
import { expect, test } from '../support/fixtures';
import {
  getGameFrame,
  leaveGame,
  openGame,
  openReceiptFromLedger,
  playThroughApi,
  simulatePlay,
  waitForGame,
} from '../support/games';

let player: TestUser;

async function getXpBalance(): Promise<number> {
  return (await callApi(player, 'GET /me')).xpBalance;
}

test.beforeEach(async ({ phone }) => {
  player = await createReturningUser();
  await phone.launchAs(player);
  await phone.getTab('Games').click();
});

test('acceptance 4: 15 minutes pay the cap of 50 XP, and a further session 0', async ({
  phone,
  page,
}) => {
  await openGame(phone, 'Gem Merge');
  await simulatePlay(phone, 15 * 60);
  await leaveGame(phone);
  await expect(page.getByRole('heading', { name: '+50 XP' })).toBeVisible();
  await phone.getButton('Done').click();

  await openGame(phone, 'Gem Merge');
  await simulatePlay(phone, 5 * 60);
  await leaveGame(phone);

  await expect(page.getByRole('heading', { name: 'Daily cap reached' })).toBeVisible();
  expect(await getXpBalance()).toBe(50);
});

test('a score made by touch appears on the receipt', async ({ phone }) => {
  const gameFrame = getGameFrame(phone);
  const bestScore = gameFrame.getByLabel('Best score');
  await openGame(phone, 'Sky Stack');
  await gameFrame.getByRole('button', { name: 'Play', exact: true }).tap();

  await gameFrame.locator('canvas').tap();
  await expect(bestScore).not.toHaveText('0');
  const expectedScore = await bestScore.textContent();
  await expect(phone.getText('0:00')).toBeHidden();
  await leaveGame(phone);

  await expect(phone.getText(`Sky Stack · score ${expectedScore}`)).toBeVisible();
});

test('a session that ends offline is paid after a restart and a reconnect', async ({ phone }) => {
  await openGame(phone, 'Gem Merge');
  await simulatePlay(phone, 15 * 60);
  await phone.setAirplaneMode(true);
  await leaveGame(phone);
  await expect(phone.getText('Saved for later')).toBeVisible();

  await phone.launchApp();
  await phone.setAirplaneMode(false);

  await expect(phone.getText('Gem Merge: +50 XP')).toBeVisible();
  expect(await getXpBalance()).toBe(50);
});

test('a page that failed to load is loaded by "Try again"', async ({ phone, page }) => {
  await page.route(
    '**/gem-merge/index.html',
    route => route.fulfill({ status: 503, body: 'Down' }),
    {
      times: 1,
    },
  );
  await phone.getButton('Play Gem Merge').click();
  await expect(phone.getText("The game didn't load")).toBeVisible();

  await phone.getButton('Try again').click();

  await waitForGame(phone);
});

test('a ledger entry reopens its receipt', async ({ phone }) => {
  await playThroughApi(player, 'Gem Merge', 252, 4096);

  await openReceiptFromLedger(phone, 'Gem Merge');

  await expect(phone.getText('4 min 12 s')).toBeVisible();
});
