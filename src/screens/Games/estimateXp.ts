import { secondsInMinute } from 'date-fns/constants';

import type { GameSessionTerms } from '../../store/api/generatedApi';
import { getRemainingXp } from '../../utils/dailyCap';

/** For display during play; the server computes what the session pays. */
export function estimateXp(terms: GameSessionTerms, playedSeconds: number): number {
  if (playedSeconds < terms.minPaidSeconds) {
    return 0;
  }
  const countedSeconds = Math.min(playedSeconds, terms.maxCountedSeconds);
  const xpBeforeCap = Math.floor((countedSeconds * terms.xpPerMinute) / secondsInMinute);
  return Math.min(xpBeforeCap, getRemainingXp(terms));
}
