import { SafeAreaProvider } from 'react-native-safe-area-context';

import { createApiServices } from '../apiServices';
import { createPushGateway } from '../pushGateway';
import type { Services } from '../types';
import { getDevelopmentApiUrl, validateReleaseApiUrl } from './apiUrl';
import { backButton } from './backButton';
import { clipboard } from './clipboard';
import { clock } from './clock';
import { createConnectivity } from './connectivity';
import { DateTimePicker } from './DateTimePicker';
import { device } from './device';
import { GameView } from './GameView';
import { GradientView } from './GradientView';
import { haptics } from './haptics';
import { createKeyValueStore } from './keyValueStore';
import { createNotificationCenter } from './notificationCenter';
import { PagerView } from './PagerView';
import releaseConfig from './releaseConfig.json';
import { shareSheet } from './shareSheet';
import { tokenStore } from './tokenStore';

export function createPhoneServices(): Services {
  const apiUrl = __DEV__ ? getDevelopmentApiUrl() : validateReleaseApiUrl(releaseConfig.apiUrl);
  const apiServices = createApiServices(apiUrl, request => fetch(request), tokenStore);
  const keyValueStore = createKeyValueStore();
  const notificationCenter = createNotificationCenter(keyValueStore);
  return {
    ...apiServices,
    pushGateway: createPushGateway(apiServices.liveSocket, keyValueStore, notificationCenter),
    keyValueStore,
    clock,
    device,
    connectivity: createConnectivity(),
    backButton,
    haptics,
    clipboard,
    shareSheet,
    views: { SafeAreaProvider, GradientView, PagerView, GameView, DateTimePicker },
  };
}
