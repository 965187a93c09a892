import { createRefusal } from '../../dev/memoryApi/routes';
import { createSignedInPhone, createTestPhone } from '../../test/testPhone';
import { api } from './api/cacheTags';
import { createStore } from './createStore';
import { restoreSession, signOutUser } from './session';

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
