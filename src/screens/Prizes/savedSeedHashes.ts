/**
 * The phone's own copy of the seed hash of each entered draw. A hash that arrives together with
 * the seed could not show that the two were replaced.
 */
import type { KeyValueStore } from '../../services/types';
import type { PublicDraw } from '../../store/api/generatedApi';

const KEY_PREFIX = 'drawSeedHash:';

export function getSavedSeedHash(keyValueStore: KeyValueStore, drawId: string): string | undefined {
  return keyValueStore.getString(KEY_PREFIX + drawId);
}

/** Keeps the first hash that it is given for a draw. */
export function saveSeedHash(keyValueStore: KeyValueStore, { id, seedHash }: PublicDraw): void {
  if (getSavedSeedHash(keyValueStore, id) === undefined) {
    keyValueStore.setString(KEY_PREFIX + id, seedHash);
  }
}
