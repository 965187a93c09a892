import { screen } from '@testing-library/react-native';

import { addDraw, publishResult } from '../../../dev/memoryApi/draws';
import {
  advanceClock,
  advanceTimers,
  applyChange,
  createSignedInPhone,
  launchApp,
  pressControl,
} from '../../../test/testPhone';

let phone;
let draw;

beforeEach(async () => {
  phone = await createSignedInPhone();
  phone.api.home.user.ticketBalance = 10;
  draw = addDraw(phone.api, { ownEntryCount: 2, ownNumbers: [{ firstNumber: 7, lastNumber: 8 }] });
});

async function openDraw(sectionName, controlName) {
  await launchApp(phone);
  await pressControl('Prizes', 'tab');
  await pressControl(sectionName, 'tab');
  await pressControl(controlName);
}

async function openCurrentDraw() {
  await openDraw('Draws', 'Open Weekend jackpot');
}

async function openResult(overrides) {
  publishResult(draw, overrides);
  await openDraw('Winners', /Weekend jackpot/);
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

  expect(screen.getByText(draw.seedHash)).toBeOnTheScreen();
});

test('a late event does not reopen a result', async () => {
  const lateEvent = { ...draw, state: 'closed' };
  await openResult();

  await applyChange(() => phone.socket.emitEvent('drawChanged', lateEvent));

  expect(screen.getByText('PixelFox won')).toBeOnTheScreen();
});

test('without the socket, a drawing draw is polled until its result', async () => {
  await openCurrentDraw();
  await advanceClock(phone, 3_600);
  publishResult(draw);

  await advanceTimers(6_000);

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
  draw.seedHash = 'ab'.repeat(32);
  await openCurrentDraw();
  await pressControl('Enter Weekend jackpot');
  await pressControl('Enter once');

  await applyChange(() => phone.socket.emitEvent('drawChanged', publishResult(draw)));

  expect(screen.getByText(/doesn't fit the fingerprint your phone saved/)).toBeOnTheScreen();
});

test('the seed can be copied from the proof', async () => {
  await openResult();
  await pressControl('Show the proof');

  await pressControl('Copy secret code');

  expect(phone.services.clipboard.copyText).toHaveBeenCalledWith(draw.seed);
});
