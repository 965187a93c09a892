import { ensureArena } from '../support/arenas';
import { callApi, type TestUser } from '../support/devServer';
import { playThroughApi } from '../support/games';
import { createDraw, earnXp } from '../support/prizes';
import { createTicket } from '../support/tickets';
import { seedContent, test } from './support/fixtures';
import { captureLoadStates } from './support/loadStates';
import { createOperator, createPlayer, redeemReward } from './support/users';

let player: TestUser;

test.beforeEach(async () => {
  await seedContent();
  player = await createPlayer('NovaRider', { xpBalance: 8420 });
});

test('Home', async ({ phone }) => {
  await phone.selectLogin(player);
  await captureLoadStates(phone, 'home', () => phone.launchApp());
});

test('screens that Home opens', async ({ phone }) => {
  await phone.launchAs(player);
  await captureLoadStates(phone, 'inbox', () => phone.getButton('Inbox').click());
  await phone.getButton('Back').click();
  await captureLoadStates(phone, 'refer', () => phone.getButton(/Invite friends/).click());
  await phone.getButton('Back').click();
  await captureLoadStates(phone, 'profile', () => phone.getButton('Profile').click());
});

test('games', async ({ phone }) => {
  await phone.launchAs(player);
  await captureLoadStates(phone, 'games', () => phone.getTab('Games').click());
});

test('prizes', async ({ phone }) => {
  await createDraw({ prizeTitle: 'Crystal jackpot', prizeXp: 90_000 });
  await phone.launchAs(player);
  await captureLoadStates(phone, 'drops', () => phone.getTab('Prizes').click());
  await captureLoadStates(phone, 'draws', () => phone.getTab('Draws').click());
  await captureLoadStates(phone, 'draw', () => phone.getButton('Open Crystal jackpot').click());
  await captureLoadStates(phone, 'official-rules', () => phone.getButton('Official rules').click());
  await phone.getButton('Back').click();
  await phone.getButton('Back').click();
  await captureLoadStates(phone, 'winners', () => phone.getTab('Winners').click());
});

test('arena', async ({ phone }) => {
  const operator = await createOperator();
  const founder = await createPlayer('Amara');
  await earnXp(founder, 120);
  const { id: arenaId } = await ensureArena(operator);
  await callApi(founder, 'POST /teams', { arenaId, name: 'Night Owls' });
  await phone.launchAs(player);
  await captureLoadStates(phone, 'arena', () => phone.getTab('Arena').click());
  await captureLoadStates(phone, 'teams', () => phone.getButton('Join a team').click());
  await phone.getButton('Back').click();
  await captureLoadStates(phone, 'leaderboard', () =>
    phone.getButton(/Weekly leaderboard/).click(),
  );
});

test('wallet', async ({ phone }) => {
  await playThroughApi(player, 'Gem Merge', 420);
  await redeemReward(player, 'giftCard');
  await phone.launchAs(player);
  await captureLoadStates(phone, 'rewards', () => phone.getTab('Wallet').click());
  await captureLoadStates(phone, 'requests', () => phone.getTab('Requests').click());
  await captureLoadStates(phone, 'redemption', () => phone.getText('Pending').click());
  await phone.getButton('Back').click();
  await captureLoadStates(phone, 'activity', () => phone.getTab('Activity').click());
  await captureLoadStates(phone, 'ledger-entry', () => phone.getButton(/^Gem Merge/).click());
  await captureLoadStates(phone, 'game-receipt', () => phone.getButton(/^See how it was/).click());
});

test('support', async ({ phone }) => {
  await createTicket(player);
  await phone.launchAs(player);
  await phone.getButton('Profile').click();
  await captureLoadStates(phone, 'support', () => phone.getButton('Support').click());
  await captureLoadStates(phone, 'thread', () => phone.getButton(/^Missing game XP/).click());
});

// These screens share one response, so each needs its own launch.
for (const [screenName, buttonName] of Object.entries({
  guide: 'How earning works',
  terms: 'Terms of use',
  deletion: 'Delete my account',
})) {
  test(screenName, async ({ phone }) => {
    await phone.launchAs(player);
    await phone.getButton('Profile').click();
    await captureLoadStates(phone, screenName, () => phone.getButton(buttonName).click());
  });
}
