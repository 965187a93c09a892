import { screen } from '@testing-library/react-native';

import { createErrorResponse } from '../../../../dev/memoryApi/routes';
import { pressControl } from '../../../../test/appSteps';
import { createDrawPhone, openPrizes } from '../../../../test/drawSteps';

const ENTER_ROUTE = 'POST /draws/:id/enter';

let phone;

beforeEach(async () => {
  phone = await createDrawPhone();
});

async function chooseEntryCount(entryCount) {
  await openPrizes(phone, 'Draws');
  await pressControl('Enter Weekend jackpot');
  for (let count = 1; count < entryCount; count += 1) {
    await pressControl('More entries');
  }
}

describe('with 10 tickets, 4 entries at cost 3', () => {
  beforeEach(async () => {
    await chooseEntryCount(4);
  });

  test('cannot be submitted', () => {
    expect(screen.getByRole('button', { name: 'Enter 4 times' })).toBeDisabled();
  });

  test('show the missing tickets', () => {
    expect(screen.getByText('You need 2 more tickets.')).toBeOnTheScreen();
  });
});

test('the chance is shown before and after the entries', async () => {
  phone.draw.ownEntryCount = 2;

  await chooseEntryCount(3);

  expect(screen.getByText('1 in 206 → 1 in 83')).toBeOnTheScreen();
});

test('the count stops at the entry limit', async () => {
  phone.draw.ownEntryCount = 8;

  await chooseEntryCount(2);

  expect(screen.getByRole('button', { name: 'More entries' })).toBeDisabled();
});

test('Max selects as many entries as the tickets pay for', async () => {
  await chooseEntryCount(1);

  await pressControl('Max');

  expect(screen.getByRole('button', { name: 'Enter 3 times' })).toBeEnabled();
});

test('the entry numbers are shown at once', async () => {
  await chooseEntryCount(2);

  await pressControl('Enter 2 times');

  expect(screen.getByText('#413')).toBeOnTheScreen();
  expect(screen.getByText('#414')).toBeOnTheScreen();
});

test("the server's refusal is shown", async () => {
  await chooseEntryCount(1);
  phone.api.handlers[ENTER_ROUTE] = () => createErrorResponse(422, 'draw_closed');

  await pressControl('Enter once');

  expect(screen.getByRole('alert')).toHaveTextContent('This draw has closed.');
});

test('an entry whose response was lost is retried with the same key', async () => {
  await chooseEntryCount(3);
  const enterDraw = phone.api.handlers[ENTER_ROUTE];
  phone.api.handlers[ENTER_ROUTE] = request => {
    enterDraw(request);
    return createErrorResponse(503, 'service_unavailable');
  };
  await pressControl('Enter 3 times');

  await pressControl('Try again');

  const keys = phone.api.listIdempotencyKeys(ENTER_ROUTE);
  expect(keys).toEqual([expect.any(String), keys[0]]);
});

test('the count survives a visit to the official rules', async () => {
  await chooseEntryCount(2);
  await pressControl('Official rules');

  await pressControl('Back');

  expect(screen.getByRole('button', { name: 'Enter 2 times' })).toBeOnTheScreen();
});
