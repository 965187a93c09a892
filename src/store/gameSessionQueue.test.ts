import { buildReceipt } from '../../dev/memoryApi/games';
import { createGamePhone, listSubmissions } from '../../test/gameSteps';
import { createStore } from './createStore';
import { enqueueSession, getRetryDelayMs, sendWaitingSessions } from './gameSessionQueue';
import { endSession, startSession } from './slices/sessionSlice';

const SESSION = {
  userId: 'player-1',
  gameSessionId: 'session-1',
  gameTitle: 'Gem Merge',
  playedSeconds: 120,
  score: 0,
  expiresAt: '2027-01-07T12:00:00Z',
};

let phone;
let store;

beforeEach(async () => {
  phone = await createGamePhone();
  store = createStore(phone.services);
  store.dispatch(startSession('player-1'));
});

function switchUser() {
  store.dispatch(endSession(null));
  store.dispatch(startSession('player-2'));
}

test('a session that ends after its sign-in is not sent for the next user', async () => {
  switchUser();

  store.dispatch(enqueueSession(SESSION));
  await store.dispatch(sendWaitingSessions());

  expect(listSubmissions(phone)).toEqual([]);
});

test('a change of user during a request stops the rest of the queue', async () => {
  store.dispatch(enqueueSession(SESSION));
  store.dispatch(enqueueSession({ ...SESSION, gameSessionId: 'session-2' }));
  phone.api.handlers['POST /game-sessions'] = () => {
    switchUser();
    return buildReceipt();
  };

  await store.dispatch(sendWaitingSessions());

  expect(listSubmissions(phone)).toMatchObject([{ gameSessionId: 'session-1' }]);
});

test('the retry delay stops growing at 5 minutes', () => {
  expect(getRetryDelayMs(300)).toBe(300_000);
});
