import { millisecondsInDay } from 'date-fns/constants';

import type { Clock } from '../../src/services/types';
import type { Streak, StreakClaim } from '../../src/store/api/generatedApi';
import { createErrorResponse, type RouteHandlers } from './routes';
import { type MemoryState, postEntry } from './state';

function calculateBonus(day: number): number {
  return Math.min(10 * day, 100);
}

export function buildStreak(clock: Clock, day: number, isClaimedToday: boolean): Streak {
  const nextDayNumber = Math.floor(clock.getEpochMs() / millisecondsInDay) + Number(isClaimedToday);
  return {
    day,
    isClaimedToday,
    nextBonusXp: calculateBonus(day + 1),
    nextClaimOpensAt: new Date(nextDayNumber * millisecondsInDay).toISOString(),
    nextClaimClosesAt: new Date((nextDayNumber + 1) * millisecondsInDay).toISOString(),
    steps: [1, 2, 3, 4, 5, 6, 7].map(stepDay => ({
      day: stepDay,
      bonusXp: calculateBonus(stepDay),
    })),
  };
}

export function createStreakHandlers(state: MemoryState): RouteHandlers {
  return {
    'POST /streak/claim': (): StreakClaim | Response => {
      const { day, nextClaimOpensAt, nextClaimClosesAt } = state.home.streak;
      const nowMs = state.clock.getEpochMs();
      if (nowMs < Date.parse(nextClaimOpensAt)) {
        return createErrorResponse(409, 'already_claimed');
      }
      const streakDay = nowMs < Date.parse(nextClaimClosesAt) ? day + 1 : 1;
      state.home.streak = buildStreak(state.clock, streakDay, true);
      return { ...postEntry(state, calculateBonus(streakDay), 'streak'), streakDay };
    },
  };
}
