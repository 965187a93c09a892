import { advanceToNextWeek } from './support/arenas';
import {
  chooseOption,
  confirmAction,
  fillFields,
  openContent,
  openNewForm,
  pickTime,
  submitNewForm,
} from './support/content';
import { createReturningUser, getServerTime } from './support/devServer';
import { expect, test } from './support/fixtures';
import { leaveGame, openGame, simulatePlay } from './support/games';
import { createDrop, openPrizes } from './support/prizes';
import { openWallet } from './support/redemptions';

test('a player plays a game that an operator added', async ({ phone }) => {
  await openNewForm(phone, 'Games');
  await fillFields(phone, {
    Name: 'Gem Rush',
    'XP per minute': '7',
    'Game address': '/games/gem-merge/index.html',
  });
  await submitNewForm(phone);

  await phone.launchAs(await createReturningUser());
  await phone.getTab('Games').click();
  await openGame(phone, 'Gem Rush');
  await simulatePlay(phone, 600);
  await leaveGame(phone);

  await expect(phone.getText(/^\+50( XP)?$/).first()).toBeVisible();
});

test('a player completes a task that an operator added', async ({ phone }) => {
  await openNewForm(phone, 'Tasks');
  await fillFields(phone, { Name: 'Dig in', 'XP reward': '35' });
  await chooseOption(phone, 'Mine');
  await submitNewForm(phone);

  await phone.launchAs(await createReturningUser());
  await phone.getButton('Start mining').click();
  await phone.getButton('Claim: Dig in').click();

  await expect(phone.getLabelled('Balance: 35 XP')).toBeVisible();
});

test('a player grabs a drop that an operator added', async ({ phone }) => {
  await openNewForm(phone, 'Drops');
  await fillFields(phone, { Name: 'Noon drop', 'Each player gets': '45' });
  await submitNewForm(phone);

  await phone.launchAs(await createReturningUser());
  await phone.getButton('Grab Noon drop').click();

  await expect(phone.getLabelled('Balance: 45 XP')).toBeVisible();
});

test('a player wins a draw at the closing time that an operator picked', async ({ phone }) => {
  await openNewForm(phone, 'Draws');
  await fillFields(phone, { Name: 'Tea-time draw', 'XP prize': '1,200' });
  await pickTime(phone, 'Closes', await getServerTime(7200));
  await submitNewForm(phone);

  await openPrizes(phone, await createReturningUser({ ticketBalance: 1 }), 'Draws');
  await phone.getButton(/^(Open )?Tea-time draw/).click();
  await phone.getButton('Enter Tea-time draw').click();
  await phone.getButton('Enter once').click();
  await phone.getButton('Done').click();
  await phone.advanceClocks(7200);

  await expect(phone.getText('You won!')).toBeVisible();
});

test('a player forms a team in an arena that an operator added', async ({ phone }) => {
  const player = await createReturningUser();
  await advanceToNextWeek(player);
  await openNewForm(phone, 'Arenas');
  await fillFields(phone, { Name: 'Duo Derby', 'Players per team': '2' });
  await submitNewForm(phone);

  await phone.launchAs(player);
  await phone.getTab('Arena').click();
  await expect(phone.getText('Duo Derby')).toBeVisible();
  await phone.getButton('Create a team').last().click();
  await phone.getLabelled('Team name').fill('Two Peas');
  await phone.getButton('Create team').click();

  await expect(phone.getText('Your team · 1st of 1')).toBeVisible();
});

test('a player redeems a reward that an operator added', async ({ phone }) => {
  await openNewForm(phone, 'Catalogue');
  await fillFields(phone, {
    Name: 'Cinema card',
    Value: '7,50',
    Currency: 'eur',
    'Cost in XP': '8,000',
  });
  await submitNewForm(phone);

  await openWallet(phone, await createReturningUser({ xpBalance: 8000 }));
  await phone.getButton('Redeem €7.50 Cinema card').click();
  await phone.getButton('Continue').click();
  await phone.getButton('Redeem for 8,000 XP').click();
  await phone.getButton('Done').click();
  await phone.getTab('Requests').click();

  await expect(phone.getButton(/^€7\.50 Cinema card.*Pending/)).toBeVisible();
});

test("a cancelled drop leaves a player's screen without refreshing", async ({
  phone,
  secondPhone: operatorPhone,
}) => {
  await createDrop({ title: 'Mistaken drop' });
  await phone.launchAs(await createReturningUser());
  await expect(phone.getButton('Grab Mistaken drop')).toBeVisible();
  await openContent(operatorPhone);
  await operatorPhone.getButton(/^Drops/).click();

  await operatorPhone.getButton(/^Mistaken drop/).click();
  await confirmAction(operatorPhone, 'Cancel this drop');

  await expect(phone.getButton('Grab Mistaken drop')).toBeHidden();
});

test('a stopped series keeps only its live occurrence', async ({ phone }) => {
  await openNewForm(phone, 'Arenas');
  await fillFields(phone, { Name: 'Short season' });
  await chooseOption(phone, 'Every week');
  await submitNewForm(phone);
  await expect(phone.getButton(/^Short season/)).toHaveCount(3);

  await phone.getButton(/^Short season.*Live/).click();
  await confirmAction(phone, 'Stop the series');

  await expect(phone.getButton(/^Short season/)).toHaveText([/Live/]);
});
