import { screen } from '@testing-library/react-native';

import { addDrop } from '../../../../dev/memoryApi/drops';
import { createErrorResponse, createPendingResponse } from '../../../../dev/memoryApi/routes';
import { getTimestamp } from '../../../../dev/memoryApi/state';
import { advanceClock, emitSocketEvent, launchApp, pressControl } from '../../../../test/appSteps';
import { createSignedInPhone } from '../../../../test/testPhone';

let phone;

beforeEach(async () => {
  phone = await createSignedInPhone();
});

async function openDrops() {
  await launchApp(phone);
  await pressControl('Prizes', 'tab');
}

async function emitDropChange(drop) {
  await emitSocketEvent(phone, 'dropChanged', drop);
}

test('a grab announces its reward', async () => {
  addDrop(phone.api, { currency: 'ticket', amount: 2 });
  await openDrops();

  await pressControl('Grab Evening drop');

  expect(screen.getByText('Evening drop: +2 tickets')).toBeOnTheScreen();
});

test('the player who takes the last unit sees "Grabbed", not "All gone"', async () => {
  addDrop(phone.api, { remaining: 1 });
  await openDrops();

  await pressControl('Grab Evening drop');

  expect(screen.getByText('Grabbed')).toBeOnTheScreen();
  expect(screen.queryByText('All gone')).toBeNull();
});

test('an event that precedes the response to a grab does not show "All gone"', async () => {
  const drop = addDrop(phone.api, { remaining: 1 });
  phone.api.handlers['POST /drops/:id/grab'] = createPendingResponse;
  await openDrops();
  await pressControl('Grab Evening drop');

  await emitDropChange({ ...drop, remaining: 0 });

  expect(screen.queryByText('All gone')).toBeNull();
});

describe('without the socket, grabbing an exhausted drop', () => {
  beforeEach(async () => {
    const drop = addDrop(phone.api);
    await openDrops();
    drop.remaining = 0;
    await pressControl('Grab Evening drop');
  });

  test('says "All gone"', () => {
    expect(screen.getByRole('alert')).toHaveTextContent('All gone');
  });

  test('removes the button', () => {
    expect(screen.queryByRole('button', { name: 'Grab Evening drop' })).toBeNull();
  });
});

test('an event that arrives out of order does not raise the count', async () => {
  const drop = addDrop(phone.api);
  await openDrops();

  await emitDropChange({ ...drop, remaining: 12 });
  await emitDropChange({ ...drop, remaining: 20 });

  expect(screen.getByText('12 of 50 left')).toBeOnTheScreen();
});

test('a new drop appears from its socket event', async () => {
  await openDrops();

  await emitDropChange(addDrop(phone.api));

  expect(screen.getByRole('button', { name: 'Grab Evening drop' })).toBeEnabled();
});

test('an upcoming drop cannot be grabbed', async () => {
  addDrop(phone.api, { opensAt: getTimestamp(phone.clock, 600) });
  await openDrops();

  expect(screen.queryByRole('button', { name: 'Grab Evening drop' })).toBeNull();
});

test('an upcoming drop goes live when its countdown ends', async () => {
  addDrop(phone.api, { opensAt: getTimestamp(phone.clock, 600) });
  await openDrops();

  await advanceClock(phone, 600);

  expect(screen.getByRole('button', { name: 'Grab Evening drop' })).toBeEnabled();
});

test('a drop leaves the list at its closing time', async () => {
  addDrop(phone.api);
  await openDrops();

  await advanceClock(phone, 3_600);

  expect(screen.getByText('No drops right now')).toBeOnTheScreen();
});

describe('for an operator', () => {
  beforeEach(async () => {
    phone.api.home.user.role = 'operator';
    addDrop(phone.api);
    await openDrops();
  });

  test('Grab is disabled', () => {
    expect(screen.getByRole('button', { name: 'Grab Evening drop' })).toBeDisabled();
  });

  test('the reason is shown', () => {
    expect(screen.getByText('Not available to operators.')).toBeOnTheScreen();
  });
});

test('a list that failed to load offers "Try again"', async () => {
  phone.api.handlers['GET /drops'] = () => createErrorResponse(500, 'internal_error');

  await openDrops();

  expect(screen.getByRole('button', { name: 'Try again' })).toBeOnTheScreen();
});
