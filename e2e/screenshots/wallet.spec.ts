import { randomInt } from 'node:crypto';

import type { Reward } from '../../src/store/api/generatedApi';
import {
  advanceServerClock,
  callApi,
  createReturningUser,
  type TestUser,
} from '../support/devServer';
import { API_URL } from '../support/environment';
import { expect, test } from '../support/fixtures';
import type { Phone } from '../support/Phone';
import {
  findOrCreateReward,
  openRedemptionQueue,
  openWallet,
  requestReward,
  searchQueue,
} from '../support/redemptions';

const REJECTION_REASON = "This number isn't on a prepaid plan, so it can't be topped up.";

let giftCard: Reward;
let topUp: Reward;
let payment: Reward;
let operator: TestUser;

function createNamedUser(name: string, attributes: object) {
  return createReturningUser({ displayName: `${name}${randomInt(1000, 9999)}`, ...attributes });
}

function findDollarReward(type: Reward['type'], name: string, valueCents: number, xpCost: number) {
  return findOrCreateReward({ type, name, valueCents, currency: 'USD', xpCost });
}

async function sendOperatorAction(redemptionId: string, action: string, body?: object) {
  await advanceServerClock(4_100);
  await callApi(operator, `POST /operator/redemptions/${redemptionId}/${action}`, body);
}

async function captureWithText(phone: Phone, text: string | RegExp, screenshotName: string) {
  await expect(phone.getText(text).last()).toBeVisible();
  await phone.saveScreenshot(screenshotName);
}

async function captureSheet(phone: Phone, lastButtonName: string, screenshotName: string) {
  await expect(phone.getButton(lastButtonName)).toBeInViewport({ ratio: 1 });
  await phone.saveScreenshot(screenshotName);
}

test.beforeAll(async () => {
  giftCard = await findDollarReward('giftCard', 'Gift card', 500, 5000);
  topUp = await findDollarReward('topUp', 'Top-up', 500, 5000);
  payment = await findDollarReward('payment', 'Payment', 1000, 9500);
  await findDollarReward('giftCard', 'Gift card', 1500, 14_000);
  operator = await createNamedUser('Keeper', { role: 'operator' });
});

test('a week of earning', async ({ phone }) => {
  const player = await createNamedUser('Nova', { xpBalance: 2750, ticketBalance: 12 });
  for (const miningRunCount of [1, 2, 0, 1, 0, 2, 1]) {
    await advanceServerClock((24 - 8 * miningRunCount) * 3600);
    for (let runIndex = 0; runIndex < miningRunCount; runIndex += 1) {
      await callApi(player, 'POST /mining/start');
      await advanceServerClock(8 * 3600);
      await callApi(player, 'POST /mining/claim');
    }
    await callApi(player, 'POST /streak/claim');
  }
  await phone.launchAs(player);
  await captureWithText(phone, /at your pace/, 'wallet-home-goal');
  await phone.getTab('Wallet').click();
  await expect(phone.getText(/in the last 7 days/)).toBeVisible();
  await captureWithText(phone, /XP to go/, 'wallet-rewards-below-minimum');
  await phone.getTab('Activity').click();
  await captureWithText(phone, 'Yesterday', 'wallet-activity');
  await phone
    .getButton(/^Mining run/)
    .first()
    .click();
  await captureWithText(phone, 'Balance after', 'wallet-receipt');
  await phone.getButton('Back').click();
  await phone.getText('XP out').click();
  await captureWithText(phone, 'Nothing here yet', 'wallet-activity-empty');
  await phone.getTab('Requests').click();
  await captureWithText(phone, 'No requests yet', 'wallet-requests-empty');
});

test('loading, failure and offline', async ({ phone, page }) => {
  const catalogueFailure = new Promise<() => Promise<void>>(resolve => {
    page.route(`${API_URL}/catalogue`, route => resolve(() => route.abort()), { times: 1 });
  });
  await openWallet(phone, await createReturningUser({ xpBalance: 1_234_567 }));
  await captureWithText(phone, /in the last 7 days/, 'wallet-rewards-loading');
  const failCatalogueRequest = await catalogueFailure;
  await failCatalogueRequest();
  await captureWithText(phone, "That didn't load", 'wallet-rewards-failure');
  await phone.getButton('Try again').click();
  await expect(phone.getButton('Redeem $10 payment')).toBeEnabled();
  await phone.setAirplaneMode(true);
  await captureWithText(phone, "You're offline", 'wallet-rewards-offline');
});

test('redeeming', async ({ phone }) => {
  await phone.launchAs(await createNamedUser('Juno', { xpBalance: 11_240, ticketBalance: 12 }));
  await captureWithText(phone, 'See rewards', 'wallet-home-goal-reached');
  await phone.getTab('Wallet').click();
  await captureWithText(phone, 'Redeem', 'wallet-rewards-affordable');

  await phone.getButton('Redeem $5 gift card').first().click();
  await captureSheet(phone, 'Continue', 'redeem-gift-card');
  await phone.getButton('Dismiss').click({ position: { x: 10, y: 10 } });
  await phone.getButton('Redeem $5 top-up').click();
  await phone.getLabelled('Phone number').fill('(202) 555-0188');
  await phone.getButton('Continue').click();
  await captureWithText(phone, /your country code/, 'redeem-top-up-invalid');
  await phone.getLabelled('Phone number').fill('+1 (202) 555-0188');
  await phone.getButton('Continue').click();
  await captureSheet(phone, 'Change phone number', 'redeem-confirm');

  await phone.page.route(`${API_URL}/redemptions`, route => route.abort(), { times: 1 });
  await phone.getButton('Redeem for 5,000 XP').click();
  await captureSheet(phone, 'Try again', 'redeem-failure');
  await phone.getButton('Try again').click();
  await captureSheet(phone, 'Done', 'redeem-done');
  await phone.getButton('Done').click();
  await captureWithText(phone, /once we've reviewed/, 'wallet-rewards-pending');
});

test('a changed price', async ({ phone, page }) => {
  await page.route(
    `${API_URL}/catalogue`,
    async route => {
      const response = await route.fetch();
      const items = [giftCard, { ...payment, xpCost: 9000 }];
      await route.fulfill({ response, json: { ...(await response.json()), items } });
    },
    { times: 1 },
  );
  await openWallet(phone, await createReturningUser({ xpBalance: 11_240 }));
  await phone.getButton('Redeem $10 payment').click();
  await phone.getLabelled('Payment handle').fill('@novarider');
  await captureSheet(phone, 'Continue', 'redeem-payment');
  await phone.getButton('Continue').click();
  await phone.getButton('Redeem for 9,000 XP').click();
  await captureSheet(phone, 'Use the new price', 'redeem-price-changed');
});

test('a request in each state', async ({ phone }) => {
  const player = await createNamedUser('Amara', { xpBalance: 22_920 });
  const cancelled = await requestReward(player, giftCard, 'amara@example.com');
  await callApi(player, `POST /redemptions/${cancelled.id}/cancel`);
  const rejected = await requestReward(player, topUp, '+12025550147');
  await sendOperatorAction(rejected.id, 'reject', { reason: REJECTION_REASON });
  const paid = await requestReward(player, giftCard, 'amara@example.com');
  await sendOperatorAction(paid.id, 'approve');
  await sendOperatorAction(paid.id, 'pay', { fulfilmentReference: '7KQD-92MX-4TLP' });
  const approved = await requestReward(player, payment, '@amara');
  await sendOperatorAction(approved.id, 'approve');
  await requestReward(player, topUp, '+12025550188');

  await openWallet(phone, player);
  await phone.getTab('Requests').click();
  await captureWithText(phone, 'Pending', 'wallet-requests');
  for (const state of ['Cancelled', 'Rejected', 'Paid', 'Approved', 'Pending']) {
    await phone.getText(state).click();
    await captureWithText(phone, 'Requested', `redemption-${state.toLowerCase()}`);
    await phone.getButton('Back').click();
  }
  await phone.getText('Pending').click();
  await phone.getButton('Cancel request').click();
  await captureSheet(phone, 'Keep request', 'redemption-cancel');
});

test("the operator's queue", async ({ phone }) => {
  const player = await createNamedUser('WanderingMammoth', { xpBalance: 9800 });
  await advanceServerClock(86_400);
  await callApi(player, 'POST /streak/claim');
  const { id } = await requestReward(player, giftCard, 'wandering.mammoth.rewards@example.com');
  await advanceServerClock(7200);

  await openRedemptionQueue(phone, await createNamedUser('Ren', { role: 'operator' }));
  await captureWithText(phone, 'Approve', 'queue-pending');
  await phone.getButton('Reject').first().click();
  await phone.getLabelled('Reason').fill(REJECTION_REASON);
  await captureSheet(phone, 'Not now', 'queue-reject');
  await phone.getButton('Not now').click();

  await sendOperatorAction(id, 'approve');
  await phone.getTab('Approved').click();
  await captureWithText(phone, 'Take over', 'queue-approved');
  await searchQueue(phone, player.user.displayName);
  await phone.getButton('Take over').click();
  await captureSheet(phone, 'Not now', 'queue-take-over');
  await phone.getButton('Assign to me').click();

  await phone.getText(player.user.displayName).click();
  await expect(phone.getText("It's yours to pay.")).toBeHidden();
  await captureWithText(phone, 'XP by source', 'queue-review');
  await phone.getButton('Mark paid').click();
  await phone.getLabelled('Gift code').fill('7KQD-92MX-4TLP');
  await captureSheet(phone, 'Not now', 'queue-mark-paid');
  await phone.getButton('Confirm payment').click();
  await captureWithText(phone, 'Correct gift code', 'queue-review-paid');

  await expect(phone.getText('Marked as paid')).toBeHidden();
  await phone.getButton('Back').click();
  await captureWithText(phone, 'No matches', 'queue-search-empty');
  await phone.getButton('Close search').click();
  await phone.getTab('Done').click();
  await captureWithText(phone, 'Paid', 'queue-done');
});
