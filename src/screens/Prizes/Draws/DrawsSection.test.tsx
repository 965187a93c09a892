import { screen } from '@testing-library/react-native';

import { publishResult } from '../../../../dev/memoryApi/draws';
import { advanceClock, emitSocketEvent, pressControl } from '../../../../test/appSteps';
import {
  createDrawPhone,
  endDrawWithoutEvent,
  openPrizes,
  waitForResultPoll,
} from '../../../../test/drawSteps';

let phone;

beforeEach(async () => {
  phone = await createDrawPhone();
});

describe.each([
  [{ ticketCost: 11 }, 'You need 1 more ticket.'],
  [{ ownEntryCount: 10 }, "You're at the entry limit."],
])('a draw with %j', (overrides, expectedReason) => {
  beforeEach(async () => {
    Object.assign(phone.draw, overrides);
    await openPrizes(phone, 'Draws');
  });

  test('cannot be entered', () => {
    expect(screen.getByRole('button', { name: 'Enter Weekend jackpot' })).toBeDisabled();
  });

  test('shows the reason', () => {
    expect(screen.getByText(expectedReason)).toBeOnTheScreen();
  });
});

test('a draw shows as drawing from its closing time', async () => {
  await openPrizes(phone, 'Draws');

  await advanceClock(phone, 3_600);

  expect(screen.getByText('Drawing the winner…')).toBeOnTheScreen();
});

test('a draw leaves when the socket announces its result', async () => {
  await openPrizes(phone, 'Draws');

  await emitSocketEvent(phone, 'drawChanged', publishResult(phone.draw));

  expect(screen.getByText('No open draws')).toBeOnTheScreen();
});

test('without the socket, polling finds the result', async () => {
  await openPrizes(phone, 'Draws');
  await endDrawWithoutEvent(phone);

  await waitForResultPoll();

  expect(screen.getByText('No open draws')).toBeOnTheScreen();
});

test('without the socket, a polled result refreshes the balance', async () => {
  await openPrizes(phone, 'Draws');
  await endDrawWithoutEvent(phone);
  phone.api.home.user.xpBalance = 2_500;

  await waitForResultPoll();

  expect(screen.getByLabelText('2,500 XP')).toBeOnTheScreen();
});

test('open draws are not polled', async () => {
  await openPrizes(phone, 'Draws');

  await waitForResultPoll();

  expect(phone.api.listRequests('GET /draws')).toHaveLength(1);
});

test('the official rules name the sponsor that the server reports', async () => {
  const getServiceInfo = phone.api.handlers['GET /service-info'];
  phone.api.handlers['GET /service-info'] = () => ({
    ...getServiceInfo(),
    sponsorName: 'Acme Ltd',
  });
  await openPrizes(phone, 'Draws');

  await pressControl(/See how/);

  expect(screen.getByText(/^Acme Ltd sponsors and runs/)).toBeOnTheScreen();
});
