import { openConsole } from '../support/console';
import { captureSection, captureState } from './support/capture';
import { test } from './support/fixtures';
import { createOperator, createPlayer } from './support/users';

test('tabs', async ({ phone }) => {
  await phone.launchAs(await createPlayer('NovaRider', { xpBalance: 0, ticketBalance: 0 }));
  await captureState(phone, 'home-empty', "Today's tasks");
  await phone.getTab('Games').click();
  await captureState(phone, 'games-empty', 'No games right now');

  await phone.getTab('Prizes').click();
  await phone.getTab('Drops').click();
  await captureState(phone, 'drops-empty', 'No drops right now');
  await phone.getButton('See the draws').click();
  await captureState(phone, 'draws-empty', 'No open draws');
  await phone.getButton('See past winners').click();
  await captureState(phone, 'winners-empty', 'No winners yet');

  await phone.getTab('Wallet').click();
  await captureState(phone, 'wallet-rewards-empty', 'No rewards right now');
  await phone.getTab('Activity').click();
  await captureState(phone, 'wallet-activity-empty', 'Nothing here yet');
  await phone.getTab('Requests').click();
  await captureState(phone, 'wallet-requests-empty', 'No requests yet');

  await phone.getTab('Arena').click();
  await captureState(phone, 'arena-empty', 'No arena this week');
  await phone.getButton(/Weekly leaderboard/).click();
  await captureState(phone, 'leaderboard-empty', 'First place is open');
});

test('screens that Home opens', async ({ phone }) => {
  await phone.launchAs(await createPlayer());
  await phone.getButton('See all').click();
  await captureState(phone, 'tasks-empty', 'No tasks today');
  await phone.getButton('Back').click();

  await phone.getButton(/Invite friends/).click();
  await captureSection(phone, 'refer-empty', 'Invite your first friend');
  await phone.getButton('Back').click();

  await phone.getButton('Inbox').click();
  await captureState(phone, 'inbox-empty', 'Nothing here yet');
  await phone.getButton('Back').click();

  await phone.getButton('Profile').click();
  await phone.getButton('Support').click();
  await captureState(phone, 'support-empty', 'How can we help?');
});

test("the operator's screens", async ({ phone }) => {
  await openConsole(phone, await createOperator());
  await captureState(phone, 'console-empty', 'Outstanding XP');

  await phone.getButton(/^Tickets/).click();
  await captureState(phone, 'ticket-queue-empty', 'No one is waiting');
  await phone.getButton('Back').click();

  await phone.getButton(/Redemptions/).click();
  await captureState(phone, 'queue-empty', 'Pending');
  await phone.getButton('Back').click();

  await phone.getButton('Audit log').click();
  await captureState(phone, 'console-audit-log-empty', 'No changes yet');
  await phone.getButton('Back').click();

  await phone.getButton(/^Content/).click();
  await phone.getButton(/^Drops/).click();
  await captureState(phone, 'content-empty', 'Nothing scheduled');
});
