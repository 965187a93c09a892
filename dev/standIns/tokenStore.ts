import type { KeyValueStore, TokenStore } from '../../src/services/types';

const TOKENS_KEY = 'keychainTokens';

export function createTokenStore(keyValueStore: KeyValueStore): TokenStore {
  return {
    readTokens: async () => JSON.parse(keyValueStore.getString(TOKENS_KEY) ?? 'null'),
    writeTokens: async tokens => keyValueStore.setString(TOKENS_KEY, JSON.stringify(tokens)),
    clearTokens: async () => keyValueStore.removeKey(TOKENS_KEY),
  };
}
