import { NativeModules } from 'react-native';

import { getDevelopmentApiUrl, validateReleaseApiUrl } from './apiUrl';

function setBundleUrl(scriptURL: string): void {
  jest.spyOn(NativeModules.SourceCode, 'getConstants').mockReturnValue({ scriptURL });
}

test('a debug build uses port 8000 of the Metro host', () => {
  setBundleUrl('http://laptop.test:8081/index.bundle?platform=android&dev=true');

  expect(getDevelopmentApiUrl()).toBe('http://laptop.test:8000');
});

test('a debug build that runs an embedded bundle asks for Metro', () => {
  setBundleUrl('file:///Playlode.app/main.jsbundle');

  expect(getDevelopmentApiUrl).toThrow('start Metro');
});

test.each(['https://api.test', 'https://api.test:8443'])('a release build accepts %s', apiUrl => {
  expect(validateReleaseApiUrl(apiUrl)).toBe(apiUrl);
});

test.each(['', 'api.test', 'http://api.test', 'https://', 'https://api.test/'])(
  'the error of a release build names the invalid value "%s"',
  apiUrl => {
    expect(() => validateReleaseApiUrl(apiUrl)).toThrow(`apiUrl="${apiUrl}"`);
  },
);
