import { callApi, createReturningUser } from './support/devServer';
import { expect, test } from './support/fixtures';
import type { Phone } from './support/Phone';
import { requestGiftCard } from './support/redemptions';
import {
  clearTicketQueue,
  createTicket,
  openSupport,
  openTicketQueue,
  sendReply,
  TICKET_REQUEST,
} from './support/tickets';

async function openEmptyQueue(phone: Phone) {
  const operator = await createReturningUser({ role: 'operator' });
  await clearTicketQueue(operator);
  await openTicketQueue(phone, operator);
  await expect(phone.getText('No one is waiting')).toBeVisible();
}

test('acceptance 10: a reply marks a ticket answered and notifies the player', async ({
  phone,
  secondPhone: operatorPhone,
}) => {
  await openEmptyQueue(operatorPhone);
  await openSupport(phone, await createReturningUser());

  await phone.getButton('New ticket').click();
  await phone.getLabelled('Subject').fill(TICKET_REQUEST.subject);
  await phone.getLabelled('Message').fill(TICKET_REQUEST.body);
  await phone.getButton('Send ticket').click();
  await expect(phone.getLabelled('Your reply')).toBeVisible();
  await phone.getButton('Back').click();
  await expect(phone.getButton(/^Missing game XP/)).toContainText('Open');

  await operatorPhone.getButton(/^Missing game XP/).click();
  await sendReply(operatorPhone, 'Which game was it?');

  await expect(phone.getButton(/^Support replied/)).toBeVisible();
  await phone.getButton('Dismiss notification').click();
  await expect(phone.getButton(/^Missing game XP/)).toContainText('Answered');
});

test("a reply's notification opens its thread", async ({ phone }) => {
  const player = await createReturningUser();
  const ticketId = await createTicket(player);
  const operator = await createReturningUser({ role: 'operator' });
  await phone.launchAs(player);
  await callApi(operator, `POST /operator/tickets/${ticketId}/messages`, { body: 'Which game?' });
  await phone.getButton('Dismiss notification').click();

  await phone.getButton('Inbox, 1 unread').click();
  await phone.getButton(/Support replied/).click();

  await expect(phone.getText('Which game?')).toBeVisible();
});

test.describe('with a thread open on both phones', () => {
  test.beforeEach(async ({ phone, secondPhone: operatorPhone }) => {
    await openEmptyQueue(operatorPhone);
    const player = await createReturningUser();
    await createTicket(player);
    await openSupport(phone, player);
    await phone.getButton(/^Missing game XP/).click();
    await operatorPhone.getButton(/^Missing game XP/).click();
    await phone.getLabelled('Your reply').waitFor();
    await operatorPhone.getLabelled('Your reply').waitFor();
  });

  test("the player receives the operator's reply", async ({
    phone,
    secondPhone: operatorPhone,
  }) => {
    await sendReply(operatorPhone, 'Which game was it?');

    await expect(phone.getText('Which game was it?')).toBeVisible();
  });

  test("the operator receives the player's reply", async ({
    phone,
    secondPhone: operatorPhone,
  }) => {
    await sendReply(phone, 'It was Gem Merge.');

    await expect(operatorPhone.getText('It was Gem Merge.')).toBeVisible();
  });

  test('the player reopens a ticket that the operator closed', async ({
    phone,
    secondPhone: operatorPhone,
  }) => {
    await operatorPhone.getButton('Close ticket').click();
    await operatorPhone.getButton('Yes, close it').click();
    await operatorPhone.getButton('Reopen ticket').waitFor();

    await phone.getButton('Reopen ticket').click();

    await expect(operatorPhone.getLabelled('Your reply')).toBeVisible();
  });
});

test('a long thread opens at its newest message and scrolls back to its first', async ({
  phone,
  page,
}) => {
  const player = await createReturningUser();
  const ticketId = await createTicket(player);
  for (let index = 1; index <= 70; index += 1) {
    await callApi(player, `POST /tickets/${ticketId}/messages`, { body: `Follow-up ${index}` });
  }
  await openSupport(phone, player);

  await phone.getButton(/^Missing game XP/).click();
  await expect(phone.getText('Follow-up 69')).toBeInViewport();
  await expect(phone.getText('Follow-up 1')).toHaveCount(0);

  await expect(async () => {
    await page.mouse.wheel(0, -1500);
    await expect(phone.getText(TICKET_REQUEST.body)).toBeInViewport({ timeout: 300 });
  }).toPass({ intervals: [0], timeout: 60_000 });
});

test('"Get help" shows the operator the ledger entry', async ({
  phone,
  secondPhone: operatorPhone,
}) => {
  await openEmptyQueue(operatorPhone);
  const player = await createReturningUser({ xpBalance: 750 });
  const [entry] = (await callApi(player, 'GET /ledger')).items;
  await phone.launchAs(player);
  await phone.getTab('Wallet').click();
  await phone.getTab('Activity').click();
  await phone.getText(entry.description).click();

  await phone.getButton('Get help').click();
  await phone.getLabelled('Message').fill('Where did this XP come from?');
  await phone.getButton('Send ticket').click();

  await operatorPhone.getButton(/^Help with my balance/).click();
  await expect(operatorPhone.getText('+750')).toBeVisible();
});

test('"Get help" leads the operator to the redemption', async ({
  phone,
  secondPhone: operatorPhone,
}) => {
  await openEmptyQueue(operatorPhone);
  const player = await createReturningUser({ xpBalance: 6000 });
  await requestGiftCard(player);
  await phone.launchAs(player);
  await phone.getTab('Wallet').click();
  await phone.getTab('Requests').click();
  await phone.getButton(/gift card/i).click();

  await phone.getButton('Get help with this reward').click();
  await phone.getLabelled('Message').fill('When will my gift card arrive?');
  await phone.getButton('Send ticket').click();

  await operatorPhone.getButton(/^Help with my reward/).click();
  await operatorPhone.getButton(/^\$5 gift card/i).click();
  await expect(operatorPhone.getText('Review request')).toBeVisible();
  await expect(operatorPhone.getText(player.user.displayName)).toBeVisible();
});
