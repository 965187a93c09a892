import { createMMKV } from 'react-native-mmkv';

import type { KeyValueStore } from '../types';

export function createKeyValueStore(): KeyValueStore {
  const storage = createMMKV();

  return {
    getString: key => storage.getString(key),
    setString: (key, value) => storage.set(key, value),
    removeKey: key => storage.remove(key),
    getAllKeys: () => storage.getAllKeys(),
  };
}
