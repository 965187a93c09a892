import { callApi, createReturningUser } from './support/devServer';
import { expect, test } from './support/fixtures';
import { playThroughApi } from './support/games';
import { createUniqueName } from './support/guestSteps';
import { registerFriend } from './support/referrals';

test('acceptance 7: a referral pays both 200 XP, then the referrer 5%', async ({ phone }) => {
  const referrer = await createReturningUser();
  await phone.launchAs(referrer);
  const friend = await registerFriend(referrer, createUniqueName('Amara'));

  await playThroughApi(friend, 'Gem Merge', 600);
  await playThroughApi(friend, 'Sky Stack', 600);
  await expect(phone.getLabelled('Balance: 200 XP')).toBeVisible();
  expect(await callApi(friend, 'GET /me')).toMatchObject({ xpBalance: 100 + 200 });

  await playThroughApi(friend, 'Neon Snake', 600);
  await expect(phone.getLabelled('Balance: 202 XP')).toBeVisible();
  expect(await callApi(friend, 'GET /me')).toMatchObject({ xpBalance: 300 + 40 });
});

test("a friend's progress becomes the bonus while the screen is open", async ({ phone }) => {
  const referrer = await createReturningUser();
  const friend = await registerFriend(referrer, createUniqueName('Amara'));
  await playThroughApi(friend, 'Gem Merge', 600);
  await phone.launchAs(referrer);
  await phone.getButton(/Invite friends/).click();
  await expect(phone.getText('50 XP to the bonus')).toBeVisible();

  await playThroughApi(friend, 'Sky Stack', 600);

  await expect(phone.getText('+200')).toBeVisible();
});
