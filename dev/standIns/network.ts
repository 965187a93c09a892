import type { Connectivity, KeyValueStore, Services } from '../../src/services/types';

const AIRPLANE_MODE_KEY = 'devAirplaneMode';

export interface SimulatedNetwork extends Connectivity {
  fetch: Services['fetch'];
  isAirplaneMode(): boolean;
  setAirplaneMode(isEnabled: boolean): void;
  waitForRequests(): Promise<unknown>;
}

/** A network with an airplane mode, which survives a restart as it does on a phone. */
export function createSimulatedNetwork(
  keyValueStore: KeyValueStore,
  sendRequest: Services['fetch'],
): SimulatedNetwork {
  const listeners = new Set<(isOnline: boolean) => void>();
  const pendingResponses = new Set<Promise<Response>>();
  const isAirplaneMode = () => keyValueStore.getString(AIRPLANE_MODE_KEY) === 'true';

  return {
    isAirplaneMode,
    waitForRequests: () => Promise.allSettled(pendingResponses),

    async fetch(request) {
      if (isAirplaneMode()) {
        throw new TypeError('Network request failed');
      }
      const response = sendRequest(request);
      pendingResponses.add(response);
      return response.finally(() => pendingResponses.delete(response));
    },

    subscribe(listener) {
      listeners.add(listener);
      listener(!isAirplaneMode());
      return () => listeners.delete(listener);
    },

    setAirplaneMode(isEnabled) {
      keyValueStore.setString(AIRPLANE_MODE_KEY, String(isEnabled));
      listeners.forEach(listener => listener(!isEnabled));
    },
  };
}
