import { screen } from '@testing-library/react-native';

import { addDraw, publishResult } from '../../../../dev/memoryApi/draws';
import { createRefusal } from '../../../../dev/memoryApi/routes';
import {
  advanceClock,
  advanceTimers,
  applyChange,
  createSignedInPhone,
  launchApp,
  pressControl,
} from '../../../../test/testPhone';

const ENTER_ROUTE = 'POST /draws/:id/enter';

let phone;
let draw;

beforeEach(async () => {
  phone = await createSignedInPhone();
  phone.api.home.user.ticketBalance = 10;
  draw = addDraw(phone.api);
});

async function openDraws() {
  await launchApp(phone);
  await pressControl('Prizes', 'tab');
  await pressControl('Draws', 'tab');
}

async function chooseEntryCount(entryCount) {
  await openDraws();
  await pressControl('Enter Weekend jackpot');
  for (let count = 1; count < entryCount; count += 1) {
    await pressControl('More entries');
  }
}

describe('the list', () => {
  test.each([
    [{ ticketCost: 11 }, 'You need 1 more ticket.'],
    [{ ownEntryCount: 10 }, "You're at the entry limit."],
  ])('a draw with %j is disabled with "%s"', async (overrides, expectedReason) => {
    Object.assign(draw, overrides);

    await openDraws();

    expect(screen.getByRole('button', { name: 'Enter Weekend jackpot' })).toBeDisabled();
    expect(screen.getByText(expectedReason)).toBeOnTheScreen();
  });

  test('a draw shows as drawing from its closing time', async () => {
    await openDraws();

    await advanceClock(phone, 3_600);

    expect(screen.getByText('Drawing the winner…')).toBeOnTheScreen();
  });

  test('a draw leaves when the socket announces its result', async () => {
    await openDraws();

    await applyChange(() => phone.socket.emitEvent('drawChanged', publishResult(draw)));

    expect(screen.getByText('No open draws')).toBeOnTheScreen();
  });

  test('without the socket, polling finds the result', async () => {
    await openDraws();
    await advanceClock(phone, 3_600);
    publishResult(draw);

    await advanceTimers(6_000);

    expect(screen.getByText('No open draws')).toBeOnTheScreen();
  });

  test('without the socket, a polled result refreshes the balance', async () => {
    await openDraws();
    await advanceClock(phone, 3_600);
    publishResult(draw);
    phone.api.home.user.xpBalance = 2_500;

    await advanceTimers(6_000);

    expect(screen.getByLabelText('2,500 XP')).toBeOnTheScreen();
  });

  test('open draws are not polled', async () => {
    await openDraws();

    await advanceTimers(6_000);

    expect(phone.api.listRequests('GET /draws')).toHaveLength(1);
  });
});

describe('the entry sheet', () => {
  test('4 entries at cost 3 are refused with 10 tickets', async () => {
    await chooseEntryCount(4);

    expect(screen.getByRole('button', { name: 'Enter 4 times' })).toBeDisabled();
    expect(screen.getByText('You need 2 more tickets.')).toBeOnTheScreen();
  });

  test('the chance is shown before and after the entries', async () => {
    draw.ownEntryCount = 2;

    await chooseEntryCount(3);

    expect(screen.getByText('1 in 206 → 1 in 83')).toBeOnTheScreen();
  });

  test('the count stops at the entry limit', async () => {
    draw.ownEntryCount = 8;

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
    phone.api.handlers[ENTER_ROUTE] = () => createRefusal(422, 'draw_closed');

    await pressControl('Enter once');

    expect(screen.getByRole('alert')).toHaveTextContent('This draw has closed.');
  });

  test('an entry whose response was lost is retried with the same key', async () => {
    await chooseEntryCount(3);
    const enterDraw = phone.api.handlers[ENTER_ROUTE];
    phone.api.handlers[ENTER_ROUTE] = request => {
      enterDraw(request);
      return createRefusal(503, 'service_unavailable');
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
});

test('the official rules name the sponsor that the server reports', async () => {
  const getServiceInfo = phone.api.handlers['GET /service-info'];
  phone.api.handlers['GET /service-info'] = () => ({
    ...getServiceInfo(),
    sponsorName: 'Acme Ltd',
  });
  await openDraws();

  await pressControl(/See how/);

  expect(screen.getByText(/^Acme Ltd sponsors and runs/)).toBeOnTheScreen();
});
