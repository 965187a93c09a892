import type {
  MessageHandler,
  NotificationCenter,
  PermissionState,
  PushMessage,
  Reminder,
} from '../../src/services/notificationCenter';
import type { Clock, KeyValueStore } from '../../src/services/types';

const STATE_KEY = 'devNotificationCenter';

interface NotificationCenterState {
  permission: PermissionState;
  scheduledReminders: Reminder[];
  displayedMessages: PushMessage[];
  launchMessage: PushMessage | null;
}

const INITIAL_STATE: NotificationCenterState = {
  permission: 'undetermined',
  scheduledReminders: [],
  displayedMessages: [],
  launchMessage: null,
};

export interface FakeNotificationCenter extends NotificationCenter {
  getState(): NotificationCenterState;
  setPermission(permission: PermissionState): void;
  /** Displays a scheduled reminder before its time. */
  emitReminder(reminder: Reminder): void;
  tapMessage(message: PushMessage): void;
  /** The next launch behaves as if a tap on `message` had caused it. */
  setLaunchMessage(message: PushMessage): void;
}

/** The system side of the fake PushGateway. As on a phone, its state survives a restart. */
export function createFakeNotificationCenter(
  keyValueStore: KeyValueStore,
  clock: Clock,
  openSystemSettings: () => Promise<void>,
): FakeNotificationCenter {
  let tapHandler: MessageHandler | undefined;

  /** A reminder counts as displayed once `clock` has passed it. */
  function getState(): NotificationCenterState {
    const stateJson = keyValueStore.getString(STATE_KEY);
    const state: NotificationCenterState = stateJson ? JSON.parse(stateJson) : INITIAL_STATE;
    const nowMs = clock.getEpochMs();
    const isDue = (reminder: Reminder) => reminder.triggerEpochMs <= nowMs;
    return {
      ...state,
      scheduledReminders: state.scheduledReminders.filter(reminder => !isDue(reminder)),
      displayedMessages: [...state.displayedMessages, ...state.scheduledReminders.filter(isDue)],
    };
  }

  function updateState(change: Partial<NotificationCenterState>): void {
    keyValueStore.setString(STATE_KEY, JSON.stringify({ ...getState(), ...change }));
  }

  function removeMessage(message: PushMessage): void {
    const { scheduledReminders, displayedMessages } = getState();
    updateState({
      scheduledReminders: scheduledReminders.filter(({ id }) => id !== message.id),
      displayedMessages: displayedMessages.filter(({ id }) => id !== message.id),
    });
  }

  function displayMessage(message: PushMessage): void {
    removeMessage(message);
    updateState({ displayedMessages: [...getState().displayedMessages, message] });
  }

  return {
    getState,
    openSystemSettings,
    permissionState: async () => getState().permission,
    requestPermission: async () => updateState({ permission: 'granted' }),
    setPermission: permission => updateState({ permission }),
    displayMessage: async message => displayMessage(message),
    emitReminder: displayMessage,
    replaceReminders: async scheduledReminders => updateState({ scheduledReminders }),
    cancelNotifications: async () => updateState({ scheduledReminders: [], displayedMessages: [] }),

    setTapHandler(handler) {
      tapHandler = handler;
    },

    tapMessage(message) {
      removeMessage(message);
      tapHandler?.(message);
    },

    setLaunchMessage(launchMessage) {
      removeMessage(launchMessage);
      updateState({ launchMessage });
    },

    async getLaunchMessage() {
      const { launchMessage } = getState();
      updateState({ launchMessage: null });
      return launchMessage;
    },
  };
}
