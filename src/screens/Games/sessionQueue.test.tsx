import { screen } from '@testing-library/react-native';

import { buildReceipt } from '../../../dev/memoryApi/games';
import { createErrorResponse } from '../../../dev/memoryApi/routes';
import {
  advanceClock,
  advanceTimers,
  launchApp,
  pressControl,
  relaunchApp,
  setAirplaneMode,
} from '../../../test/appSteps';
import {
  createGamePhone,
  leaveGame,
  listSubmissions,
  listSubmittedMinutes,
  playGame,
} from '../../../test/gameSteps';
import { storeSession } from '../../../test/testPhone';

const EXPIRY_NOTICE = /Gem Merge expired before it could be sent/;

let phone;

beforeEach(async () => {
  phone = await createGamePhone();
  await playGame(phone, 120);
});

/** A killed process runs no cleanup, so nothing that unmounting writes reaches the disk. */
function killApp() {
  const setString = jest.spyOn(phone.services.keyValueStore, 'setString').mockImplementation();
  screen.unmount();
  setString.mockRestore();
}

async function switchUser(userId) {
  await pressControl('Home', 'tab');
  await pressControl('Profile');
  await pressControl('Sign out');
  await pressControl('Yes, sign out');
  phone.api.home.user.id = userId;
  phone.api.clearRequests();
  await storeSession(phone);
  await relaunchApp(phone);
}

test('a running session is not sent', async () => {
  await advanceTimers(10_000);

  expect(listSubmissions(phone)).toEqual([]);
});

test('a killed app sends its last checkpoint on the next launch', async () => {
  await advanceTimers(5_000);

  killApp();
  await launchApp(phone);

  expect(listSubmissions(phone)).toMatchObject([{ playedSeconds: 125 }]);
});

test('a paid session is not sent again on the next launch', async () => {
  await leaveGame();

  await relaunchApp(phone);

  expect(listSubmissions(phone)).toHaveLength(1);
});

test('a session that the server rejects is not retried', async () => {
  phone.api.handlers['POST /game-sessions'] = () => createErrorResponse(403, 'account_suspended');
  await leaveGame();

  await advanceTimers(20_000);

  expect(listSubmissions(phone)).toHaveLength(1);
});

describe('after leaving a game offline', () => {
  beforeEach(async () => {
    await setAirplaneMode(phone, true);
    await leaveGame();
  });

  async function reconnectAfterHours(hours) {
    await pressControl('Done');
    await advanceClock(phone, hours * 3600);
    await setAirplaneMode(phone, false);
  }

  test('the result says that the session is saved', () => {
    expect(screen.getByText('Saved for later')).toBeOnTheScreen();
  });

  test('the open result becomes the receipt on reconnect', async () => {
    await setAirplaneMode(phone, false);

    expect(screen.getByText('+10 XP')).toBeOnTheScreen();
  });

  test('the session is still listed as waiting after a restart', async () => {
    await relaunchApp(phone);
    await pressControl('Games', 'tab');

    expect(screen.getByText(/^We'll retry until tomorrow at 12:0/)).toBeOnTheScreen();
  });

  test('a reconnect after 23 hours announces the XP', async () => {
    await reconnectAfterHours(23);

    expect(screen.getByText('Gem Merge: +10 XP')).toBeOnTheScreen();
  });

  test('a reconnect after 24 hours says that the session expired', async () => {
    await reconnectAfterHours(24);

    expect(screen.getByText(EXPIRY_NOTICE)).toBeOnTheScreen();
  });

  test('a reconnect after 24 hours announces a session whose paid response was lost', async () => {
    phone.api.handlers['GET /game-sessions/:id'] = () => buildReceipt();

    await reconnectAfterHours(24);

    expect(screen.getByText('Gem Merge: +10 XP')).toBeOnTheScreen();
  });

  test('a dismissed expiry notice does not return', async () => {
    await reconnectAfterHours(24);
    await pressControl('Dismiss the notice about Gem Merge');

    await relaunchApp(phone);
    await pressControl('Games', 'tab');

    expect(screen.queryByText(EXPIRY_NOTICE)).toBeNull();
  });
});

describe('after leaving a game during an outage', () => {
  beforeEach(async () => {
    phone.api.handlers['POST /game-sessions'] = () =>
      createErrorResponse(503, 'service_unavailable');
    await leaveGame();
    await pressControl('Done');
  });

  test('the retries follow after 5 and 10 more seconds', async () => {
    await advanceTimers(30_000);

    expect(listSubmissions(phone)).toHaveLength(3);
  });

  test('"Send now" retries at once', async () => {
    await pressControl('Send now');

    expect(listSubmissions(phone)).toHaveLength(2);
  });

  test('the session is never sent for another player', async () => {
    await switchUser('player-2');

    expect(listSubmissions(phone)).toEqual([]);
  });

  test('the session is sent when its player signs in again', async () => {
    await switchUser('player-1');

    expect(listSubmittedMinutes(phone)).toEqual([2]);
  });
});
