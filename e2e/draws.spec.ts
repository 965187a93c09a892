import { createReturningUser, sendRequest } from './support/devServer';
import { expect, test } from './support/fixtures';
import { createDraw, enterDraw, openPrizes } from './support/prizes';

test('acceptance 6: with 10 tickets at cost 3, 4 entries are refused and 3 leave 1 ticket', async ({
  phone,
}) => {
  const draw = await createDraw({ prizeTitle: 'Lunch draw', ticketCost: 3 });
  const user = await createReturningUser({ ticketBalance: 10 });
  await openPrizes(phone, user, 'Draws');
  await phone.getButton('Enter Lunch draw').click();

  await phone.getButton('Max').click();
  await phone.getButton('More entries').click();
  await expect(phone.getButton('Enter 4 times')).toBeDisabled();
  await expect(phone.getText('You need 2 more tickets.')).toBeVisible();
  const refusal = await sendRequest(user, `POST /draws/${draw.id}/enter`, { entryCount: 4 });
  expect(refusal.status).toBe(422);

  await phone.getButton('Fewer entries').click();
  await phone.getButton('Enter 3 times').click();
  await expect(phone.getText(/^#\d+$/)).toHaveText(['#1', '#2', '#3']);
  await phone.getButton('Done').click();
  await phone.getTab('Drops').click();
  await expect(phone.getLabelled('1 ticket').last()).toBeVisible();
});

test('a player who watches a draw close sees the win, verified on the phone', async ({ phone }) => {
  const user = await createReturningUser({ ticketBalance: 30 });
  await enterDraw(user, await createDraw({ prizeTitle: 'Grand draw', prizeXp: 90_000 }), 10);
  await openPrizes(phone, user, 'Draws');
  await phone.getButton('Open Grand draw').click();
  await expect(phone.getText('Sealed until the draw')).toBeVisible();

  await phone.advanceClocks(3600);

  await expect(phone.getText('You won!')).toBeVisible();
  await expect(phone.getText('Checked on your phone')).toBeVisible();
});
