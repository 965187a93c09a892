import type { MessageHandler, NotificationCenter, PushMessage } from './notificationCenter';
import type { Unsubscribe } from './types';

interface TapBuffer {
  subscribe(handler: MessageHandler): Unsubscribe;
  discardTaps(): void;
}

/** Holds a tap on a system notification until the app can open its screen. */
export function createTapBuffer(center: NotificationCenter): TapBuffer {
  const tappedIds = new Set<string>();
  let tapHandler: MessageHandler | null = null;
  let pendingMessage: PushMessage | null = null;
  let isLaunchHandled = false;

  function acceptTap(message: PushMessage | null): void {
    // The system can report the launching tap twice: as an event, and as the launch message.
    if (message !== null && !tappedIds.has(message.id)) {
      tappedIds.add(message.id);
      pendingMessage = message;
      flushTap();
    }
  }

  function flushTap(): void {
    if (tapHandler !== null && pendingMessage !== null) {
      tapHandler(pendingMessage);
      pendingMessage = null;
    }
  }

  center.setTapHandler(acceptTap);

  return {
    subscribe(handler) {
      tapHandler = handler;
      flushTap();
      if (!isLaunchHandled) {
        isLaunchHandled = true;
        center.getLaunchMessage().then(acceptTap);
      }
      return () => {
        tapHandler = null;
      };
    },

    discardTaps() {
      pendingMessage = null;
      isLaunchHandled = true;
    },
  };
}
