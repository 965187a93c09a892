import notifee, { AuthorizationStatus, EventType, TriggerType } from '@notifee/react-native';
import { Linking, Platform } from 'react-native';

import { createMemoryKeyValueStore } from '../../../dev/standIns/keyValueStore';
import { createNotificationCenter } from './notificationCenter';

jest.mock('@notifee/react-native', () => jest.requireActual('@notifee/react-native/jest-mock'));

const MESSAGE = { id: 'message-1', kind: 'miningDone', title: 'Title', body: 'Body', refId: null };

function createCenter(os = 'android', version = 35) {
  jest.replaceProperty(Platform, 'OS', os);
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(version);
  return createNotificationCenter(createMemoryKeyValueStore());
}

function setAuthorizationStatus(statusName) {
  notifee.getNotificationSettings.mockResolvedValueOnce({
    authorizationStatus: AuthorizationStatus[statusName],
  });
}

async function displayNotification(center) {
  await center.displayMessage(MESSAGE);
  return notifee.displayNotification.mock.lastCall[0];
}

async function listTapsAfterEvent(registrationName, type) {
  const center = createCenter();
  const tappedMessages = [];
  center.setTapHandler(message => tappedMessages.push(message));
  const [handleEvent] = notifee[registrationName].mock.lastCall;
  await handleEvent({ type, detail: { notification: await displayNotification(center) } });
  return tappedMessages;
}

beforeEach(() => {
  jest.clearAllMocks();
});

test.each([
  ['ios', '18.0', 'NOT_DETERMINED', 'undetermined'],
  ['ios', '18.0', 'DENIED', 'denied'],
  ['ios', '18.0', 'PROVISIONAL', 'granted'],
  ['android', 33, 'DENIED', 'undetermined'],
  ['android', 32, 'DENIED', 'denied'],
  ['android', 32, 'AUTHORIZED', 'granted'],
])('before any request on %s %s, %s means %s', async (os, version, statusName, expectedState) => {
  setAuthorizationStatus(statusName);

  expect(await createCenter(os, version).permissionState()).toBe(expectedState);
});

test('after a request on Android, DENIED means denied', async () => {
  const center = createCenter();
  await center.requestPermission();
  setAuthorizationStatus('DENIED');

  expect(await center.permissionState()).toBe('denied');
});

test('a blocked Android channel means denied', async () => {
  notifee.isChannelBlocked.mockResolvedValueOnce(true);

  expect(await createCenter().permissionState()).toBe('denied');
});

describe('an Android notification', () => {
  let android;

  beforeEach(async () => {
    ({ android } = await displayNotification(createCenter()));
  });

  test('uses the created channel', () => {
    expect(android.channelId).toBe(notifee.createChannel.mock.lastCall[0].id);
  });

  test('has the small icon', () => {
    expect(android.smallIcon).toBe('ic_notification');
  });

  test('opens the app on a press', () => {
    expect(android.pressAction).toEqual({ id: 'default' });
  });
});

test('a reminder is a one-shot trigger without the alarm manager', async () => {
  const triggerEpochMs = Date.now() + 60_000;

  await createCenter().replaceReminders([{ ...MESSAGE, triggerEpochMs }]);

  expect(notifee.createTriggerNotification).toHaveBeenCalledWith(
    expect.objectContaining({ id: MESSAGE.id }),
    { type: TriggerType.TIMESTAMP, timestamp: triggerEpochMs },
  );
});

test('a reminder whose time has passed is not scheduled', async () => {
  await createCenter().replaceReminders([{ ...MESSAGE, triggerEpochMs: Date.now() }]);

  expect(notifee.createTriggerNotification).not.toHaveBeenCalled();
});

test('replacing reminders cancels every earlier trigger', async () => {
  await createCenter().replaceReminders([]);

  expect(notifee.cancelTriggerNotifications).toHaveBeenCalledWith();
});

test('cancelling removes triggers and displayed notifications alike', async () => {
  await createCenter().cancelNotifications();

  expect(notifee.cancelAllNotifications).toHaveBeenCalledWith();
});

test.each(['onForegroundEvent', 'onBackgroundEvent'])('a press in %s is a tap', async name => {
  expect(await listTapsAfterEvent(name, EventType.PRESS)).toEqual([MESSAGE]);
});

test('a dismissal is not a tap', async () => {
  expect(await listTapsAfterEvent('onForegroundEvent', EventType.DISMISSED)).toEqual([]);
});

test('the initial notification is the launch message', async () => {
  const center = createCenter();
  const notification = await displayNotification(center);
  notifee.getInitialNotification.mockResolvedValueOnce({ notification });

  expect(await center.getLaunchMessage()).toEqual(MESSAGE);
});

test('a launch from the home screen has no launch message', async () => {
  notifee.getInitialNotification.mockResolvedValueOnce(null);

  expect(await createCenter().getLaunchMessage()).toBeNull();
});

test.each([
  ['android', notifee.openNotificationSettings],
  ['ios', Linking.openSettings],
])('the system settings open on %s', async (os, openSettings) => {
  await createCenter(os).openSystemSettings();

  expect(openSettings).toHaveBeenCalledTimes(1);
});
