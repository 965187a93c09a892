const ACTIVITY_INTERVAL_MS = 1000;

export type BridgeMessage = { type: 'score'; score: number } | { type: 'activity' };

declare global {
  interface Window {
    /** Absent in a plain browser tab, and possibly defined only after the page has loaded. */
    ReactNativeWebView?: { postMessage: (message: string) => void };
  }
}

export interface Bridge {
  postScore: (score: number) => void;
  /** Posts at most one message a second. */
  postActivity: (timestampMs: number) => void;
}

export function createBridge(host: Pick<Window, 'ReactNativeWebView'>): Bridge {
  let lastActivityMs = -Infinity;

  function postMessage(message: BridgeMessage): void {
    host.ReactNativeWebView?.postMessage(JSON.stringify(message));
  }

  return {
    postScore: score => postMessage({ type: 'score', score }),
    postActivity: timestampMs => {
      if (timestampMs - lastActivityMs >= ACTIVITY_INTERVAL_MS) {
        lastActivityMs = timestampMs;
        postMessage({ type: 'activity' });
      }
    },
  };
}
