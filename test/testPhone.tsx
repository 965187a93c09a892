import { View } from 'react-native';

import { createMemoryApi } from '../dev/memoryApi/createMemoryApi';
import { createErrorResponse } from '../dev/memoryApi/routes';
import { createManualBackButton } from '../dev/standIns/backButton';
import { createAdjustableClock } from '../dev/standIns/clock';
import { createMemoryKeyValueStore } from '../dev/standIns/keyValueStore';
import { createManualLiveSocket } from '../dev/standIns/liveSocket';
import { createSimulatedNetwork } from '../dev/standIns/network';
import { createFakeNotificationCenter } from '../dev/standIns/notificationCenter';
import { createTokenStore } from '../dev/standIns/tokenStore';
import { GradientView } from '../dev/standIns/views/GradientView';
import { PagerView } from '../dev/standIns/views/PagerView';
import { SafeAreaProvider } from '../dev/standIns/views/SafeAreaProvider';
import { createPushGateway } from '../src/services/pushGateway';
import { createTokenManager } from '../src/services/tokenManager';
import type { Services } from '../src/services/types';
import { persistSession } from '../src/store/session';

const API_URL = 'https://api.playlode.example';

/** A phone whose storage outlives a launch of the app, connected to the in-memory API. */
export function createTestPhone() {
  const systemStore = createMemoryKeyValueStore();
  const clock = createAdjustableClock(systemStore);
  const api = createMemoryApi(clock);
  const network = createSimulatedNetwork(systemStore, api.fetch);
  const tokenStore = createTokenStore(systemStore);
  const socket = createManualLiveSocket();
  const backButton = createManualBackButton();
  const keyValueStore = createMemoryKeyValueStore();
  const notificationCenter = createFakeNotificationCenter(systemStore, clock, jest.fn());
  const services: Services = {
    apiUrl: API_URL,
    fetch: network.fetch,
    tokenManager: createTokenManager(API_URL, network.fetch, tokenStore),
    liveSocket: socket,
    pushGateway: createPushGateway(socket, keyValueStore, notificationCenter),
    keyValueStore,
    clock,
    device: { getDeviceId: async () => 'test-device', getAppVersion: () => '1.0.0' },
    connectivity: network,
    backButton,
    haptics: { triggerFeedback: jest.fn() },
    clipboard: { copyText: jest.fn() },
    shareSheet: { shareText: jest.fn(async () => true) },
    views: {
      SafeAreaProvider,
      GradientView,
      PagerView,
      GameView: props => <View testID="game-view" {...props} />,
      DateTimePicker: props => props.isOpen && <View testID="date-time-picker" {...props} />,
    },
  };
  return { services, api, clock, network, socket, tokenStore, backButton, notificationCenter };
}

export type TestPhone = ReturnType<typeof createTestPhone>;

/** Signs the API's current user in for the next launch. */
export async function storeSession(phone: TestPhone) {
  await persistSession(phone.services, {
    accessToken: 'access-1',
    refreshToken: 'refresh-1',
    user: phone.api.home.user,
  });
}

export async function createSignedInPhone() {
  const phone = createTestPhone();
  await storeSession(phone);
  return phone;
}

/** From now on, the API rejects the access token on `route`, and the refresh token. */
export function revokeSignIn({ api }: TestPhone, route = 'GET /home') {
  const rejectToken = () => createErrorResponse(401, 'token_invalid');
  api.handlers[route] = rejectToken;
  api.handlers['POST /auth/refresh'] = rejectToken;
}

/** Every value in the phone's key-value store, as one string. */
export function readStoredText({ services: { keyValueStore } }: TestPhone) {
  return keyValueStore
    .getAllKeys()
    .map(key => keyValueStore.getString(key))
    .join();
}
