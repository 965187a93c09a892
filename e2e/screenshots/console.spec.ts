import { ensureArena } from '../support/arenas';
import { changeStatus, openConsole, openPlayer } from '../support/console';
import { advanceServerClock, callApi } from '../support/devServer';
import { playThroughApi } from '../support/games';
import type { Phone } from '../support/Phone';
import { registerFriend } from '../support/referrals';
import { createTicket } from '../support/tickets';
import { captureSection, captureState, saveScreenshot } from './support/capture';
import { expect, seedContent, test } from './support/fixtures';
import { createOperator, createPlayer, redeemReward } from './support/users';

const DAILY_SIGN_UP_COUNTS = [1, 2, 2, 1, 3, 4, 2, 3, 2, 4, 5, 3, 4, 3];
const PLAYER_NAMES = ['Amara', 'Ren', 'PixelFox', 'LuckyComet', 'Mirela'];

async function simulateTwoWeeks() {
  for (const [dayIndex, signUpCount] of DAILY_SIGN_UP_COUNTS.entries()) {
    await advanceServerClock(86_400);
    for (const [index, name] of PLAYER_NAMES.slice(0, signUpCount).entries()) {
      const attributes = { xpBalance: 5200 + index * 730, lastStreakDate: null };
      const player = await createPlayer(`${name}${85 + dayIndex}`, attributes);
      await callApi(player, 'POST /streak/claim');
      if (index % 2 === 1) {
        await redeemReward(player, 'giftCard');
      }
    }
  }
  await advanceServerClock(60);
}

async function openPlayerWithHistory(phone: Phone, displayName: string, xpBalance: number) {
  const operator = await createOperator();
  const player = await createPlayer(displayName, { xpBalance, lastStreakDate: null });
  await callApi(player, 'POST /streak/claim');
  await redeemReward(player, 'giftCard');
  await createTicket(player);
  await callApi(operator, `POST /operator/players/${player.user.id}/adjustments`, {
    currency: 'xp',
    amount: 50,
    reason: 'For the Gem Merge session that was cut short.',
  });
  const { id: arenaId } = await ensureArena(operator);
  await callApi(player, 'POST /teams', { arenaId, name: 'Night Owls' });
  const friend = await registerFriend(player, 'Chidi', 'avatar-07');
  await playThroughApi(friend, 'Gem Merge', 600);
  await playThroughApi(friend, 'Sky Stack', 600);
  await callApi(null, 'POST /auth/session', {
    email: friend.email,
    password: friend.password,
    deviceId: player.deviceId,
  });
  await openConsole(phone, operator);
  await openPlayer(phone, player);
}

async function captureAndCloseSheet(phone: Phone, name: string) {
  await captureState(phone, name, 'Not now');
  await phone.getButton('Not now').click();
  await expect(phone.getButton('Dismiss')).toBeHidden();
}

test.beforeEach(seedContent);

test('dashboard and search', async ({ phone }) => {
  test.slow();
  await simulateTwoWeeks();
  await openConsole(phone, await createOperator());
  await captureState(phone, 'console-dashboard', 'Outstanding XP');

  await phone.getButton('Previous day').click();
  await captureSection(phone, 'console-charts', /^Days start at midnight/);

  await phone.getButton('Players').click();
  await captureState(phone, 'players-newest', 'Newest players');

  await phone.getLabelled('Find a player').fill('zebra');
  await captureState(phone, 'players-no-match', 'No one found');
});

test("a player's records", async ({ phone }) => {
  async function captureList(title: string, expectedText: RegExp, name: string) {
    await phone.getButton(title).click();
    await captureState(phone, `player-${name}`, expectedText);
    await phone.getButton('Back').click();
  }

  await openPlayerWithHistory(phone, 'Mirela', 8360);
  await captureState(phone, 'player-detail', 'Joined');
  await captureList('Activity', /^Added by support/, 'activity');
  await captureList('Redemptions', /gift card/, 'redemptions');
  await captureList('Support tickets', /^Missing game XP/, 'tickets');
  await captureList('Devices', /^Shared with/, 'devices');
  await captureList('Referrals', /^Chidi/, 'referrals');
  await captureList('Teams', /^Night Owls/, 'teams');
  await captureList('Suspensions', /^No suspensions/, 'no-suspensions');

  await phone.getButton('Devices').click();
  await phone.getButton(/^Unlink Device/).click();
  await captureAndCloseSheet(phone, 'player-unlink');
});

test('moderation', async ({ phone }) => {
  await openPlayerWithHistory(phone, 'Maximiliana_Wow', 1_239_507);

  await phone.getButton('Adjust').click();
  await phone.getLabelled('Amount').fill('250');
  await phone.getLabelled('Reason').fill("For the mining run lost in Tuesday's outage.");
  await captureAndCloseSheet(phone, 'player-adjust');

  await phone.getButton('Rename').click();
  await phone.getLabelled('New name').fill('Admin');
  await phone.getButton('Save name').click();
  await expect(phone.getText(/^That name isn't allowed/)).toBeVisible();
  await captureAndCloseSheet(phone, 'player-rename-refused');

  await phone.getButton('Suspend').click();
  await captureAndCloseSheet(phone, 'player-suspend');

  await changeStatus(phone, 'Suspend', 'Several accounts sent rewards to one phone number.');
  await expect(phone.getButton('Restore')).toBeVisible();
  await expect(phone.getText('Player suspended')).toBeHidden();
  await saveScreenshot(phone, 'player-suspended');

  await phone.getButton('Suspensions').click();
  await captureState(phone, 'player-suspensions', /^Suspended by/);

  await phone.getButton('Back').click();
  await phone.getButton('Back').click();
  await phone.getButton('Back').click();
  await phone.getButton('Audit log').click();
  await expect(phone.getButton(/suspended Maximiliana/).first()).toBeVisible();
  await saveScreenshot(phone, 'console-audit-log');
});
