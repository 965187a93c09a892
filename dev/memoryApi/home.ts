import type { Clock } from '../../src/services/types';
import type { Home } from '../../src/store/api/generatedApi';
import { getTimestamp } from './state';
import { buildStreak } from './streak';
import { buildTaskList } from './tasks';

/** A player with empty balances who has already claimed today's streak. */
export function buildHome(clock: Clock): Home {
  return {
    serverTime: getTimestamp(clock),
    user: {
      id: 'player-1',
      email: 'nova@example.com',
      displayName: 'NovaRider',
      avatarKey: 'avatar-01',
      role: 'player',
      status: 'active',
      suspensionReason: null,
      referralCode: 'K7M2QX9A',
      xpBalance: 0,
      ticketBalance: 0,
      streakDay: 1,
      lastStreakDate: getTimestamp(clock).slice(0, 10),
      createdAt: getTimestamp(clock),
    },
    goal: null,
    weeklyRewards: [],
    inbox: { unreadCount: 0, latestItems: [] },
    streak: buildStreak(clock, 1, true),
    mining: { ratePerHour: 10, durationSeconds: 8 * 3600, run: null },
    drops: [],
    enteredDraws: [],
    tasks: buildTaskList(clock),
    referralTerms: { thresholdXp: 100, bonusXp: 200, perkPercent: 5 },
  };
}
