import { captureState, saveScreenshot } from './support/capture';
import { expect, seedContent, test } from './support/fixtures';
import { createPlayer } from './support/users';

test.beforeEach(seedContent);

test('a busy action', async ({ phone, page }) => {
  await phone.launchAs(await createPlayer());
  await page.route('**/mining/start', () => {});
  await phone.getButton('Start mining').click();
  await expect(phone.getButton('Start mining')).toHaveAttribute('aria-busy', 'true');
  await saveScreenshot(phone, 'action-busy');
});

test('a failed action', async ({ phone, page }) => {
  await phone.launchAs(await createPlayer());
  await page.route('**/mining/start', route => route.abort());
  await phone.getButton('Start mining').click();
  await captureState(phone, 'action-failed', /^We couldn't reach/);
});

test('a failed refresh of cached data', async ({ phone, page }) => {
  await phone.launchAs(await createPlayer());
  await page.route('**/home', route => route.abort());
  await phone.launchApp();
  await captureState(phone, 'home-refresh-failed', "We couldn't update this.");
});

test('a game that does not start', async ({ phone, page }) => {
  await phone.launchAs(await createPlayer());
  await page.route('**/games/*/start', route => route.abort());
  await phone.getTab('Games').click();
  await phone.getButton('Play Gem Merge').click();
  await captureState(phone, 'game-start-failure', "The game didn't start");
});
