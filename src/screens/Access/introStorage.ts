import type { KeyValueStore } from '../../services/types';

const INTRO_SEEN_KEY = 'hasSeenIntro';

export function hasSeenIntro(keyValueStore: KeyValueStore): boolean {
  return keyValueStore.getString(INTRO_SEEN_KEY) !== undefined;
}

export function recordIntroSeen(keyValueStore: KeyValueStore): void {
  keyValueStore.setString(INTRO_SEEN_KEY, 'true');
}
