import { parseOrigin } from './parseOrigin';

test.each([
  ['https://games.test/snake/index.html', 'https://games.test'],
  ['https://games.test?level=2', 'https://games.test'],
  ['https://games.test#start', 'https://games.test'],
  ['HTTPS://Games.Test/', 'https://games.test'],
  ['https://games.test:443/', 'https://games.test'],
  ['http://games.test:8000/', 'http://games.test:8000'],
])('the origin of %s is %s', (url, expectedOrigin) => {
  expect(parseOrigin(url)).toBe(expectedOrigin);
});

test.each(['about:blank', 'file:///game.html', '/games/snake/', ''])('"%s" has no origin', url => {
  expect(parseOrigin(url)).toBeNull();
});
