import type { BaseOptions } from 'react-native-keychain';

import { tokenStore } from './tokenStore';

const TOKENS = { accessToken: 'access-1', refreshToken: 'refresh-1' };

const mockItemsByService = new Map<string | undefined, object>();

// The library ships no mock, so its JavaScript runs over an in-memory native module.
jest.mock('react-native-keychain/src/NativeKeychainManager', () => ({
  setGenericPasswordForOptions: async (options: BaseOptions, username: string, password: string) =>
    mockItemsByService.set(options.service, { ...options, username, password }),
  getGenericPasswordForOptions: async ({ service }: BaseOptions) =>
    mockItemsByService.get(service) ?? false,
  resetGenericPasswordForOptions: async ({ service }: BaseOptions) =>
    mockItemsByService.delete(service),
}));

beforeEach(() => mockItemsByService.clear());

test('reads null from an empty keychain', async () => {
  expect(await tokenStore.readTokens()).toBeNull();
});

test('reads the tokens that were written', async () => {
  await tokenStore.writeTokens(TOKENS);

  expect(await tokenStore.readTokens()).toEqual(TOKENS);
});

test('reads null after the tokens are cleared', async () => {
  await tokenStore.writeTokens(TOKENS);
  await tokenStore.clearTokens();

  expect(await tokenStore.readTokens()).toBeNull();
});

test('iOS keeps the tokens on this device, readable after the first unlock', async () => {
  await tokenStore.writeTokens(TOKENS);

  expect([...mockItemsByService.values()]).toMatchObject([
    { accessible: 'AccessibleAfterFirstUnlockThisDeviceOnly' },
  ]);
});

test('Android encrypts the tokens with a key that needs no biometric prompt', async () => {
  await tokenStore.writeTokens(TOKENS);

  expect([...mockItemsByService.values()]).toMatchObject([{ storage: 'KeystoreAESGCM_NoAuth' }]);
});
