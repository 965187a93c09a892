import { getUniqueId, getVersion } from 'react-native-device-info';

import { device } from './device';

jest.mock('react-native-device-info', () =>
  jest.requireActual('react-native-device-info/jest/react-native-device-info-mock'),
);

test('the device id is the unique id of the phone', async () => {
  jest.mocked(getUniqueId).mockResolvedValue('0a1b2c3d4e5f6071');

  expect(await device.getDeviceId()).toBe('0a1b2c3d4e5f6071');
});

test('the app version is the version of the native build', () => {
  jest.mocked(getVersion).mockReturnValue('1.4.0');

  expect(device.getAppVersion()).toBe('1.4.0');
});
