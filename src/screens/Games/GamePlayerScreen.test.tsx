import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { buildTerms } from '../../../dev/memoryApi/games';
import { createErrorResponse } from '../../../dev/memoryApi/routes';
import { advanceClock, applyChange, pressControl, setAppState } from '../../../test/appSteps';
import {
  createGamePhone,
  getGameView,
  leaveGame,
  listSubmissions,
  listSubmittedMinutes,
  loadAndPlay,
  openGame,
  playGame,
} from '../../../test/gameSteps';
import { sendNotification } from '../../../test/notificationSteps';

let phone;

beforeEach(async () => {
  phone = await createGamePhone();
});

async function postMessages(messages) {
  await applyChange(() => messages.forEach(message => getGameView().onMessage(message)));
}

describe('loading', () => {
  test("a path is loaded from the API's origin", async () => {
    await openGame(phone);

    expect(getGameView().url).toBe('https://api.playlode.example/games/gem-merge/index.html');
  });

  test('an inactive game says that it is unavailable', async () => {
    phone.api.handlers['POST /games/:id/start'] = () => createErrorResponse(409, 'game_inactive');

    await openGame(phone);

    expect(screen.getByText('This game is no longer available.')).toBeOnTheScreen();
  });

  test('a start that is tried again keeps its idempotency key', async () => {
    phone.api.handlers['POST /games/:id/start'] = () =>
      createErrorResponse(503, 'service_unavailable');
    await openGame(phone);

    await pressControl('Try again');

    const keys = phone.api.listIdempotencyKeys('POST /games/:id/start');
    expect(keys).toEqual([expect.any(String), keys[0]]);
  });

  test.each([
    ['onLoad', 'onLoadError'],
    ['onLoadError', 'onLoad'],
  ])('%s followed by %s is a failed load', async (...callbackNames) => {
    await openGame(phone);
    const gameView = getGameView();

    await applyChange(() => callbackNames.forEach(name => gameView[name]()));

    expect(screen.getByText("The game didn't load")).toBeOnTheScreen();
  });

  test('a failed load can be tried again', async () => {
    await openGame(phone);
    await applyChange(getGameView().onLoadError);

    await pressControl('Try again');
    await loadAndPlay(phone, 120);

    expect(screen.getByText('2:00')).toBeOnTheScreen();
  });

  test('a page that crashes while loading is not reloaded', async () => {
    await openGame(phone);

    await applyChange(getGameView().onProcessTerminated);

    expect(screen.queryByTestId('game-view')).toBeNull();
  });
});

describe('playing', () => {
  test('loading time is not counted', async () => {
    await openGame(phone);

    await advanceClock(phone, 30);

    expect(screen.getByText('0:00')).toBeOnTheScreen();
  });

  test('the XP follows the time played', async () => {
    await playGame(phone, 252);

    expect(screen.getByText('+21')).toBeOnTheScreen();
  });

  test('the XP stops at what is left of the cap', async () => {
    phone.api.handlers['POST /games/:id/start'] = () => buildTerms({ xpEarnedToday: 35 });

    await playGame(phone, 252);

    expect(screen.getByText('+15')).toBeOnTheScreen();
  });

  test('a minute without input asks "Still playing?"', async () => {
    await playGame(phone, 0);

    await advanceClock(phone, 60);

    expect(screen.getByText('Still playing?')).toBeOnTheScreen();
  });

  test('a screen reader announces the idle pause', async () => {
    await playGame(phone, 0);
    jest.mocked(AccessibilityInfo.announceForAccessibility).mockClear();

    await advanceClock(phone, 60);

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Still playing?');
  });

  test('a touch counts as input', async () => {
    await playGame(phone, 0);
    await advanceClock(phone, 50);

    await applyChange(getGameView().onTouch);
    await advanceClock(phone, 50);

    expect(screen.queryByText('Still playing?')).toBeNull();
  });

  test('the duration of an idle pause is not counted', async () => {
    await playGame(phone, 0);
    await advanceClock(phone, 600);

    await pressControl("I'm still here");
    await advanceClock(phone, 30);
    await leaveGame();

    expect(listSubmittedMinutes(phone)).toEqual([1.5]);
  });

  test('the highest score is submitted', async () => {
    await playGame(phone, 120);

    await postMessages(['{"type":"score","score":512}', '{"type":"score","score":8}']);
    await leaveGame();

    expect(listSubmissions(phone)).toMatchObject([{ score: 512 }]);
  });

  test('a malformed message is ignored', async () => {
    await playGame(phone, 120);

    await postMessages(['{"type":"score","score":8}', '{"type":"score","score":"512"}', '{']);
    await leaveGame();

    expect(listSubmissions(phone)).toMatchObject([{ score: 8 }]);
  });
});

describe('after 2 minutes of play, 30 in the background and a terminated web view', () => {
  let terminatedView;

  beforeEach(async () => {
    await playGame(phone, 120);
    terminatedView = screen.getByTestId('game-view');
    await setAppState('background');
    await advanceClock(phone, 30 * 60);
    await applyChange(getGameView().onProcessTerminated);
    await setAppState('active');
  });

  test('the game reloads in a new web view', () => {
    expect(terminatedView).not.toBeOnTheScreen();
    expect(screen.getByTestId('game-view')).toBeOnTheScreen();
  });

  test('2 minutes are submitted', async () => {
    await applyChange(getGameView().onLoad);
    await leaveGame();

    expect(listSubmittedMinutes(phone)).toEqual([2]);
  });
});

describe('leaving', () => {
  test('Android Back asks first', async () => {
    await playGame(phone, 120);

    await applyChange(phone.backButton.pressButton);

    expect(screen.getByText('Leave Gem Merge?')).toBeOnTheScreen();
  });

  test("Android Back closes the confirmation after a return from a notification's screen", async () => {
    await playGame(phone, 120);
    await pressControl('Close game');
    await sendNotification(phone, { kind: 'miningDone', title: 'Mining is done' });
    await pressControl(/Mining is done/);
    await pressControl('Back');

    await applyChange(phone.backButton.pressButton);

    expect(screen.getByRole('button', { name: 'Close game' })).toBeOnTheScreen();
  });

  test('the time spent on the confirmation is not counted', async () => {
    await playGame(phone, 120);
    await pressControl('Close game');
    await advanceClock(phone, 45);

    await pressControl('Keep playing');
    await leaveGame();

    expect(listSubmittedMinutes(phone)).toEqual([2]);
  });

  describe('closing a game that never loaded', () => {
    beforeEach(async () => {
      await openGame(phone);
      await pressControl('Close game');
    });

    test('returns to the list without a confirmation', () => {
      expect(screen.getByText('All games')).toBeOnTheScreen();
    });

    test('submits nothing', () => {
      expect(listSubmissions(phone)).toEqual([]);
    });
  });
});
