import { changeStatus, openConsole, openPlayer } from './support/console';
import { advanceServerClock, callApi, createReturningUser } from './support/devServer';
import { expect, test } from './support/fixtures';
import { openRedemptionQueue, searchQueue } from './support/redemptions';
import { redeemGiftCard } from './support/tickets';

test("a suspension, restoration and adjustment reach the player's open app and the audit log", async ({
  phone,
  secondPhone: operatorPhone,
}) => {
  const player = await createReturningUser({ xpBalance: 1000 });
  const operator = await createReturningUser({ role: 'operator' });
  await phone.launchAs(player);
  await openConsole(operatorPhone, operator);
  await openPlayer(operatorPhone, player);

  await test.step('suspend', async () => {
    await changeStatus(operatorPhone, 'Suspend', 'Scripted taps in Gem Merge.');
    await expect(phone.getText('Scripted taps in Gem Merge.')).toBeVisible();
    await expect(phone.getButton('Start mining')).toBeDisabled();
  });

  await test.step('restore', async () => {
    await changeStatus(operatorPhone, 'Restore', 'The appeal was upheld.');
    await expect(phone.getButton('Start mining')).toBeEnabled();
  });

  await test.step('adjust', async () => {
    await operatorPhone.getButton('Adjust').click();
    await operatorPhone.getLabelled('Amount').fill('250');
    await operatorPhone.getLabelled('Reason').fill('For the day you lost.');
    await operatorPhone.getButton('Add 250 XP').click();
    await expect(phone.getText('1,250')).toBeVisible();

    await phone.getTab('Wallet').click();
    await phone.getTab('Activity').click();
    await phone.getButton(/^Added by support/).click();
    await expect(phone.getText(/For the day you lost\./)).toBeVisible();
  });

  await test.step('read the audit log', async () => {
    await operatorPhone.getButton('Back').click();
    await operatorPhone.getButton('Back').click();
    await operatorPhone.getButton('Audit log').click();
    await expect(operatorPhone.getButton(new RegExp(operator.user.displayName))).toContainText([
      `adjusted the balance of ${player.user.displayName}`,
      `restored ${player.user.displayName}`,
      `suspended ${player.user.displayName}`,
    ]);
  });
});

test('unlinking a device signs its open app out', async ({ phone, secondPhone: operatorPhone }) => {
  const player = await createReturningUser();
  await phone.launchAs(player);
  await openConsole(operatorPhone, await createReturningUser({ role: 'operator' }));
  await openPlayer(operatorPhone, player);

  await operatorPhone.getButton('Devices').click();
  await operatorPhone.getButton(/^Unlink Device/).click();
  await operatorPhone.getButton('Unlink and sign out').click();

  await expect(phone.getButton('Sign in')).toBeVisible();
});

test("a redemption opens its player's detail", async ({ phone }) => {
  const player = await createReturningUser({ xpBalance: 5000 });
  await redeemGiftCard(player);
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
