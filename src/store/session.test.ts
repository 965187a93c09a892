import { createRefusal } from '../../dev/memoryApi/routes';
import { createSignedInPhone, createTestPhone } from '../../test/testPhone';
import { api } from './api/cacheTags';
import { createStore } from './createStore';
import { acceptSession, restoreSession, signOutUser } from './session';
import { enqueueToast } from './slices/toastSlice';

const REFRESH_ROUTE = 'POST /auth/refresh';
const SUCCESSOR_TOKENS = { accessToken: 'access-2', refreshToken: 'refresh-2' };

async function restoreStore(phone) {
  const store = createStore(phone.services);
  await store.dispatch(restoreSession());
  return store;
}

async function completeRequests(promise, durationMs = 100) {
  await jest.advanceTimersByTimeAsync(durationMs);
  return promise;
}

function requestLedger(store, limit = 1) {
  return store.dispatch(api.endpoints.listLedgerEntries.initiate({ limit }));
}

async function createExpiredSession(handleRefresh) {
  const phone = await createSignedInPhone();
  phone.api.handlers[REFRESH_ROUTE] = handleRefresh;
  phone.api.handlers['GET /ledger'] = ({ headers }) =>
    headers.get('Authorization') === 'Bearer access-2'
      ? { items: [], nextCursor: null }
      : createRefusal(401, 'token_invalid');
  return { phone, store: await restoreStore(phone) };
}

test('five requests that get 401 together share one refresh', async () => {
  const { phone, store } = await createExpiredSession(() => SUCCESSOR_TOKENS);

  const results = await completeRequests(
    Promise.all([1, 2, 3, 4, 5].map(limit => requestLedger(store, limit))),
  );

  expect(results.filter(result => result.isSuccess)).toHaveLength(5);
  expect(phone.api.listRequests(REFRESH_ROUTE)).toHaveLength(1);
});

test('a refresh stores the successor tokens', async () => {
  const { phone, store } = await createExpiredSession(() => SUCCESSOR_TOKENS);

  await completeRequests(requestLedger(store));

  expect(await phone.tokenStore.readTokens()).toEqual(SUCCESSOR_TOKENS);
});

test('a rejected refresh ends the session with its reason', async () => {
  const { store } = await createExpiredSession(() => createRefusal(401, 'token_invalid'));

  await completeRequests(requestLedger(store));

  expect(store.getState().session).toMatchObject({
    sessionStatus: 'guest',
    failure: { code: 'token_invalid' },
  });
});

test.each([
  ['a 5xx', () => createRefusal(503, 'service_unavailable')],
  ['no response', () => Promise.reject(new TypeError('Network request failed'))],
])('a refresh that gets %s keeps the session', async (_name, handleRefresh) => {
  const { store } = await createExpiredSession(handleRefresh);

  await completeRequests(requestLedger(store));

  expect(store.getState().session.sessionStatus).toBe('signedIn');
});

test('an offline request with an expired access token keeps the session', async () => {
  const { phone, store } = await createExpiredSession(() => SUCCESSOR_TOKENS);
  phone.network.setAirplaneMode(true);

  await completeRequests(requestLedger(store));

  expect(store.getState().session.sessionStatus).toBe('signedIn');
});

test('a refresh that completes after sign-out stores no tokens', async () => {
  const { phone, store } = await createExpiredSession(
    () => new Promise(resolve => setTimeout(resolve, 1_000, SUCCESSOR_TOKENS)),
  );
  requestLedger(store);
  await jest.advanceTimersByTimeAsync(100);

  await completeRequests(store.dispatch(signOutUser()), 2_000);

  expect(await phone.tokenStore.readTokens()).toBeNull();
});

test('tokens that survived a reinstall are removed', async () => {
  const phone = createTestPhone();
  await phone.tokenStore.writeTokens(SUCCESSOR_TOKENS);

  const store = await restoreStore(phone);

  expect(store.getState().session.sessionStatus).toBe('guest');
  expect(await phone.tokenStore.readTokens()).toBeNull();
});

test('sign-out removes the cached responses', async () => {
  const phone = await createSignedInPhone();
  const store = await restoreStore(phone);
  const listResponseKeys = () =>
    phone.services.keyValueStore.getAllKeys().filter(key => key.startsWith('response:'));
  await completeRequests(store.dispatch(api.endpoints.getHome.initiate()));
  expect(listResponseKeys()).toHaveLength(1);

  await completeRequests(store.dispatch(signOutUser()));

  expect(listResponseKeys()).toEqual([]);
});

test('sign-out removes the toasts', async () => {
  const store = await restoreStore(await createSignedInPhone());
  store.dispatch(enqueueToast({ tone: 'reward', message: 'Mined: +80 XP' }));

  await completeRequests(store.dispatch(signOutUser()));

  expect(store.getState().toasts).toEqual([]);
});

test('a response that arrives after sign-out does not reach the next user', async () => {
  const phone = await createSignedInPhone();
  const store = await restoreStore(phone);
  phone.api.handlers['GET /home'] = () =>
    new Promise(resolve => setTimeout(resolve, 1_000, phone.api.home));
  store.dispatch(api.endpoints.getHome.initiate());
  await completeRequests(store.dispatch(signOutUser()));

  const nextSession = { ...SUCCESSOR_TOKENS, user: { id: 'player-2' } };
  await completeRequests(store.dispatch(acceptSession(nextSession)), 2_000);

  expect(store.getState().api.queries).toEqual({});
});

test('a keychain read that fails once is retried', async () => {
  const phone = await createSignedInPhone();
  jest.spyOn(phone.tokenStore, 'readTokens').mockRejectedValueOnce(new Error('keystore is busy'));

  const store = await restoreStore(phone);

  expect(store.getState().session.sessionStatus).toBe('signedIn');
});

test('a launch with an unreadable keychain keeps the sign-in for the next launch', async () => {
  const phone = await createSignedInPhone();
  const readTokens = jest.spyOn(phone.tokenStore, 'readTokens');
  readTokens.mockRejectedValue(new Error('keystore is busy'));
  await restoreStore(phone);
  readTokens.mockRestore();

  const store = await restoreStore(phone);

  expect(store.getState().session.sessionStatus).toBe('signedIn');
});

test('a sign-in starts although the keychain write fails', async () => {
  const phone = createTestPhone();
  const store = await restoreStore(phone);
  jest.spyOn(phone.tokenStore, 'writeTokens').mockRejectedValue(new Error('keystore is busy'));

  await store.dispatch(acceptSession({ ...SUCCESSOR_TOKENS, user: phone.api.home.user }));

  expect(store.getState().session.sessionStatus).toBe('signedIn');
});
