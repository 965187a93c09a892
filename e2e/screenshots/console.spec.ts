import { earnXp, ensureArena } from '../support/arenas';
import { changeStatus, openConsole, openPlayer } from '../support/console';
import { advanceServerClock, callApi, createReturningUser, createUser } from '../support/devServer';
import { expect, test } from '../support/fixtures';
import { createUniqueName } from '../support/guestSteps';
import type { Phone } from '../support/Phone';
import { registerFriend } from '../support/referrals';
import { createTicket, redeemGiftCard } from '../support/tickets';

const DAILY_SIGN_UP_COUNTS = [1, 2, 2, 1, 3, 4, 2, 3, 2, 4, 5, 3, 4, 3];
const PLAYER_NAMES = ['Amara', 'Ren', 'PixelFox', 'LuckyComet', 'Mirela'];

function createOperator() {
  return createReturningUser({ role: 'operator', displayName: createUniqueName('Keeper') });
}

async function simulateTwoWeeks() {
  for (const signUpCount of DAILY_SIGN_UP_COUNTS) {
    await advanceServerClock(86_400);
    for (const [index, name] of PLAYER_NAMES.slice(0, signUpCount).entries()) {
      const xpBalance = 5200 + index * 730;
      const player = await createUser({ displayName: createUniqueName(name), xpBalance });
      await callApi(player, 'POST /streak/claim');
      if (index % 2 === 1) {
        await redeemGiftCard(player);
      }
    }
  }
  await advanceServerClock(60);
}

async function openPlayerWithHistory(phone: Phone, namePrefix: string, xpBalance: number) {
  const operator = await createOperator();
  const displayName = createUniqueName(namePrefix);
  const player = await createUser({ displayName, xpBalance, ticketBalance: 12 });
  await callApi(player, 'POST /streak/claim');
  await redeemGiftCard(player);
  await createTicket(player, {
    category: 'rewards',
    subject: 'Missing game XP',
    body: 'I played Gem Merge for ten minutes and got nothing.',
  });
  await callApi(operator, `POST /operator/players/${player.user.id}/adjustments`, {
    currency: 'xp',
    amount: 50,
    reason: 'For the Gem Merge session that was cut short.',
  });
  const { id: arenaId } = await ensureArena(operator);
  await callApi(player, 'POST /teams', { arenaId, name: createUniqueName('Night Owls') });
  const friend = await registerFriend(player, 'Chidi', 'avatar-07');
  await earnXp(operator, friend, 120);
  await callApi(null, 'POST /auth/session', {
    email: friend.email,
    password: friend.password,
    deviceId: player.deviceId,
  });
  await openConsole(phone, operator);
  await openPlayer(phone, player);
}

async function captureSheet(phone: Phone, name: string) {
  // A trial click waits until the sheet has stopped moving.
  await phone.getButton('Not now').click({ trial: true });
  await phone.saveScreenshot(name);
  await phone.getButton('Not now').click();
  await expect(phone.getButton('Dismiss')).toBeHidden();
}

test('dashboard and search', async ({ phone }) => {
  test.slow();
  await simulateTwoWeeks();
  await openConsole(phone, await createOperator());
  await expect(phone.getText('Outstanding XP')).toBeVisible();
  await phone.saveScreenshot('console-dashboard');

  await phone.getButton('Previous day').click();
  await phone.getText(/^Days start at midnight/).scrollIntoViewIfNeeded();
  await phone.saveScreenshot('console-charts');

  await phone.getButton('Players').click();
  await expect(phone.getText('Newest players')).toBeVisible();
  await phone.saveScreenshot('players-newest');

  await phone.getLabelled('Find a player').fill('zebra');
  await expect(phone.getText('No one found')).toBeVisible();
  await phone.saveScreenshot('players-no-match');
});

test("a player's records", async ({ phone }) => {
  async function captureList(title: string, expectedText: RegExp, name: string) {
    await phone.getButton(title).click();
    await expect(phone.getText(expectedText)).toBeVisible();
    await phone.saveScreenshot(`player-${name}`);
    await phone.getButton('Back').click();
  }

  await openPlayerWithHistory(phone, 'Amara', 8360);
  await phone.saveScreenshot('player-detail');
  await captureList('Activity', /^Added by support/, 'activity');
  await captureList('Redemptions', /gift card/, 'redemptions');
  await captureList('Support tickets', /^Missing game XP/, 'tickets');
  await captureList('Devices', /^Shared with/, 'devices');
  await captureList('Referrals', /^Chidi/, 'referrals');
  await captureList('Teams', /^Night Owls/, 'teams');
  await captureList('Suspensions', /^No suspensions/, 'no-suspensions');

  await phone.getButton('Devices').click();
  await phone.getButton(/^Unlink Device/).click();
  await captureSheet(phone, 'player-unlink');
});

test('moderation', async ({ phone }) => {
  await openPlayerWithHistory(phone, 'Maximiliana_Wow', 1_239_507);

  await phone.getButton('Adjust').click();
  await phone.getLabelled('Amount').fill('250');
  await phone.getLabelled('Reason').fill("For the mining run lost in Tuesday's outage.");
  await captureSheet(phone, 'player-adjust');

  await phone.getButton('Rename').click();
  await phone.getLabelled('New name').fill('Admin');
  await phone.getButton('Save name').click();
  await expect(phone.getText(/^That name isn't allowed/)).toBeVisible();
  await captureSheet(phone, 'player-rename-refused');

  await phone.getButton('Suspend').click();
  await captureSheet(phone, 'player-suspend');

  await changeStatus(phone, 'Suspend', 'Several accounts sent rewards to one phone number.');
  await expect(phone.getButton('Restore')).toBeVisible();
  await expect(phone.getText('Player suspended')).toBeHidden();
  await phone.saveScreenshot('player-suspended');

  await phone.getButton('Suspensions').click();
  await expect(phone.getText(/^Suspended by/)).toBeVisible();
  await phone.saveScreenshot('player-suspensions');

  await phone.getButton('Back').click();
  await phone.getButton('Back').click();
  await phone.getButton('Back').click();
  await phone.getButton('Audit log').click();
  await expect(phone.getButton(/suspended Maximiliana/).first()).toBeVisible();
  await phone.saveScreenshot('console-audit-log');
});
