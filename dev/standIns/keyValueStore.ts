import type { KeyValueStore } from '../../src/services/types';

export function createMemoryKeyValueStore(): KeyValueStore {
  const values = new Map<string, string>();
  return {
    getString: key => values.get(key),
    setString: (key, value) => values.set(key, value),
    removeKey: key => values.delete(key),
    getAllKeys: () => [...values.keys()],
  };
}

/** Each simulated device has its own part of `localStorage`. */
export function createBrowserKeyValueStore(deviceId: string): KeyValueStore {
  const prefix = `${deviceId}/`;
  return {
    getString: key => localStorage.getItem(prefix + key) ?? undefined,
    setString: (key, value) => localStorage.setItem(prefix + key, value),
    removeKey: key => localStorage.removeItem(prefix + key),
    getAllKeys: () =>
      Object.keys(localStorage)
        .filter(key => key.startsWith(prefix))
        .map(key => key.slice(prefix.length)),
  };
}
