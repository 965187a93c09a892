import { createApiServices } from '../../src/services/apiServices';
import { createPushGateway } from '../../src/services/pushGateway';
import type { Services } from '../../src/services/types';
import { createManualBackButton, type ManualBackButton } from '../standIns/backButton';
import { type AdjustableClock, createAdjustableClock } from '../standIns/clock';
import { createBrowserKeyValueStore } from '../standIns/keyValueStore';
import { createSimulatedNetwork, type SimulatedNetwork } from '../standIns/network';
import {
  createFakeNotificationCenter,
  type FakeNotificationCenter,
} from '../standIns/notificationCenter';
import { createTokenStore } from '../standIns/tokenStore';
import { DateTimePicker } from '../standIns/views/DateTimePicker';
import { GameView } from '../standIns/views/GameView';
import { GradientView } from '../standIns/views/GradientView';
import { PagerView } from '../standIns/views/PagerView';
import { SafeAreaProvider } from '../standIns/views/SafeAreaProvider';

export interface PreviewPhone {
  services: Services;
  clock: AdjustableClock;
  network: SimulatedNetwork;
  backButton: ManualBackButton;
  notificationCenter: FakeNotificationCenter;
}

export function createPreviewPhone(deviceId: string): PreviewPhone {
  const keyValueStore = createBrowserKeyValueStore(deviceId);
  const clock = createAdjustableClock(keyValueStore);
  const network = createSimulatedNetwork(keyValueStore, request => fetch(request));
  const backButton = createManualBackButton();
  const notificationCenter = createFakeNotificationCenter(keyValueStore, clock, async () =>
    alert('A phone opens its settings here. Set the permission in the dev panel.'),
  );
  const apiServices = createApiServices(
    PREVIEW_API_URL,
    network.fetch,
    createTokenStore(keyValueStore),
  );
  const services: Services = {
    ...apiServices,
    pushGateway: createPushGateway(apiServices.liveSocket, keyValueStore, notificationCenter),
    keyValueStore,
    clock,
    device: { getDeviceId: async () => deviceId, getAppVersion: () => 'preview' },
    connectivity: network,
    backButton,
    haptics: { triggerFeedback: kind => console.debug(`haptic feedback: ${kind}`) },
    clipboard: { copyText: text => navigator.clipboard.writeText(text) },
    shareSheet: { shareText: async message => confirm(`Share this?\n\n${message}`) },
    views: { SafeAreaProvider, GradientView, PagerView, GameView, DateTimePicker },
  };
  return { services, clock, network, backButton, notificationCenter };
}
