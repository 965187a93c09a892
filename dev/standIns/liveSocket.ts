import type { LiveSocket } from '../../src/services/types';

interface ManualLiveSocket extends LiveSocket {
  /** Delivers an event if the app has connected the socket. */
  emitEvent(eventName: string, payload?: unknown): void;
}

export function createManualLiveSocket(): ManualLiveSocket {
  const subscriptions = new Set<{ eventName: string; listener: (payload: never) => void }>();
  let isConnected = false;
  return {
    connect() {
      isConnected = true;
    },
    disconnect() {
      isConnected = false;
    },
    subscribe(eventName, listener) {
      const subscription = { eventName, listener };
      subscriptions.add(subscription);
      return () => {
        subscriptions.delete(subscription);
      };
    },
    emitEvent(emittedName, payload) {
      for (const { eventName, listener } of subscriptions) {
        if (isConnected && eventName === emittedName) {
          listener(payload as never);
        }
      }
    },
  };
}
