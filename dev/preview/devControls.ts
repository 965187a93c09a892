import type { PermissionState } from '../../src/services/notificationCenter';
import type { Session } from '../../src/store/api/generatedApi';
import { persistSession } from '../../src/store/session';
import { advanceWithActivity } from '../standIns/gameActivity';
import { getOpenGameView } from '../standIns/views/GameView';
import { callDevApi } from './devApi';
import { getSelectedFontScale, selectFontScale } from './fontScale';
import { createPreviewPhone, type PreviewPhone } from './previewPhone';

const DEVICE_ID_KEY = 'deviceId';

export interface TestLogin {
  email: string;
  password: string;
  deviceId: string;
}

/** What the dev panel and the end-to-end tests can do to the simulated phone. */
export interface DevControls {
  phone: PreviewPhone;
  /** Takes effect when the phone's page is reloaded, as do the other `select` functions. */
  selectLogin(login: TestLogin): Promise<void>;
  selectNewDevice(): void;
  selectFontScale(fontScale: number): void;
  getSelectedFontScale(): number;
  /** As if the user changed it in the system's settings and returned to the app. */
  setNotificationPermission(permission: PermissionState): void;
  advanceClocks(seconds: number): Promise<void>;
  /** Advances both clocks while the open game reports input. */
  simulatePlay(seconds: number): Promise<void>;
  terminateGamePage(): void;
}

declare global {
  interface Window {
    devControls: DevControls;
  }
}

/** Each browser tab simulates its own device. */
export function getSelectedDeviceId(): string {
  return sessionStorage.getItem(DEVICE_ID_KEY) ?? selectNewDevice();
}

function selectNewDevice(): string {
  const deviceId = `device-${crypto.randomUUID()}`;
  sessionStorage.setItem(DEVICE_ID_KEY, deviceId);
  return deviceId;
}

async function selectLogin({ email, password, deviceId }: TestLogin): Promise<void> {
  const session = await callDevApi<Session>('/auth/session', { email, password, deviceId });
  await persistSession(createPreviewPhone(deviceId).services, session);
  sessionStorage.setItem(DEVICE_ID_KEY, deviceId);
}

export function createDevControls(phone: PreviewPhone): DevControls {
  /** The phone is offline meanwhile, so that it never sees one clock moved without the other. */
  async function advanceClocks(
    seconds: number,
    advancePhoneClock = () => phone.clock.advanceTime(seconds),
  ): Promise<void> {
    const wasAirplaneMode = phone.network.isAirplaneMode();
    await phone.network.waitForRequests();
    phone.network.setAirplaneMode(true);
    await phone.network.waitForRequests();
    await callDevApi('/dev/clock', { advanceSeconds: seconds });
    advancePhoneClock();
    phone.network.setAirplaneMode(wasAirplaneMode);
  }

  function setNotificationPermission(permission: PermissionState): void {
    phone.notificationCenter.setPermission(permission);
    document.dispatchEvent(new Event('visibilitychange'));
  }

  return {
    phone,
    selectLogin,
    selectNewDevice,
    selectFontScale,
    getSelectedFontScale,
    setNotificationPermission,
    advanceClocks,
    simulatePlay: seconds =>
      advanceClocks(seconds, () => advanceWithActivity(phone.clock, getOpenGameView(), seconds)),
    terminateGamePage: () => getOpenGameView()?.onProcessTerminated(),
  };
}
