import notifee, {
  AndroidImportance,
  AuthorizationStatus,
  type Event,
  EventType,
  type Notification,
  TriggerType,
} from '@notifee/react-native';
import { Linking, Platform } from 'react-native';

import { palette } from '../../theme/tokens';
import type { NotificationCenter, PushMessage } from '../notificationCenter';
import type { KeyValueStore } from '../types';

const CHANNEL = {
  id: 'updates',
  name: 'Reminders and updates',
  importance: AndroidImportance.HIGH,
  sound: 'default',
};

const PERMISSION_REQUESTED_KEY = 'hasRequestedNotificationPermission';
const FIRST_ANDROID_API_LEVEL_WITH_PROMPT = 33;

function buildNotification(message: PushMessage): Notification {
  return {
    id: message.id,
    title: message.title,
    body: message.body,
    data: { message: JSON.stringify(message) },
    android: {
      channelId: CHANNEL.id,
      smallIcon: 'ic_notification',
      color: palette.brand,
      // Without a press action, a tap does not open the app.
      pressAction: { id: 'default' },
    },
    ios: { sound: 'default' },
  };
}

function parseMessage(notification: Notification | undefined): PushMessage | null {
  const messageJson = notification?.data?.message;
  return typeof messageJson === 'string' ? JSON.parse(messageJson) : null;
}

export function createNotificationCenter(keyValueStore: KeyValueStore): NotificationCenter {
  /** Android reports DENIED, not NOT_DETERMINED, for a permission that was never requested. */
  function isAndroidPromptAvailable(): boolean {
    return (
      Platform.OS === 'android' &&
      Platform.Version >= FIRST_ANDROID_API_LEVEL_WITH_PROMPT &&
      keyValueStore.getString(PERMISSION_REQUESTED_KEY) === undefined
    );
  }

  return {
    async permissionState() {
      const { authorizationStatus } = await notifee.getNotificationSettings();
      switch (authorizationStatus) {
        case AuthorizationStatus.NOT_DETERMINED:
          return 'undetermined';
        case AuthorizationStatus.DENIED:
          return isAndroidPromptAvailable() ? 'undetermined' : 'denied';
        default:
          return (await notifee.isChannelBlocked(CHANNEL.id)) ? 'denied' : 'granted';
      }
    },

    async requestPermission() {
      await notifee.requestPermission();
      keyValueStore.setString(PERMISSION_REQUESTED_KEY, 'true');
    },

    // Notifee's method does nothing on iOS.
    openSystemSettings: () =>
      Platform.OS === 'android' ? notifee.openNotificationSettings() : Linking.openSettings(),

    async displayMessage(message) {
      await notifee.createChannel(CHANNEL);
      await notifee.displayNotification(buildNotification(message));
    },

    async replaceReminders(reminders) {
      await notifee.createChannel(CHANNEL);
      await notifee.cancelTriggerNotifications();
      for (const reminder of reminders) {
        // Notifee throws for a timestamp that is not in the future.
        if (reminder.triggerEpochMs > Date.now()) {
          await notifee.createTriggerNotification(buildNotification(reminder), {
            type: TriggerType.TIMESTAMP,
            timestamp: reminder.triggerEpochMs,
          });
        }
      }
    },

    cancelNotifications: () => notifee.cancelAllNotifications(),

    setTapHandler(handler) {
      async function handleEvent({ type, detail }: Event): Promise<void> {
        const message = parseMessage(detail.notification);
        if (type === EventType.PRESS && message !== null) {
          handler(message);
        }
      }
      notifee.onForegroundEvent(handleEvent);
      notifee.onBackgroundEvent(handleEvent);
    },

    getLaunchMessage: async () =>
      parseMessage((await notifee.getInitialNotification())?.notification),
  };
}
