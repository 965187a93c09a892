import { createErrorResponse, delayResponse } from '../../../dev/memoryApi/routes';
import { completeRequests, restoreStore } from '../../../test/storeSteps';
import { createSignedInPhone } from '../../../test/testPhone';
import { signOutUser } from '../session';
import { api } from './cacheTags';

const REFRESH_ROUTE = 'POST /auth/refresh';
const SUCCESSOR_TOKENS = { accessToken: 'access-2', refreshToken: 'refresh-2' };

function requestLedger(store, limit = 1) {
  return store.dispatch(api.endpoints.listLedgerEntries.initiate({ limit }));
}

async function createExpiredSession(handleRefresh) {
  const phone = await createSignedInPhone();
  phone.api.handlers[REFRESH_ROUTE] = handleRefresh;
  phone.api.handlers['GET /ledger'] = ({ headers }) =>
    headers.get('Authorization') === 'Bearer access-2'
      ? { items: [], nextCursor: null }
      : createErrorResponse(401, 'token_invalid');
  return { phone, store: await restoreStore(phone) };
}

describe('five concurrent requests that get a 401', () => {
  function sendRequests(store) {
    return completeRequests(Promise.all([1, 2, 3, 4, 5].map(limit => requestLedger(store, limit))));
  }

  test('share one refresh', async () => {
    const { phone, store } = await createExpiredSession(() => SUCCESSOR_TOKENS);

    await sendRequests(store);

    expect(phone.api.listRequests(REFRESH_ROUTE)).toHaveLength(1);
  });

  test('all succeed after the refresh', async () => {
    const { store } = await createExpiredSession(() => SUCCESSOR_TOKENS);

    const results = await sendRequests(store);

    expect(results.filter(result => result.isSuccess)).toHaveLength(5);
  });
});

test('a refresh stores the successor tokens', async () => {
  const { phone, store } = await createExpiredSession(() => SUCCESSOR_TOKENS);

  await completeRequests(requestLedger(store));

  expect(await phone.tokenStore.readTokens()).toEqual(SUCCESSOR_TOKENS);
});

test('a request is repeated although the refreshed tokens cannot be stored', async () => {
  const { phone, store } = await createExpiredSession(() => SUCCESSOR_TOKENS);
  jest.spyOn(phone.tokenStore, 'writeTokens').mockRejectedValue(new Error('keystore is busy'));

  const result = await completeRequests(requestLedger(store));

  expect(result.isSuccess).toBe(true);
});

test('a rejected refresh ends the session with its reason', async () => {
  const { store } = await createExpiredSession(() => createErrorResponse(401, 'token_invalid'));

  await completeRequests(requestLedger(store));

  expect(store.getState().session).toMatchObject({
    sessionStatus: 'guest',
    failure: { code: 'token_invalid' },
  });
});

test.each([
  ['a 5xx', () => createErrorResponse(503, 'service_unavailable')],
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
  const { phone, store } = await createExpiredSession(() => delayResponse(SUCCESSOR_TOKENS, 1_000));
  requestLedger(store);
  await jest.advanceTimersByTimeAsync(100);

  await completeRequests(store.dispatch(signOutUser()), 2_000);

  expect(await phone.tokenStore.readTokens()).toBeNull();
});
