import { callApi, createReturningUser, getLatestMail, type TestUser } from './support/devServer';
import { API_URL } from './support/environment';
import { expect, test } from './support/fixtures';
import type { Phone } from './support/Phone';
import {
  findOrCreateReward,
  openRedemptionQueue,
  openWallet,
  requestReward,
  searchQueue,
} from './support/redemptions';

const PRICE = { valueCents: 500, currency: 'USD', xpCost: 5000 };
const GIFT_CARD = { type: 'giftCard', name: 'Book token', ...PRICE } as const;
const TOP_UP = { type: 'topUp', name: 'Airtime', ...PRICE } as const;

async function redeemGiftCard(phone: Phone) {
  await phone.getButton('Redeem $5 Book token').click();
  await phone.getButton('Continue').click();
  await phone.getButton('Redeem for 5,000 XP').click();
}

async function openQueueAtPlayer(phone: Phone, player: TestUser) {
  await openRedemptionQueue(phone, await createReturningUser({ role: 'operator' }));
  await searchQueue(phone, player.user.displayName);
  await expect(phone.getButton('Approve')).toHaveCount(1);
}

test.beforeAll(() => findOrCreateReward(GIFT_CARD));

test('acceptance 8: at 4,900 XP every redeem button is disabled', async ({ phone, page }) => {
  await openWallet(phone, await createReturningUser({ xpBalance: 4900 }));

  await expect(phone.getButton('Redeem $5 Book token: 100 XP to go')).toBeDisabled();
  await expect(page.getByRole('button', { name: /^Redeem/, disabled: false })).toHaveCount(0);
});

test('acceptance 8: redeeming at 6,000 XP leaves 1,000 XP and a pending request', async ({
  phone,
}) => {
  await openWallet(phone, await createReturningUser({ xpBalance: 6000 }));

  await redeemGiftCard(phone);
  await phone.getButton('Done').click();
  await phone.getTab('Requests').click();

  await expect(phone.getLabelled('Your balance: 1,000 XP')).toBeVisible();
  await expect(phone.getButton(/^\$5 Book token.*Pending/)).toBeVisible();
});

test('acceptance 9: a rejection refunds the cost and shows its reason in the history', async ({
  phone,
  secondPhone: operatorPhone,
}) => {
  const player = await createReturningUser({ xpBalance: 6000 });
  await requestReward(player, await findOrCreateReward(GIFT_CARD));
  await openWallet(phone, player);
  await phone.getTab('Requests').click();
  await openQueueAtPlayer(operatorPhone, player);

  await operatorPhone.getButton('Reject').click();
  await operatorPhone.getLabelled('Reason').fill('Mail to this address bounces.');
  await operatorPhone.getButton('Reject and refund').click();

  await expect(phone.getLabelled('Your balance: 6,000 XP')).toBeVisible();
  await expect(phone.getText('Mail to this address bounces.')).toBeVisible();
});

test('a player reads the code of a gift card that an operator has paid', async ({
  phone,
  secondPhone: operatorPhone,
}) => {
  const player = await createReturningUser({ xpBalance: 6000 });
  await openWallet(phone, player);
  await redeemGiftCard(phone);
  await phone.getButton('Track request').click();
  await openQueueAtPlayer(operatorPhone, player);

  await operatorPhone.getButton('Approve').click();
  await operatorPhone.getTab('Approved').click();
  await operatorPhone.getButton('Mark paid').click();
  await operatorPhone.getLabelled('Gift code').fill('7KQD-92MX-4TLP');
  await operatorPhone.getButton('Confirm payment').click();

  await expect(phone.getText('7KQD-92MX-4TLP')).toBeVisible();
  expect((await getLatestMail(player.email)).body).toContain('7KQD-92MX-4TLP');
});

test('"Try again" after a lost response charges once', async ({ phone, page }) => {
  const player = await createReturningUser({ xpBalance: 12_000 });
  await openWallet(phone, player);
  await page.route(
    `${API_URL}/redemptions`,
    async route => {
      await route.fetch();
      await route.abort();
    },
    { times: 1 },
  );
  await redeemGiftCard(phone);
  await expect(phone.getLabelled('Your balance: 7,000 XP')).toBeVisible();

  await phone.getButton('Try again').click();

  await expect(phone.getText('Request sent')).toBeVisible();
  expect((await callApi(player, 'GET /me')).xpBalance).toBe(7000);
});

test('a phone number is shown back in E.164 before confirming', async ({ phone }) => {
  await findOrCreateReward(TOP_UP);
  await openWallet(phone, await createReturningUser({ xpBalance: 6000 }));
  await phone.getButton('Redeem $5 Airtime').click();

  await phone.getLabelled('Phone number').fill('+1 (201) 555-0123');
  await phone.getButton('Continue').click();

  await expect(phone.getText('+12015550123')).toBeVisible();
});

test('the second operator to approve a request is told', async ({ phone }) => {
  const player = await createReturningUser({ xpBalance: 6000 });
  const { id } = await requestReward(player, await findOrCreateReward(GIFT_CARD));
  await openQueueAtPlayer(phone, player);
  const firstOperator = await createReturningUser({ role: 'operator' });
  await callApi(firstOperator, `POST /operator/redemptions/${id}/approve`);

  await phone.getButton('Approve').click();

  await expect(phone.getText('This request has already been handled.')).toBeVisible();
});
