import type { Route } from '@playwright/test';

import { earnXp } from '../support/arenas';
import {
  advanceServerClock,
  callApi,
  createReturningUser,
  type TestUser,
} from '../support/devServer';
import { API_URL } from '../support/environment';
import { expect, test } from '../support/fixtures';
import { createUniqueName } from '../support/guestSteps';
import {
  clearTicketQueue,
  createTicket,
  openSupport,
  openTicketQueue,
  redeemGiftCard,
  sendReply,
} from '../support/tickets';

const ANSWER =
  'Gem Merge pays up to 50 XP a day, and you reached that at 11:40. It resets tonight.';

function createNamedUser(name: string, attributes: object = {}) {
  return createReturningUser({ displayName: createUniqueName(name), ...attributes });
}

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
  await openSupport(phone, await createReturningUser());
  await expect(phone.getText('How can we help?')).toBeVisible();
  await phone.saveScreenshot('support-empty');

  await phone.getButton('New ticket').click();
  await phone.saveScreenshot('support-form');
  await phone.getButton('Send ticket').click();
  await expect(phone.getText(/^Write a subject/)).toBeVisible();
  await phone.saveScreenshot('support-form-invalid');

  await phone.getLabelled('Subject').fill('My streak went back to day 1');
  await phone.getLabelled('Message').fill('I opened the app on Monday and again on Tuesday night.');
  await page.route('**/tickets', route => route.abort(), { times: 1 });
  await phone.getButton('Send ticket').click();
  await expect(phone.getButton('Try again')).toBeVisible();
  await phone.saveScreenshot('support-form-failed');

  await phone.getButton('Try again').click();
  await expect(phone.getLabelled('Your reply')).toBeVisible();
  await phone.saveScreenshot('support-thread-open');
});

test('threads', async ({ phone, page }) => {
  const player = await createReturningUser();
  const closedTicketId = await createTicket(player, {
    category: 'account',
    subject: 'Moving to a new phone',
    body: 'Will I keep my XP and my streak?',
  });
  await callApi(player, `POST /tickets/${closedTicketId}/close`);
  await advanceServerClock(5 * 3600);
  await createAnsweredTicket(player, await createReturningUser({ role: 'operator' }));
  await openSupport(phone, player);
  await expect(phone.getText('Answered')).toBeVisible();
  await phone.saveScreenshot('support-list');

  await phone.getButton(/^Missing XP/).click();
  await expect(phone.getText(ANSWER)).toBeVisible();
  await phone.saveScreenshot('support-thread-answered');

  await page.route('**/messages', route => route.abort(), { times: 1 });
  await sendReply(phone, 'That explains it, thank you! Is the limit the same for every game?');
  await expect(phone.getButton('Try again')).toBeVisible();
  await phone.saveScreenshot('support-thread-failed');
  await phone.getButton('Try again').click();
  await expect(phone.getText('Open')).toBeVisible();

  await phone.setAirplaneMode(true);
  await expect(phone.getText("You're offline")).toBeVisible();
  await phone.saveScreenshot('support-thread-offline');
  await phone.setAirplaneMode(false);

  await phone.getButton('Close ticket').click();
  await expect(phone.getButton('Keep it open')).toBeInViewport();
  await phone.saveScreenshot('support-thread-close');
  await phone.getButton('Yes, close it').click();
  await expect(phone.getButton('Reopen ticket')).toBeVisible();
  await phone.saveScreenshot('support-thread-closed');
});

test('thread that does not load', async ({ phone, page }) => {
  const player = await createReturningUser();
  await createAnsweredTicket(player, await createReturningUser({ role: 'operator' }));
  await openSupport(phone, player);
  const heldRoute = new Promise<Route>(resolve => page.route(/tickets\/.+\/messages/, resolve));

  await phone.getButton(/^Missing XP/).click();
  await expect(phone.getLabelled('Loading')).toBeVisible();
  await phone.saveScreenshot('support-thread-loading');

  await (await heldRoute).abort();
  await expect(phone.getText("That didn't load")).toBeVisible();
  await phone.saveScreenshot('support-thread-error');
});

test('get help', async ({ phone }) => {
  const player = await createReturningUser({ xpBalance: 6000 });
  await redeemGiftCard(player);
  await phone.launchAs(player);
  await phone.getTab('Wallet').click();
  await phone.getTab('Requests').click();
  await phone.getButton(/gift card/i).click();
  await phone.getButton('Get help with this reward').click();
  await expect(phone.getText(/^\$5 gift card/i)).toBeVisible();
  await phone.saveScreenshot('support-form-linked');
});

test('appeal', async ({ phone, page }) => {
  await page.route(`${API_URL}/home`, async route => {
    const response = await route.fetch();
    const home = await response.json();
    Object.assign(home.user, { status: 'suspended', suspensionReason: 'Games played by a bot.' });
    await route.fulfill({ response, json: home });
  });
  await phone.launchAs(await createReturningUser());
  await phone.getButton('Appeal').click();
  await expect(phone.getButton('Send ticket')).toBeVisible();
  await phone.saveScreenshot('support-form-appeal');
});

test('name report', async ({ phone }) => {
  const offender = await createNamedUser('CheapXpShop');
  await earnXp(await createReturningUser({ role: 'operator' }), offender, 5000);
  await phone.launchAs(await createReturningUser());
  await phone.getTab('Arena').click();
  await phone.getButton(/Weekly leaderboard/).click();
  await phone.getButton(new RegExp(offender.user.displayName)).click();
  await phone.getButton('Report name').click();
  await phone.getText('Spam or advertising').click();
  await phone.saveScreenshot('support-report');
  await phone.getButton('Send report').click();
  await expect(phone.getText('Player name report')).toBeVisible();
  await phone.saveScreenshot('support-report-sent');
});

test('queue', async ({ phone }) => {
  const operator = await createReturningUser({ role: 'operator' });
  await clearTicketQueue(operator);
  await openTicketQueue(phone, operator);
  await expect(phone.getText('No one is waiting')).toBeVisible();
  await phone.saveScreenshot('ticket-queue-empty');

  const saver = await createNamedUser('MaximilianaWood', { xpBalance: 1_254_300 });
  await createTicket(saver, {
    category: 'redemption',
    subject: 'My gift card has not arrived yet and I need it for a birthday present on Sunday',
    body: 'I asked for it yesterday. Is anything else needed from me?',
    redemptionId: (await redeemGiftCard(saver)).id,
  });
  await phone.advanceClocks(5 * 3600);
  const reporter = await createNamedUser('Imani', { xpBalance: 3420 });
  const { user: reportedUser } = await createNamedUser('FreeXpHere');
  await callApi(reporter, 'POST /name-reports', { reason: 'advertising', userId: reportedUser.id });
  await phone.advanceClocks(2 * 3600);
  await expect(phone.getText('Player name report')).toBeVisible();
  await expect(phone.getButton('Dismiss notification')).toBeHidden();
  await phone.saveScreenshot('ticket-queue');

  await phone.getButton(/^Player name report/).click();
  await expect(phone.getText(reportedUser.displayName)).toBeVisible();
  await phone.saveScreenshot('ticket-review-report');
  await phone.getButton('Back').click();

  await phone.getButton(/^My gift card/).click();
  await sendReply(phone, "Nothing else is needed. I'm sending it now.");
  await expect(phone.getText(/^Sent /)).toBeVisible();
  await expect(phone.getText('Answered')).toBeVisible();
  await phone.saveScreenshot('ticket-review');
  await phone.getButton('Ticket details').click();
  await expect(phone.getText('About this ticket')).toBeInViewport();
  await phone.saveScreenshot('ticket-review-details');
});
