export interface StorageHost {
  localStorage: Pick<Storage, 'getItem' | 'setItem'>;
}

function getStorageKey(slug: string): string {
  return `playlode.${slug}.bestScore`;
}

/** Returns 0 when no valid score is stored or the web view denies storage. */
export function loadBestScore(host: StorageHost, slug: string): number {
  try {
    const score = Number(host.localStorage.getItem(getStorageKey(slug)));
    return Number.isSafeInteger(score) && score > 0 ? score : 0;
  } catch {
    return 0;
  }
}

export function saveBestScore(host: StorageHost, slug: string, score: number): void {
  try {
    host.localStorage.setItem(getStorageKey(slug), String(score));
  } catch {
    // Storage is denied or full: the best score lasts until the page closes.
  }
}
