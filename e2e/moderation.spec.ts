import { changeStatus, openConsole, openPlayer } from './support/console';
import { createReturningUser, type TestUser } from './support/devServer';
import { expect, test } from './support/fixtures';
import type { Phone } from './support/Phone';

const SUSPENSION_REASON = 'Scripted taps in Gem Merge.';
const ADJUSTMENT_REASON = 'For the day you lost.';

let player: TestUser;
let operator: TestUser;

async function addXp(operatorPhone: Phone, amount: number) {
  await operatorPhone.getButton('Adjust').click();
  await operatorPhone.getLabelled('Amount').fill(String(amount));
  await operatorPhone.getLabelled('Reason').fill(ADJUSTMENT_REASON);
  await operatorPhone.getButton(`Add ${amount} XP`).click();
}

test.beforeEach(async ({ phone, secondPhone: operatorPhone }) => {
  player = await createReturningUser({ xpBalance: 1000 });
  operator = await createReturningUser({ role: 'operator' });
  await phone.launchAs(player);
  await openConsole(operatorPhone, operator);
  await openPlayer(operatorPhone, player);
});

test("a suspension locks the player's open app", async ({ phone, secondPhone: operatorPhone }) => {
  await changeStatus(operatorPhone, 'Suspend', SUSPENSION_REASON);

  await expect(phone.getText(SUSPENSION_REASON)).toBeVisible();
  await expect(phone.getButton('Start mining')).toBeDisabled();
});

test("a restoration unlocks the player's open app", async ({
  phone,
  secondPhone: operatorPhone,
}) => {
  await changeStatus(operatorPhone, 'Suspend', SUSPENSION_REASON);
  await phone.getText(SUSPENSION_REASON).waitFor();

  await changeStatus(operatorPhone, 'Restore', 'The appeal was upheld.');

  await expect(phone.getButton('Start mining')).toBeEnabled();
});

test("an adjustment changes the balance in the player's open app", async ({
  phone,
  secondPhone: operatorPhone,
}) => {
  await addXp(operatorPhone, 250);

  await expect(phone.getLabelled('Balance: 1,250 XP')).toBeVisible();
});

test("an adjustment's receipt shows its reason", async ({ phone, secondPhone: operatorPhone }) => {
  await addXp(operatorPhone, 250);

  await phone.getTab('Wallet').click();
  await phone.getTab('Activity').click();
  await phone.getButton(/^Added by support/).click();

  await expect(phone.getText(`Reason: ${ADJUSTMENT_REASON}`)).toBeVisible();
});

test('the audit log lists the changes, newest first', async ({ secondPhone: operatorPhone }) => {
  await changeStatus(operatorPhone, 'Suspend', SUSPENSION_REASON);
  await changeStatus(operatorPhone, 'Restore', 'The appeal was upheld.');
  await addXp(operatorPhone, 250);

  await operatorPhone.getButton('Back').click();
  await operatorPhone.getButton('Back').click();
  await operatorPhone.getButton('Audit log').click();

  await expect(operatorPhone.getButton(new RegExp(operator.user.displayName))).toContainText([
    `adjusted the balance of ${player.user.displayName}`,
    `restored ${player.user.displayName}`,
    `suspended ${player.user.displayName}`,
  ]);
});

test('unlinking a device signs its open app out', async ({ phone, secondPhone: operatorPhone }) => {
  await operatorPhone.getButton('Devices').click();
  await operatorPhone.getButton(/^Unlink Device/).click();
  await operatorPhone.getButton('Unlink and sign out').click();

  await expect(phone.getButton('Sign in')).toBeVisible();
});
