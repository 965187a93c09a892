import type { Reward } from '../../src/store/api/generatedApi';
import { advanceServerClock, callApi, type TestUser } from '../support/devServer';
import { openRedemptionQueue, openWallet, searchQueue } from '../support/redemptions';
import { captureOffline, captureState } from './support/capture';
import { expect, seedContent, test } from './support/fixtures';
import { createOperator, createPlayer, redeemReward } from './support/users';

const REJECTION_REASON = "This number isn't on a prepaid plan, so it can't be topped up.";

let operator: TestUser;

async function sendOperatorAction(redemptionId: string, action: string, body?: object) {
  await advanceServerClock(4_100);
  await callApi(operator, `POST /operator/redemptions/${redemptionId}/${action}`, body);
}

test.beforeEach(async () => {
  await seedContent();
  operator = await createOperator();
});

test('a week of earning', async ({ phone }) => {
  const player = await createPlayer('NovaRider', { xpBalance: 2750 });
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
  await captureState(phone, 'wallet-home-goal', /at your pace/);
  await phone.getTab('Wallet').click();
  await expect(phone.getText(/in the last 7 days/)).toBeVisible();
  await captureState(phone, 'wallet-rewards-below-minimum', /XP to go/);
  await phone.getTab('Activity').click();
  await captureState(phone, 'wallet-activity', 'Yesterday');
  await phone
    .getButton(/^Mining run/)
    .first()
    .click();
  await captureState(phone, 'wallet-receipt', 'Balance after');
  await phone.getButton('Back').click();
  await phone.getText('XP out').click();
  await captureState(phone, 'wallet-activity-filtered', 'Nothing here yet');
});

test('redeeming', async ({ phone }) => {
  await phone.launchAs(await createPlayer('Juno', { xpBalance: 11_240 }));
  await captureState(phone, 'wallet-home-goal-reached', 'See rewards');
  await phone.getTab('Wallet').click();
  await captureState(phone, 'wallet-rewards-affordable', 'Redeem');
  await captureOffline(phone, 'wallet-rewards-offline');

  await phone.getButton('Redeem $5 gift card').first().click();
  await captureState(phone, 'redeem-gift-card', 'Continue');
  await phone.getButton('Dismiss').click({ position: { x: 10, y: 10 } });
  await phone.getButton('Redeem $5 top-up').click();
  await phone.getLabelled('Phone number').fill('(202) 555-0188');
  await phone.getButton('Continue').click();
  await captureState(phone, 'redeem-top-up-invalid', /your country code/);
  await phone.getLabelled('Phone number').fill('+1 (202) 555-0188');
  await phone.getButton('Continue').click();
  await captureState(phone, 'redeem-confirm', 'Change phone number');

  await phone.page.route('**/redemptions', route => route.abort(), { times: 1 });
  await phone.getButton('Redeem for 5,000 XP').click();
  await captureState(phone, 'redeem-failure', 'Try again');
  await phone.getButton('Try again').click();
  await captureState(phone, 'redeem-done', 'Done');
  await phone.getButton('Done').click();
  await captureState(phone, 'wallet-rewards-pending', /once we've reviewed/);
});

test('a changed price', async ({ phone, page }) => {
  await page.route(
    '**/catalogue',
    async route => {
      const response = await route.fetch();
      const catalogue = await response.json();
      catalogue.items.find((item: Reward) => item.type === 'payment').xpCost = 9000;
      await route.fulfill({ response, json: catalogue });
    },
    { times: 1 },
  );
  await openWallet(phone, await createPlayer('NovaRider', { xpBalance: 1_234_567 }));
  await phone.getButton('Redeem $10 payment').click();
  await phone.getLabelled('Payment handle').fill('@novarider');
  await captureState(phone, 'redeem-payment', 'Continue');
  await phone.getButton('Continue').click();
  await phone.getButton('Redeem for 9,000 XP').click();
  await captureState(phone, 'redeem-price-changed', 'Use the new price');
});

test('a request in each state', async ({ phone }) => {
  const player = await createPlayer('Amara', { xpBalance: 22_920 });
  const cancelled = await redeemReward(player, 'giftCard');
  await callApi(player, `POST /redemptions/${cancelled.id}/cancel`);
  const rejected = await redeemReward(player, 'topUp', '+12025550147');
  await sendOperatorAction(rejected.id, 'reject', { reason: REJECTION_REASON });
  const paid = await redeemReward(player, 'giftCard');
  await sendOperatorAction(paid.id, 'approve');
  await sendOperatorAction(paid.id, 'pay', { fulfilmentReference: '7KQD-92MX-4TLP' });
  const approved = await redeemReward(player, 'payment', '@amara');
  await sendOperatorAction(approved.id, 'approve');
  await redeemReward(player, 'topUp', '+12025550188');

  await openWallet(phone, player);
  await phone.getTab('Requests').click();
  await captureState(phone, 'wallet-requests', 'Pending');
  for (const state of ['Cancelled', 'Rejected', 'Paid', 'Approved', 'Pending']) {
    await phone.getText(state).click();
    await captureState(phone, `redemption-${state.toLowerCase()}`, 'Requested');
    await phone.getButton('Back').click();
  }
  await phone.getText('Pending').click();
  await phone.getButton('Cancel request').click();
  await captureState(phone, 'redemption-cancel', 'Keep request');
});

test("the operator's queue", async ({ phone }) => {
  const player = await createPlayer('The_WanderingMammoth', { xpBalance: 9800 });
  await advanceServerClock(86_400);
  await callApi(player, 'POST /streak/claim');
  const { id } = await redeemReward(player, 'giftCard', 'wandering.mammoth.rewards@example.com');
  for (const name of ['xx_grind', 'Tomasz']) {
    await advanceServerClock(5 * 3600);
    await redeemReward(await createPlayer(name, { xpBalance: 5400 }), 'topUp', '+12025550147');
  }
  await advanceServerClock(2 * 3600);

  await openRedemptionQueue(phone, await createOperator('NightKeeper'));
  await captureState(phone, 'queue-pending', 'Approve');
  await phone.getButton('Reject').first().click();
  await phone.getLabelled('Reason').fill(REJECTION_REASON);
  await captureState(phone, 'queue-reject', 'Not now');
  await phone.getButton('Not now').click();

  await sendOperatorAction(id, 'approve');
  await phone.getTab('Approved').click();
  await captureState(phone, 'queue-approved', 'Take over');
  await searchQueue(phone, player.user.displayName);
  await phone.getButton('Take over').click();
  await captureState(phone, 'queue-take-over', 'Not now');
  await phone.getButton('Assign to me').click();

  await phone.getText(player.user.displayName).click();
  await expect(phone.getText("It's yours to pay.")).toBeHidden();
  await captureState(phone, 'queue-review', 'XP by source');
  await phone.getButton('Mark paid').click();
  await phone.getLabelled('Gift code').fill('7KQD-92MX-4TLP');
  await captureState(phone, 'queue-mark-paid', 'Not now');
  await phone.getButton('Confirm payment').click();
  await captureState(phone, 'queue-review-paid', 'Correct gift code');

  await expect(phone.getText('Marked as paid')).toBeHidden();
  await phone.getButton('Back').click();
  await captureState(phone, 'queue-search-empty', 'No matches');
  await phone.getButton('Close search').click();
  await phone.getTab('Done').click();
  await captureState(phone, 'queue-done', 'Paid');
});
