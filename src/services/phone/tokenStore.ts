import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';

import type { Tokens, TokenStore } from '../types';

const KEYCHAIN_SERVICE = 'com.playlode.app.tokens';
const KEYCHAIN_ACCOUNT = 'session';

/** Keeps both tokens in one keychain item, so that they are always replaced together. */
export const tokenStore: TokenStore = {
  async readTokens() {
    const credentials = await getGenericPassword({ service: KEYCHAIN_SERVICE });
    return credentials ? (JSON.parse(credentials.password) as Tokens) : null;
  },

  async writeTokens(tokens) {
    await setGenericPassword(KEYCHAIN_ACCOUNT, JSON.stringify(tokens), {
      service: KEYCHAIN_SERVICE,
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
  },

  async clearTokens() {
    await resetGenericPassword({ service: KEYCHAIN_SERVICE });
  },
};
