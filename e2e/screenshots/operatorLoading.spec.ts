import { openConsole, openPlayer } from '../support/console';
import type { TestUser } from '../support/devServer';
import { createTicket } from '../support/tickets';
import { seedContent, test } from './support/fixtures';
import { captureLoadStates } from './support/loadStates';
import { createOperator, createPlayer, redeemReward } from './support/users';

const CONTENT_LIST_TITLES = ['Games', 'Tasks', 'Drops', 'Draws', 'Arenas', 'Catalogue'];
const RECORD_LIST_TITLES = [
  'Activity',
  'Redemptions',
  'Support tickets',
  'Devices',
  'Referrals',
  'Teams',
  'Suspensions',
];

let operator: TestUser;
let player: TestUser;

test.beforeEach(async () => {
  await seedContent();
  player = await createPlayer('Mirela', { xpBalance: 8360 });
  await redeemReward(player, 'giftCard');
  await createTicket(player);
  operator = await createOperator();
});

test('dashboard', async ({ phone }) => {
  await phone.launchAs(operator);
  await phone.getButton('Profile').click();
  await captureLoadStates(phone, 'console', () => phone.getButton('Operator console').click());
});

test('audit log', async ({ phone }) => {
  await openConsole(phone, operator);
  await captureLoadStates(phone, 'audit-log', () => phone.getButton('Audit log').click());
});

test('redemption queue', async ({ phone }) => {
  await openConsole(phone, operator);
  await captureLoadStates(phone, 'queue', () => phone.getButton('Redemptions').click());
  await captureLoadStates(phone, 'queue-review', () => phone.getText('Mirela').click());
});

test('ticket queue', async ({ phone }) => {
  await openConsole(phone, operator);
  await captureLoadStates(phone, 'ticket-queue', () => phone.getButton('Tickets').click());
  await captureLoadStates(phone, 'ticket-review', () => phone.getButton(/^Missing game/).click());
});

test('content lists', async ({ phone }) => {
  await openConsole(phone, operator);
  await phone.getButton('Content').click();
  for (const title of CONTENT_LIST_TITLES) {
    const listButton = phone.getButton(new RegExp(`^${title}`));
    await captureLoadStates(phone, `content-${title.toLowerCase()}`, () => listButton.click());
    await phone.getButton('Back').click();
  }
});

test('player search and detail', async ({ phone }) => {
  await openConsole(phone, operator);
  await captureLoadStates(phone, 'players', () => phone.getButton('Players').click());
  await captureLoadStates(phone, 'player-detail', () => phone.getButton(/^Mirela/).click());
});

test("a player's records", async ({ phone }) => {
  await openConsole(phone, operator);
  await openPlayer(phone, player);
  for (const title of RECORD_LIST_TITLES) {
    const screenName = `player-${title.toLowerCase().replace(' ', '-')}`;
    await captureLoadStates(phone, screenName, () => phone.getButton(title).click());
    await phone.getButton('Back').click();
  }
});
