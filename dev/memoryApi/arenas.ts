import type {
  CurrentArena,
  LeaderboardWeek,
  OwnTeam,
  PlayerLeaderboard,
  RankedPlayer,
  RankedTeam,
  TeamListItem,
  WeeklyRewardSummary,
} from '../../src/store/api/generatedApi';

export const CURRENT_WEEK: LeaderboardWeek = {
  weekStart: '2027-01-04',
  endsAt: '2027-01-11T00:00:00Z',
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

export const ARENA: CurrentArena = {
  id: 'arena-1',
  name: 'Crystal Cup',
  weekStart: CURRENT_WEEK.weekStart,
  endsAt: CURRENT_WEEK.endsAt,
  teamSize: 5,
  teamCount: 14,
  rewardXp: 100,
  state: 'open',
  ownTeam: null,
};

export const RIVAL_TEAM: RankedTeam & TeamListItem = {
  id: 'team-1',
  name: 'Quartz Crew',
  memberCount: 1,
  score: 2350,
  rank: 1,
  avatarKeys: ['avatar-02'],
};

export const OWN_TEAM: OwnTeam = {
  id: 'team-2',
  name: 'Night Owls',
  memberCount: 1,
  score: 1840,
  rank: 2,
  teamAhead: RIVAL_TEAM,
  members: [
    { userId: 'player-1', displayName: 'NovaRider', avatarKey: 'avatar-01', xpEarned: 1840 },
  ],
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
export function buildPlayerLeaderboard(ownRank?: number): PlayerLeaderboard {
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
