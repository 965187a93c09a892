import { loadBestScore, saveBestScore, type StorageHost } from './bestScore';

function createHost(defaultValue: string | null = null): StorageHost {
  const values = new Map<string, string>();
  return {
    localStorage: {
      getItem: key => values.get(key) ?? defaultValue,
      setItem: (key, value) => values.set(key, value),
    },
  };
}

const deniedHost: StorageHost = {
  get localStorage(): never {
    throw new Error('SecurityError');
  },
};

test('a saved best score is loaded again', () => {
  const host = createHost();

  saveBestScore(host, 'sky-stack', 42);

  expect(loadBestScore(host, 'sky-stack')).toBe(42);
});

test('each game has its own best score', () => {
  const host = createHost();

  saveBestScore(host, 'sky-stack', 42);

  expect(loadBestScore(host, 'gem-merge')).toBe(0);
});

test.each(['text', '-5', '1.5'])('the invalid stored value %s loads as 0', value => {
  expect(loadBestScore(createHost(value), 'sky-stack')).toBe(0);
});

test('denied storage loads as 0', () => {
  expect(loadBestScore(deniedHost, 'sky-stack')).toBe(0);
});

test('saving to denied storage does not throw', () => {
  expect(() => saveBestScore(deniedHost, 'sky-stack', 42)).not.toThrow();
});
