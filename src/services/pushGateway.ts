import type { MessageHandler, NotificationCenter, PushMessage } from './notificationCenter';
import { createTapBuffer } from './tapBuffer';
import type { KeyValueStore, LiveSocket, Unsubscribe } from './types';

const MAX_DELIVERED_ID_COUNT = 50;

export interface PushGateway extends Omit<
  NotificationCenter,
  'cancelNotifications' | 'setTapHandler' | 'getLaunchMessage'
> {
  /** Starts delivery. No push vendor issues a token, so `token` is the signed-in user's id. */
  register(token: string): void;
  /** Stops delivery, and discards the reminders, the displayed notifications and a pending tap. */
  unregister(): Promise<void>;
  /** `handler` receives each of the server's messages once, also across launches. */
  onMessage(handler: MessageHandler): Unsubscribe;
  /** Delivers those of `unreadMessages`, oldest first, that the socket missed. */
  deliverMissedMessages(unreadMessages: PushMessage[]): void;
  /** `handler` also receives a tap from before it was subscribed, as on a cold start. */
  onTap(handler: MessageHandler): Unsubscribe;
}

export function createPushGateway(
  liveSocket: LiveSocket,
  keyValueStore: KeyValueStore,
  center: NotificationCenter,
): PushGateway {
  const messageHandlers = new Set<MessageHandler>();
  const tapBuffer = createTapBuffer(center);
  let deliveredIdsKey: string | null = null;
  let lastOperation = Promise.resolve();

  /** Operations take several native calls; interleaved, they could restore a cancelled reminder. */
  function enqueueOperation(operation: () => Promise<void>): Promise<void> {
    lastOperation = lastOperation.then(operation, operation);
    return lastOperation;
  }

  function deliverMessage(message: PushMessage): void {
    if (deliveredIdsKey === null) {
      return;
    }
    const deliveredIds: string[] = JSON.parse(keyValueStore.getString(deliveredIdsKey) ?? '[]');
    if (!deliveredIds.includes(message.id)) {
      const latestIds = [...deliveredIds, message.id].slice(-MAX_DELIVERED_ID_COUNT);
      keyValueStore.setString(deliveredIdsKey, JSON.stringify(latestIds));
      messageHandlers.forEach(handler => handler(message));
    }
  }

  liveSocket.subscribe('notificationCreated', deliverMessage);

  return {
    permissionState: center.permissionState,
    requestPermission: center.requestPermission,
    openSystemSettings: center.openSystemSettings,
    displayMessage: message => enqueueOperation(() => center.displayMessage(message)),
    replaceReminders: reminders => enqueueOperation(() => center.replaceReminders(reminders)),
    onTap: tapBuffer.subscribe,

    register(token) {
      deliveredIdsKey = `deliveredMessageIds:${token}`;
    },

    unregister() {
      if (deliveredIdsKey !== null) {
        keyValueStore.removeKey(deliveredIdsKey);
        deliveredIdsKey = null;
      }
      tapBuffer.discardTaps();
      return enqueueOperation(center.cancelNotifications);
    },

    onMessage(handler) {
      messageHandlers.add(handler);
      return () => {
        messageHandlers.delete(handler);
      };
    },

    deliverMissedMessages(unreadMessages) {
      if (deliveredIdsKey !== null && keyValueStore.getString(deliveredIdsKey) === undefined) {
        // The first call of a sign-in records the existing messages as delivered.
        keyValueStore.setString(
          deliveredIdsKey,
          JSON.stringify(unreadMessages.map(({ id }) => id)),
        );
      }
      unreadMessages.forEach(deliverMessage);
    },
  };
}
