import { screen } from '@testing-library/react-native';

import { buildRedemption, buildReward } from '../../../dev/memoryApi/redemptions';
import { createErrorResponse } from '../../../dev/memoryApi/routes';
import { fillField, pressControl } from '../../../test/appSteps';
import { createWalletPhone, openWallet } from '../../../test/walletSteps';

const CHECK_ROUTE = 'POST /redemptions/destination/check';
const TOP_UP = buildReward({ type: 'topUp', name: 'Top-up' });
const PAYMENT = buildReward({ type: 'payment', name: 'Payment' });

async function openSheet(reward = buildReward()) {
  const phone = await createWalletPhone({ reward });
  await openWallet(phone);
  await pressControl(/^Redeem \$5/);
  return phone;
}

async function submitDestination(label, text) {
  await fillField(label, text);
  await pressControl('Continue');
}

async function confirmGiftCard() {
  await submitDestination('E-mail', 'friend@example.com');
  await pressControl('Redeem for 5,000 XP');
}

async function confirmAfterPriceChange(xpCost) {
  const phone = await openSheet();
  phone.catalogue.items = [buildReward({ xpCost })];
  phone.api.handlers['POST /redemptions'] = ({ body }) =>
    body.expectedXpCost === xpCost ? buildRedemption() : createErrorResponse(409, 'price_changed');
  await confirmGiftCard();
}

test("a gift card's destination starts as the account's e-mail", async () => {
  const phone = await openSheet();

  expect(screen.getByLabelText('E-mail')).toHaveDisplayValue(phone.api.home.user.email);
});

test.each([
  ['E-mail', 'nova@example', /like name@example.com/, buildReward()],
  ['Phone number', '201 555 0123', /your country code/, TOP_UP],
  ['Payment handle', ' ab ', /at least 3 characters/, PAYMENT],
])('the %s field refuses "%s"', async (label, text, expectedMessage, reward) => {
  await openSheet(reward);

  await submitDestination(label, text);

  expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
});

test('an address typed with an ideographic full stop reaches the server', async () => {
  const phone = await openSheet();

  await submitDestination('E-mail', 'nova@example。com');

  expect(phone.api.listRequests(CHECK_ROUTE)).toHaveLength(1);
});

test('a number that the server refuses is reported beside the field', async () => {
  const phone = await openSheet(TOP_UP);
  phone.api.handlers[CHECK_ROUTE] = () => createErrorResponse(422, 'validation_failed');

  await submitDestination('Phone number', '+1 201');

  expect(screen.getByRole('alert')).toHaveTextContent(/Check the digits/);
});

test('the confirmation shows the number as the server normalized it', async () => {
  const phone = await openSheet(TOP_UP);
  phone.api.handlers[CHECK_ROUTE] = () => ({ destination: '+12015550123' });

  await submitDestination('Phone number', '\u202a+1 (201) 555\u20110123\u202c');

  expect(screen.getByText('+12015550123')).toBeOnTheScreen();
});

test('a confirmed request is reported as sent', async () => {
  await openSheet();

  await confirmGiftCard();

  expect(screen.getByText('Request sent')).toBeOnTheScreen();
});

describe('the retry after a 5xx', () => {
  let phone;

  beforeEach(async () => {
    phone = await openSheet();
    phone.api.handlers['POST /redemptions'] = () => createErrorResponse(500, 'internal_error');
    await confirmGiftCard();
    await pressControl('Try again');
  });

  test('has the same body', () => {
    const [firstRequest, retryRequest] = phone.api.listRequests('POST /redemptions');
    expect(retryRequest.body).toEqual(firstRequest.body);
  });

  test('has the same idempotency key', () => {
    const keys = phone.api.listIdempotencyKeys('POST /redemptions');
    expect(keys).toEqual([expect.any(String), keys[0]]);
  });
});

test('a replayed request that has since closed is not reported as new', async () => {
  const phone = await openSheet();
  phone.api.handlers['POST /redemptions'] = () => buildRedemption({ state: 'cancelled' });

  await confirmGiftCard();

  expect(screen.getByText('Already sent')).toBeOnTheScreen();
});

test('a changed price is charged only after a new confirmation', async () => {
  await confirmAfterPriceChange(5500);

  await pressControl('Use the new price');
  await pressControl('Redeem for 5,500 XP');

  expect(screen.getByText('Request sent')).toBeOnTheScreen();
});

describe('a changed price above the balance', () => {
  beforeEach(async () => {
    await confirmAfterPriceChange(6500);
  });

  test('cannot be accepted', () => {
    expect(screen.getByRole('button', { name: 'Use the new price' })).toBeDisabled();
  });

  test('shows the missing XP', () => {
    expect(screen.getByText('You need 500 more XP.')).toBeOnTheScreen();
  });
});
