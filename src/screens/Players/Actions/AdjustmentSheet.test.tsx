import { screen } from '@testing-library/react-native';

import { createErrorResponse } from '../../../../dev/memoryApi/routes';
import { fillField, pressControl } from '../../../../test/appSteps';
import { createConsolePhone, openPlayer } from '../../../../test/consoleSteps';

const ADJUST_ROUTE = 'POST /operator/players/:id/adjustments';

/** The API fails every adjustment, so the sheet stays open. */
async function fillAdjustment(direction: 'Add' | 'Deduct', amount: string) {
  const phone = await createConsolePhone();
  phone.api.handlers[ADJUST_ROUTE] = () => createErrorResponse(500, 'internal_error');
  await openPlayer(phone);
  await pressControl('Adjust');
  await pressControl(direction, 'tab');
  await fillField('Amount', amount);
  await fillField('Reason', 'Counted twice');
  return phone;
}

test('a deduction is sent as a negative amount', async () => {
  const phone = await fillAdjustment('Deduct', '5');
  await pressControl('Tickets', 'radio');

  await pressControl('Deduct 5 tickets');

  expect(phone.api.listRequests(ADJUST_ROUTE).map(request => request.body)).toEqual([
    { currency: 'ticket', amount: -5, reason: 'Counted twice' },
  ]);
});

test('a retry repeats the Idempotency-Key', async () => {
  const phone = await fillAdjustment('Add', '1,500');
  await pressControl('Add 1,500 XP');

  await pressControl('Try again');

  const keys = phone.api.listIdempotencyKeys(ADJUST_ROUTE);
  expect(keys).toEqual([expect.any(String), keys[0]]);
});

test.each([
  ['Add', '0', 'Enter a whole number above 0.'],
  ['Add', '1,5', 'Enter a whole number above 0.'],
  ['Add', '1000001', 'Enter at most 1,000,000.'],
  ['Deduct', '3421', 'They only have 3,420 XP.'],
] as const)('%s %s is refused with "%s"', async (direction, amount, expectedMessage) => {
  await fillAdjustment(direction, amount);

  await pressControl(/^(Adjust|Add|Deduct) /);

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
});

test('switching to Add clears the error about the balance', async () => {
  await fillAdjustment('Deduct', '5000');
  await pressControl('Deduct 5,000 XP');

  await pressControl('Add', 'tab');

  expect(screen.queryByText(/^They only have/)).not.toBeOnTheScreen();
});

test("an operator's own balance cannot be adjusted", async () => {
  const phone = await createConsolePhone();
  phone.player.id = phone.api.home.user.id;

  await openPlayer(phone);

  expect(screen.getByRole('button', { name: 'Adjust' })).toBeDisabled();
});
