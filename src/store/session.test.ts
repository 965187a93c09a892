import { delayResponse } from '../../dev/memoryApi/routes';
import { completeRequests, restoreStore } from '../../test/storeSteps';
import { createSignedInPhone, createTestPhone, readStoredText } from '../../test/testPhone';
import { api } from './api/cacheTags';
import { acceptSession, signOutUser } from './session';
import { enqueueToast } from './slices/toastSlice';

const TOKENS = { accessToken: 'access-2', refreshToken: 'refresh-2' };

describe('tokens that remain in the keychain after a reinstall', () => {
  let phone;
  let store;

  beforeEach(async () => {
    phone = createTestPhone();
    await phone.tokenStore.writeTokens(TOKENS);
    store = await restoreStore(phone);
  });

  test('start no session', () => {
    expect(store.getState().session.sessionStatus).toBe('guest');
  });

  test('are removed', async () => {
    expect(await phone.tokenStore.readTokens()).toBeNull();
  });
});

test('sign-out removes the cached responses', async () => {
  const phone = await createSignedInPhone();
  const store = await restoreStore(phone);
  await completeRequests(store.dispatch(api.endpoints.getHome.initiate()));

  await completeRequests(store.dispatch(signOutUser()));

  expect(readStoredText(phone)).not.toContain(phone.api.home.user.email);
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
  phone.api.handlers['GET /home'] = () => delayResponse(phone.api.home, 1_000);
  store.dispatch(api.endpoints.getHome.initiate());
  await completeRequests(store.dispatch(signOutUser()));

  const nextSession = { ...TOKENS, user: { id: 'player-2' } };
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

  await store.dispatch(acceptSession({ ...TOKENS, user: phone.api.home.user }));

  expect(store.getState().session.sessionStatus).toBe('signedIn');
});
