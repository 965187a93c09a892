import { type SyntheticEvent, useEffect } from 'react';

import type { GameViewProps } from '../../../src/services/nativeViews';

let openGameView: GameViewProps | undefined;

/** The current props of the mounted view, through which the dev panel acts as the game's page. */
export function getOpenGameView(): GameViewProps | undefined {
  return openGameView;
}

function isSuccessfulLoad(pageWindow: Window): boolean {
  const [timing] = pageWindow.performance.getEntriesByType('navigation');
  // Safari does not report the status.
  return ((timing as PerformanceNavigationTiming).responseStatus ?? 200) < 400;
}

/**
 * A first-party game loads through the preview's `/games` proxy, because the bridge needs the same
 * origin. A browser hides the messages, touches and load errors of a game on another origin.
 */
export function GameView(props: GameViewProps) {
  const { url, title, onLoad, onLoadError } = props;
  const isFirstParty = url.startsWith(`${PREVIEW_API_URL}/games/`);

  useEffect(() => {
    openGameView = props;
    return () => {
      openGameView = undefined;
    };
  }, [props]);

  function installBridge({ currentTarget }: SyntheticEvent<HTMLIFrameElement>): void {
    const pageWindow = currentTarget.contentDocument?.defaultView;
    if (!pageWindow || !isSuccessfulLoad(pageWindow)) {
      onLoadError();
      return;
    }
    const postMessage = (data: string) => openGameView?.onMessage(data);
    Object.assign(pageWindow, { ReactNativeWebView: { postMessage } });
    pageWindow.addEventListener('pointerdown', () => openGameView?.onTouch());
    onLoad();
  }

  return (
    <iframe
      title={title}
      src={isFirstParty ? url.slice(PREVIEW_API_URL.length) : url}
      style={{ flex: 1, border: 0 }}
      onLoad={isFirstParty ? installBridge : onLoad}
    />
  );
}
