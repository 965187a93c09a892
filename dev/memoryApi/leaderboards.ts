import type {
  LeaderboardWeek,
  PlayerLeaderboard,
  RankedPlayer,
  TeamLeaderboard,
  WeeklyRewardSummary,
} from '../../src/store/api/generatedApi';
import { ARENA, OWN_TEAM, RIVAL_TEAM } from './arenas';
import { createErrorResponse, type RouteHandlers } from './routes';
import { type MemoryState, postEntry } from './state';

const CURRENT_WEEK: LeaderboardWeek = {
  weekStart: ARENA.weekStart,
  endsAt: ARENA.endsAt,
  state: 'open',
  arenas: [],
  reward: null,
};

export const PREVIOUS_WEEK: LeaderboardWeek = {
  weekStart: '2026-12-28',
  endsAt: '2027-01-04T00:00:00Z',
  state: 'rewarded',
  arenas: [],
  reward: null,
};

export const WEEKLY_REWARD: WeeklyRewardSummary = {
  weekStart: PREVIOUS_WEEK.weekStart,
  playerRank: 2,
  playerXp: 300,
  teamXp: 100,
  totalXp: 400,
  expiresAt: '2027-01-18T12:00:00Z',
  state: 'claimable',
};

/** Twelve players, 100 XP apart. The signed-in player holds `ownRank`, or is unranked. */
function buildPlayerLeaderboard(ownRank?: number): PlayerLeaderboard {
  const items = Array.from({ length: 12 }, (_, index): RankedPlayer => {
    const rank = index + 1;
    return {
      rank,
      userId: rank === ownRank ? 'player-1' : `rival-${rank}`,
      displayName: `Rival_${rank}`,
      avatarKey: 'avatar-03',
      xpEarned: 2000 - 100 * rank,
    };
  });
  return {
    weekStart: CURRENT_WEEK.weekStart,
    items,
    ownEntry: items.find(({ rank }) => rank === ownRank) ?? null,
    playerCount: items.length,
    rankRewards: [500, 300, 200, 100, 100, 100, 100, 100, 100, 100],
  };
}

interface LeaderboardOptions {
  /** The current week's arenas. Only `ARENA` has teams. */
  arenas: LeaderboardWeek['arenas'];
  ownRank?: number;
  /** The previous week's reward. A claim changes its `state`. */
  reward: WeeklyRewardSummary | null;
}

export function createLeaderboardHandlers(
  state: MemoryState,
  { arenas, ownRank, reward }: LeaderboardOptions,
): RouteHandlers {
  return {
    'GET /leaderboard/weeks': () => ({
      items: [
        { ...CURRENT_WEEK, arenas },
        { ...PREVIOUS_WEEK, reward },
      ],
    }),
    'GET /leaderboard/players': () => buildPlayerLeaderboard(ownRank),
    'GET /leaderboard/teams': ({ query }): TeamLeaderboard =>
      query.get('arenaId') === ARENA.id
        ? { items: [RIVAL_TEAM, OWN_TEAM], nextCursor: null, ownEntry: OWN_TEAM }
        : { items: [], nextCursor: null, ownEntry: null },
    'POST /leaderboard/claim': () => {
      if (reward?.state !== 'claimable') {
        return createErrorResponse(409, 'already_claimed');
      }
      reward.state = 'claimed';
      return postEntry(state, reward.totalXp, 'arena');
    },
  };
}
