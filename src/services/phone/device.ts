import { getUniqueId, getVersion } from 'react-native-device-info';

import type { Device } from '../types';

export const device: Device = {
  // The library's own getDeviceId returns the hardware model, which many phones share.
  getDeviceId: getUniqueId,
  getAppVersion: getVersion,
};
