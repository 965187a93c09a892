import { screen } from '@testing-library/react-native';

import { buildRedemption } from '../../../dev/memoryApi/redemptions';
import { createErrorResponse } from '../../../dev/memoryApi/routes';
import { pressControl } from '../../../test/appSteps';
import { sendNotification } from '../../../test/notificationSteps';
import { readStoredText } from '../../../test/testPhone';
import { createWalletPhone, openWallet } from '../../../test/walletSteps';

const CLOSED_AT = '2027-01-06T09:15:00Z';
const GIFT_CODE = '7KQD-92MX-4TLP';
const PAID_FIELDS = { state: 'paid', closedAt: CLOSED_AT, fulfilmentReference: GIFT_CODE };

async function openRedemption(redemption) {
  const phone = await createWalletPhone();
  phone.api.handlers['GET /redemptions'] = () => ({ items: [buildRedemption()], nextCursor: null });
  phone.api.handlers['GET /redemptions/:id'] = () => redemption;
  await openWallet(phone, 'Requests');
  await pressControl(/\$5 gift card/);
  return phone;
}

async function cancelRequest() {
  await pressControl('Cancel request');
  await pressControl('Cancel and refund');
}

test('the gift code can be copied', async () => {
  const phone = await openRedemption(buildRedemption(PAID_FIELDS));

  await pressControl('Copy gift code');

  expect(phone.services.clipboard.copyText).toHaveBeenCalledWith(GIFT_CODE);
});

test('a gift code on screen is not written to disk', async () => {
  const phone = await openRedemption(buildRedemption(PAID_FIELDS));

  expect(screen.getByText(GIFT_CODE)).toBeOnTheScreen();
  expect(readStoredText(phone)).not.toContain(GIFT_CODE);
});

test('a rejected request shows its reason', async () => {
  await openRedemption(
    buildRedemption({ state: 'rejected', closedAt: CLOSED_AT, reason: 'The address bounced.' }),
  );

  expect(screen.getByText('The address bounced.')).toBeOnTheScreen();
});

describe('an approved request', () => {
  beforeEach(async () => {
    await openRedemption(buildRedemption({ state: 'approved' }));
  });

  test('shows its state', () => {
    expect(screen.getByText('Being prepared')).toBeOnTheScreen();
  });

  test('cannot be cancelled', () => {
    expect(screen.queryByRole('button', { name: 'Cancel request' })).toBeNull();
  });
});

test('a cancelled request shows its refund', async () => {
  const redemption = buildRedemption();
  const phone = await openRedemption(redemption);
  phone.api.handlers['POST /redemptions/:id/cancel'] = () =>
    Object.assign(redemption, { state: 'cancelled', closedAt: CLOSED_AT });

  await cancelRequest();

  expect(screen.getByText('5,000 XP refunded')).toBeOnTheScreen();
});

test('a cancellation that comes too late is reported', async () => {
  const phone = await openRedemption(buildRedemption());
  phone.api.handlers['POST /redemptions/:id/cancel'] = () =>
    createErrorResponse(409, 'redemption_state_changed');

  await cancelRequest();

  expect(screen.getByText('This request has already been handled.')).toBeOnTheScreen();
});

test('the code appears when a notification reports the payment', async () => {
  const redemption = buildRedemption({ state: 'approved' });
  const phone = await openRedemption(redemption);
  Object.assign(redemption, PAID_FIELDS);

  await sendNotification(phone, { kind: 'redemptionChanged', refId: redemption.id });

  expect(screen.getByText(GIFT_CODE)).toBeOnTheScreen();
});
