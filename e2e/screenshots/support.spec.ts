import { advanceServerClock, callApi, type TestUser } from '../support/devServer';
import { earnXp } from '../support/prizes';
import { openWallet } from '../support/redemptions';
import { createTicket, openSupport, openTicketQueue, sendReply } from '../support/tickets';
import { captureOffline, captureState, saveScreenshot } from './support/capture';
import { expect, seedContent, test } from './support/fixtures';
import { createOperator, createPlayer, redeemReward } from './support/users';

const ANSWER =
  'Gem Merge pays up to 50 XP a day, and you reached that at 11:40. It resets tonight.';

async function createAnsweredTicket(player: TestUser, operator: TestUser) {
  const ticketId = await createTicket(player, {
    category: 'rewards',
    subject: 'Missing XP from Gem Merge',
    body: 'I played for 15 minutes but only got 50 XP. Did some of it get lost?',
  });
  await advanceServerClock(25 * 60);
  await callApi(operator, `POST /operator/tickets/${ticketId}/messages`, { body: ANSWER });
}

test('first ticket', async ({ phone, page }) => {
  await openSupport(phone, await createPlayer());

  await phone.getButton('New ticket').click();
  await captureState(phone, 'support-form', 'Send ticket');
  await phone.getButton('Send ticket').click();
  await captureState(phone, 'support-form-invalid', /^Write a subject/);

  await phone.getLabelled('Subject').fill('My streak went back to day 1');
  await phone.getLabelled('Message').fill('I opened the app on Monday and again on Tuesday night.');
  await page.route('**/tickets', route => route.abort(), { times: 1 });
  await phone.getButton('Send ticket').click();
  await captureState(phone, 'support-form-failed', 'Try again');

  await phone.getButton('Try again').click();
  await expect(phone.getLabelled('Your reply')).toBeVisible();
  await saveScreenshot(phone, 'support-thread-open');
});

test('threads', async ({ phone, page }) => {
  const player = await createPlayer();
  const closedTicketId = await createTicket(player, {
    category: 'account',
    subject: 'Moving to a new phone',
    body: 'Will I keep my XP and my streak?',
  });
  await callApi(player, `POST /tickets/${closedTicketId}/close`);
  await advanceServerClock(5 * 3600);
  await createAnsweredTicket(player, await createOperator());
  await openSupport(phone, player);
  await captureState(phone, 'support-list', 'Answered');

  await phone.getButton(/^Missing XP/).click();
  await captureState(phone, 'support-thread-answered', ANSWER);

  await page.route('**/messages', route => route.abort(), { times: 1 });
  await sendReply(phone, 'That explains it, thank you! Is the limit the same for every game?');
  await captureState(phone, 'support-thread-failed', 'Try again');
  await phone.getButton('Try again').click();
  await expect(phone.getText('Open')).toBeVisible();

  await captureOffline(phone, 'support-thread-offline');

  await phone.getButton('Close ticket').click();
  await captureState(phone, 'support-thread-close', 'Keep it open');
  await phone.getButton('Yes, close it').click();
  await captureState(phone, 'support-thread-closed', 'Reopen ticket');
});

test('get help', async ({ phone }) => {
  await seedContent();
  const player = await createPlayer('NovaRider', { xpBalance: 6000 });
  await redeemReward(player, 'giftCard');
  await openWallet(phone, player);
  await phone.getTab('Requests').click();
  await phone.getButton(/gift card/i).click();
  await phone.getButton('Get help with this reward').click();
  await captureState(phone, 'support-form-linked', /^\$5 gift card/i);
});

test('name report', async ({ phone }) => {
  const offender = await createPlayer('CheapXpShop');
  await earnXp(offender, 5000);
  await advanceServerClock(60);
  await phone.launchAs(await createPlayer());
  await phone.getTab('Arena').click();
  await phone.getButton(/Weekly leaderboard/).click();
  await phone.getButton(new RegExp(offender.user.displayName)).click();
  await phone.getButton('Report name').click();
  await phone.getText('Spam or advertising').click();
  await saveScreenshot(phone, 'support-report');
  await phone.getButton('Send report').click();
  await captureState(phone, 'support-report-sent', 'Player name report');
});

test('queue', async ({ phone }) => {
  const operator = await createOperator();
  await seedContent();
  const saver = await createPlayer('Maximiliana_Woodward', { xpBalance: 1_254_300 });
  await createTicket(saver, {
    category: 'redemption',
    subject: 'My gift card has not arrived yet and I need it for a birthday present on Sunday',
    body: 'I asked for it yesterday. Is anything else needed from me?',
    redemptionId: (await redeemReward(saver, 'giftCard')).id,
  });
  await advanceServerClock(5 * 3600);
  const reporter = await createPlayer('Imani');
  const { user: reportedUser } = await createPlayer('FreeXpHere');
  await callApi(reporter, 'POST /name-reports', { reason: 'advertising', userId: reportedUser.id });
  await advanceServerClock(2 * 3600);
  await openTicketQueue(phone, operator);
  await captureState(phone, 'ticket-queue', 'Player name report');

  await phone.getButton(/^Player name report/).click();
  await captureState(phone, 'ticket-review-report', reportedUser.displayName);
  await phone.getButton('Back').click();

  await phone.getButton(/^My gift card/).click();
  await sendReply(phone, "Nothing else is needed. I'm sending it now.");
  await expect(phone.getText(/^Sent /)).toBeVisible();
  await captureState(phone, 'ticket-review', 'Answered');
  await phone.getButton('Ticket details').click();
  await captureState(phone, 'ticket-review-details', 'About this ticket');
});
