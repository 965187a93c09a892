import type { BackButton } from '../../src/services/types';

export interface ManualBackButton extends BackButton {
  pressButton(): void;
}

/** As on Android, only the newest listener receives a press. */
export function createManualBackButton(): ManualBackButton {
  const listeners = new Set<() => void>();
  return {
    interceptPresses(listener) {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
    pressButton: () => [...listeners].at(-1)?.(),
  };
}
