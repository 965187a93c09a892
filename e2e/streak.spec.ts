import { createUser, getServerDate, sendRequest } from './support/devServer';
import { expect, test } from './support/fixtures';

test('acceptance 1: a new account claims Day 1 once', async ({ phone }) => {
  const player = await createUser();

  await phone.launchAs(player);

  await expect(phone.getText('Day 1: +10 XP')).toBeVisible();
  await expect(phone.getLabelled('Balance: 10 XP')).toBeVisible();
  expect((await sendRequest(player, 'POST /streak/claim')).status).toBe(409);
});

test('acceptance 2: a streak claimed yesterday continues', async ({ phone }) => {
  await phone.launchAs(await createUser({ streakDay: 3, lastStreakDate: await getServerDate(-1) }));

  await expect(phone.getText('Day 4: +40 XP')).toBeVisible();
});

test('acceptance 2: a streak claimed two days ago resets', async ({ phone }) => {
  await phone.launchAs(await createUser({ streakDay: 3, lastStreakDate: await getServerDate(-2) }));

  await expect(phone.getText('Day 1: +10 XP')).toBeVisible();
});

test.describe('in Los Angeles', () => {
  test.use({ timezoneId: 'America/Los_Angeles' });

  test('the streak card shows the deadline in local time', async ({ phone }) => {
    await phone.launchAs(await createUser());

    await expect(phone.getText(/^Come back \w+ 1[67]:00 – \w+ 1[56]:59$/)).toBeVisible();
  });
});
