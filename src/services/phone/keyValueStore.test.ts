import { createKeyValueStore } from './keyValueStore';

// MMKV uses its own in-memory mock under Jest, but still imports its native bindings.
jest.mock('react-native-nitro-modules', () => ({}));

test('returns the string that was set', () => {
  const store = createKeyValueStore();

  store.setString('xpBalance', '120');

  expect(store.getString('xpBalance')).toBe('120');
});

test('returns undefined for a removed key', () => {
  const store = createKeyValueStore();
  store.setString('xpBalance', '120');

  store.removeKey('xpBalance');

  expect(store.getString('xpBalance')).toBeUndefined();
});

test('lists every key', () => {
  const store = createKeyValueStore();

  store.setString('xpBalance', '120');
  store.setString('ticketBalance', '3');

  expect(store.getAllKeys()).toEqual(['xpBalance', 'ticketBalance']);
});
