import { advanceServerClock, callApi, createReturningUser } from './support/devServer';
import { expect, test } from './support/fixtures';

test('acceptance 11: Home opens from the cache in airplane mode', async ({ phone }) => {
  const player = await createReturningUser({ xpBalance: 3420 });
  await callApi(player, 'POST /mining/start');
  await advanceServerClock(8 * 3600);
  await phone.launchAs(player);

  await phone.setAirplaneMode(true);
  await phone.launchApp();

  await expect(phone.getText("You're offline")).toBeVisible();
  await expect(phone.getText(/^Last updated/)).toBeVisible();
  await expect(phone.getLabelled('Balance: 3,420 XP')).toBeVisible();
  await expect(phone.getButton('Claim mined XP')).toBeDisabled();
});
