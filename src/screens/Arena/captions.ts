import type {
  OwnTeam,
  PlayerLeaderboard,
  RankedPlayer,
  WeekState,
} from '../../store/api/generatedApi';
import { formatCount, formatInteger, formatXp } from '../../utils/formatNumbers';
import { formatOrdinal } from '../../utils/formatOrdinal';

/** `2nd of 14`. */
export function describeRank(rank: number, competitorCount: number): string {
  return `${formatOrdinal(rank)} of ${formatInteger(competitorCount)}`;
}

export function describePrize(rewardXp: number, weekState: WeekState): string {
  return `${weekState === 'rewarded' ? 'won' : 'wins'} ${formatXp(rewardXp)}`;
}

export function describeTeamGap({ score, teamAhead }: OwnTeam): string {
  if (score === 0) {
    return 'Earn XP to put your team on the board';
  }
  if (teamAhead === null) {
    return 'Your team is in the lead';
  }
  return teamAhead.score === score
    ? `Level with ${teamAhead.name}. The older team wins a tie.`
    : `${formatXp(teamAhead.score - score)} behind ${teamAhead.name}`;
}

export function describeOwnEntry(
  ownEntry: RankedPlayer,
  { items, playerCount, rankRewards }: PlayerLeaderboard,
  weekState: WeekState,
): string {
  const lastPaidPlayer = items[rankRewards.length - 1];
  if (
    weekState !== 'open' ||
    lastPaidPlayer === undefined ||
    ownEntry.rank <= lastPaidPlayer.rank
  ) {
    return describeRank(ownEntry.rank, playerCount);
  }
  // An equal score is not enough: a tie goes to whoever reached it first.
  const missingXp = lastPaidPlayer.xpEarned - ownEntry.xpEarned + 1;
  return `${formatXp(missingXp)} to reach the top ${lastPaidPlayer.rank}`;
}

/** `3 of 5 members`. */
export function describeMemberCount(memberCount: number, teamSize: number): string {
  return `${memberCount} of ${formatCount(teamSize, 'member')}`;
}
