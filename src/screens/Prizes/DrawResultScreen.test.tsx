import { screen } from '@testing-library/react-native';

import { publishResult } from '../../../dev/memoryApi/draws';
import { emitSocketEvent, pressControl } from '../../../test/appSteps';
import {
  createDrawPhone,
  endDrawWithoutEvent,
  openPrizes,
  waitForResultPoll,
} from '../../../test/drawSteps';

let phone;

beforeEach(async () => {
  phone = await createDrawPhone({
    ownEntryCount: 2,
    ownNumbers: [{ firstNumber: 7, lastNumber: 8 }],
  });
});

async function openCurrentDraw() {
  await openPrizes(phone, 'Draws');
  await pressControl('Open Weekend jackpot');
}

async function openResult(overrides) {
  publishResult(phone.draw, overrides);
  await openPrizes(phone, 'Winners');
  await pressControl(/Weekend jackpot/);
}

test.each([
  ['won', { winnerId: 'player-1' }, /The prize is in your wallet/],
  ['lost', {}, 'PixelFox won'],
  ['cancelled', { state: 'cancelled', winner: null }, 'You get your 6 tickets back automatically.'],
  [
    'without entries',
    { winner: null, winningNumber: null, totalEntryCount: 0, attemptCount: 0 },
    'Nobody entered this draw.',
  ],
])('a draw that ended %s says so', async (_outcome, overrides, expectedText) => {
  await openResult(overrides);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('an open draw shows its seed hash', async () => {
  await openCurrentDraw();

  expect(screen.getByText(phone.draw.seedHash)).toBeOnTheScreen();
});

test('a late event does not reopen a result', async () => {
  const lateEvent = { ...phone.draw, state: 'closed' };
  await openResult();

  await emitSocketEvent(phone, 'drawChanged', lateEvent);

  expect(screen.getByText('PixelFox won')).toBeOnTheScreen();
});

test('without the socket, a drawing draw is polled until its result', async () => {
  await openCurrentDraw();
  await endDrawWithoutEvent(phone);

  await waitForResultPoll();

  expect(screen.getByText('PixelFox won')).toBeOnTheScreen();
});

test('a result that follows from its seed passes the check', async () => {
  await openResult();

  expect(screen.getByText('Checked on your phone')).toBeOnTheScreen();
});

test('a result from the second attempt passes the check', async () => {
  await openResult({ attemptCount: 2, winningNumber: 80 });

  expect(screen.getByText('Checked on your phone')).toBeOnTheScreen();
});

test('a result from the second attempt names the skipped number', async () => {
  await openResult({ attemptCount: 2, winningNumber: 80 });

  expect(screen.getByText(/^#177 came up first/)).toBeOnTheScreen();
});

test.each([
  [{ winningNumber: 178 }, "The winning number doesn't match"],
  [{ seedHash: 'ab'.repeat(32) }, "The secret code doesn't match"],
])('a result altered to %j fails the check', async (overrides, expectedAlert) => {
  await openResult(overrides);

  expect(screen.getByText("This result doesn't check out")).toBeOnTheScreen();
  expect(screen.getByRole('alert')).toHaveTextContent(expectedAlert);
});

test('a seed and hash that were both replaced after the entry fail the check', async () => {
  phone.draw.seedHash = 'ab'.repeat(32);
  await openCurrentDraw();
  await pressControl('Enter Weekend jackpot');
  await pressControl('Enter once');

  await emitSocketEvent(phone, 'drawChanged', publishResult(phone.draw));

  expect(screen.getByText(/doesn't fit the fingerprint your phone saved/)).toBeOnTheScreen();
});

test('the seed can be copied from the proof', async () => {
  await openResult();
  await pressControl('Show the proof');

  await pressControl('Copy secret code');

  expect(phone.services.clipboard.copyText).toHaveBeenCalledWith(phone.draw.seed);
});
