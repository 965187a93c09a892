/** Boots index.js with the phone's adapters. Only native modules and the network are replaced. */
import notifee from '@notifee/react-native';
import { render, screen } from '@testing-library/react-native';
import { AppRegistry, NativeModules } from 'react-native';

import { name as appName } from '../app.json';
import { createMemoryApi } from '../dev/memoryApi/createMemoryApi';
import { clock } from '../src/services/phone/clock';
import { advanceTimers, fillField, pressControl } from './appSteps';

// Metro compiles the stylesheet for a phone; here, test/setup.js has injected the same styles.
jest.mock('../global.css', () => ({}));
jest.mock('@notifee/react-native', () => require('@notifee/react-native/jest-mock'));
jest.mock('@react-native-clipboard/clipboard', () =>
  require('@react-native-clipboard/clipboard/jest/clipboard-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('react-native-device-info', () =>
  require('react-native-device-info/jest/react-native-device-info-mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// These libraries export no mock. MMKV switches to its own under Jest, but still imports Nitro.
jest.mock('react-native-nitro-modules', () => ({}));
jest.mock('react-native-haptic-feedback', () => ({ trigger: jest.fn() }));
jest.mock('react-native-webview/src/NativeRNCWebViewModule', () => ({}));
jest.mock('react-native-keychain/src/NativeKeychainManager', () => ({
  getGenericPasswordForOptions: async () => false,
  setGenericPasswordForOptions: async () => true,
  resetGenericPasswordForOptions: async () => true,
}));
jest.mock('socket.io-client', () => ({
  io: () => ({ on: jest.fn(), off: jest.fn(), connect: jest.fn(), disconnect: jest.fn() }),
}));

const api = createMemoryApi(clock);
const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');

beforeAll(() => {
  NativeModules.SourceCode.getConstants = () => ({
    scriptURL: 'http://metro.example:8081/index.bundle',
  });
  jest.spyOn(globalThis, 'fetch').mockImplementation(api.fetch);
  require('../index');
});

test('the app is registered under the name in app.json', () => {
  expect(registerComponent).toHaveBeenCalledWith(appName, expect.any(Function));
});

test("Notifee's background handler is registered without a render", () => {
  expect(notifee.onBackgroundEvent).toHaveBeenCalledTimes(1);
});

test('signing in opens Home', async () => {
  api.handlers['POST /auth/session'] = () => ({
    accessToken: 'access-1',
    refreshToken: 'refresh-1',
    user: api.home.user,
  });
  const [, getRootComponent] = registerComponent.mock.lastCall;
  const PhoneApp = getRootComponent();
  render(<PhoneApp />);
  await advanceTimers();

  await pressControl('Skip');
  await pressControl('Sign in');
  await fillField('E-mail', 'nova@example.com');
  await fillField('Password', 'correct horse');
  await pressControl('Sign in');

  expect(screen.getByText('NovaRider')).toBeOnTheScreen();
});
