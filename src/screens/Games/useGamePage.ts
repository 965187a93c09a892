import { useState } from 'react';

interface GamePage {
  status: 'loading' | 'loaded' | 'failed';
  /** The web view's key: a new value remounts it, which loads the page again. */
  loadCount: number;
  reloadPage(): void;
  handleLoad(): void;
  handleLoadError(): void;
  handleTermination(): void;
}

/** The load state of a game's web page. */
export function useGamePage(): GamePage {
  const [status, setStatus] = useState<GamePage['status']>('loading');
  const [loadCount, setLoadCount] = useState(1);

  function reloadPage(): void {
    setStatus('loading');
    setLoadCount(count => count + 1);
  }

  function handleLoadError(): void {
    setStatus('failed');
  }

  return {
    status,
    loadCount,
    reloadPage,
    // Android reports a failed load as both loaded and failed.
    handleLoad: () => setStatus(previous => (previous === 'failed' ? 'failed' : 'loaded')),
    handleLoadError,
    // A page that crashes while it loads would otherwise reload forever.
    handleTermination: status === 'loaded' ? reloadPage : handleLoadError,
  };
}
