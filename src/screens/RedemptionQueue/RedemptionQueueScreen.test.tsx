import { screen } from '@testing-library/react-native';

import { buildRedemption } from '../../../dev/memoryApi/redemptions';
import { createErrorResponse } from '../../../dev/memoryApi/routes';
import { fillField, pressControl, setAirplaneMode } from '../../../test/appSteps';
import { openConsole } from '../../../test/consoleSteps';
import { createSignedInPhone } from '../../../test/testPhone';
import type { RedemptionTotals } from '../../store/api/generatedApi';

const QUEUE_ROUTE = 'GET /operator/redemptions';
const TOTALS: RedemptionTotals = {
  openCount: 12,
  oldestCreatedAt: '2027-01-05T17:00:00Z',
  amountsDue: [
    { currency: 'USD', valueCents: 8500 },
    { currency: 'JPY', valueCents: 700 },
  ],
};

async function openQueue(redemption = buildRedemption()) {
  const phone = await createSignedInPhone();
  phone.api.handlers[QUEUE_ROUTE] = () => ({ items: [redemption], nextCursor: null });
  phone.api.handlers['GET /operator/redemptions/totals'] = () => TOTALS;
  phone.api.handlers['GET /operator/redemptions/:id'] = () => redemption;
  await openConsole(phone);
  await pressControl(/Redemptions/);
  return phone;
}

/** Answers `action` with 409, as if another operator's decision had emptied the queue. */
function refuseAsAlreadyHandled(phone, action) {
  phone.api.handlers[QUEUE_ROUTE] = () => ({ items: [], nextCursor: null });
  phone.api.handlers[`POST /operator/redemptions/:id/${action}`] = () =>
    createErrorResponse(409, 'redemption_state_changed');
}

test('the amount to pay is shown per currency', async () => {
  await openQueue();

  expect(screen.getByText('$85 ¥700')).toBeOnTheScreen();
});

describe('a risk flag', () => {
  beforeEach(async () => {
    await openQueue(buildRedemption({ riskFlags: [{ kind: 'sharedDestination', value: 3 }] }));
  });

  test('is shown', () => {
    expect(screen.getByText('E-mail used by 3 accounts')).toBeOnTheScreen();
  });

  test('does not block approval', () => {
    expect(screen.getByRole('button', { name: 'Approve' })).toBeEnabled();
  });
});

test("a suspended player's request cannot be approved", async () => {
  const redemption = buildRedemption();
  redemption.player.status = 'suspended';

  await openQueue(redemption);

  expect(screen.getByRole('button', { name: 'Approve' })).toBeDisabled();
});

test('a request cannot be approved offline', async () => {
  const phone = await openQueue();

  await setAirplaneMode(phone, true);

  expect(screen.getByRole('button', { name: 'Approve' })).toBeDisabled();
});

test('the second operator to approve is told', async () => {
  refuseAsAlreadyHandled(await openQueue(), 'approve');

  await pressControl('Approve');

  expect(screen.getByText('This request has already been handled.')).toBeOnTheScreen();
});

test('the second operator to reject is told', async () => {
  refuseAsAlreadyHandled(await openQueue(), 'reject');
  await pressControl('Reject');
  await fillField('Reason', 'The address bounced.');

  await pressControl('Reject and refund');

  expect(screen.getByText('This request has already been handled.')).toBeOnTheScreen();
});

test('a rejection needs a reason', async () => {
  await openQueue();
  await pressControl('Reject');

  await pressControl('Reject and refund');

  expect(screen.getByRole('alert')).toHaveTextContent(/Give a reason/);
});

test('a takeover names the operator whom it replaces', async () => {
  const route = 'POST /operator/redemptions/:id/take-over';
  const redemption = buildRedemption({ state: 'approved', operatorId: 'operator-2' });
  const phone = await openQueue(redemption);
  phone.api.handlers[route] = () => redemption;

  await pressControl('Take over');
  await pressControl('Assign to me');

  expect(phone.api.listRequests(route)[0].body).toEqual({ expectedOperatorId: 'operator-2' });
});

test('the search text is sent to the server, trimmed', async () => {
  const phone = await openQueue();
  await pressControl('Search');

  await fillField('Player or destination', ' amar ');

  expect(phone.api.listRequests(QUEUE_ROUTE).at(-1).query.get('search')).toBe('amar');
});

test("the review shows the player's XP by source", async () => {
  const xpBySource = [
    { source: 'referral', xp: 4500 },
    { source: 'game', xp: 1500 },
  ];
  await openQueue(buildRedemption({ xpBySource }));

  await pressControl(/Amara/);

  expect(screen.getByLabelText('Share from Games')).toHaveAccessibilityValue({ now: 25 });
});

test('the code of a paid request can be corrected', async () => {
  const route = 'PUT /operator/redemptions/:id/reference';
  const redemption = buildRedemption({
    state: 'paid',
    closedAt: '2027-01-06T09:15:00Z',
    fulfilmentReference: 'OLD-CODE',
  });
  const phone = await openQueue(redemption);
  phone.api.handlers[route] = () => redemption;
  await pressControl(/Amara/);
  await pressControl('Correct gift code');

  await fillField('Gift code', 'NEW-CODE');
  await pressControl('Save correction');

  expect(phone.api.listRequests(route)[0].body).toEqual({ fulfilmentReference: 'NEW-CODE' });
});
