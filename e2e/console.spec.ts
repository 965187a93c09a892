import { openConsole } from './support/console';
import { advanceServerClock, callApi, createReturningUser } from './support/devServer';
import { expect, test } from './support/fixtures';
import { openRedemptionQueue, requestGiftCard, searchQueue } from './support/redemptions';

test("a redemption opens its player's detail", async ({ phone }) => {
  const player = await createReturningUser({ xpBalance: 5000 });
  await requestGiftCard(player);
  await openRedemptionQueue(phone, await createReturningUser({ role: 'operator' }));
  await searchQueue(phone, player.user.displayName);
  await phone.getButton(new RegExp(`^${player.user.displayName}`)).click();

  await phone.getButton(/Balance: 0 XP/).click();

  await expect(phone.getText(player.user.referralCode)).toBeVisible();
});

test('new XP is outstanding after the next minute', async ({ phone }) => {
  const operator = await createReturningUser({ role: 'operator' });
  const { outstandingXp } = await callApi(operator, 'GET /operator/dashboard');
  await createReturningUser({ xpBalance: 4321 });
  await advanceServerClock(60);

  await openConsole(phone, operator);

  await expect(phone.getText((outstandingXp + 4321).toLocaleString('en-US')).first()).toBeVisible();
});
