import type { SyntheticEvent } from 'react';

import type { GameViewProps } from '../../../src/services/nativeViews';

/** Loads the game through the preview's `/games` proxy, because the bridge needs the same origin. */
export function GameView({ url, title, onLoad, onMessage, onTouch }: GameViewProps) {
  function installBridge({
    currentTarget: { contentWindow },
  }: SyntheticEvent<HTMLIFrameElement>): void {
    Object.assign(contentWindow ?? {}, { ReactNativeWebView: { postMessage: onMessage } });
    contentWindow?.addEventListener('pointerdown', onTouch);
    onLoad();
  }
  return (
    <iframe
      title={title}
      src={new URL(url).pathname}
      style={{ flex: 1, border: 0 }}
      onLoad={installBridge}
    />
  );
}
