import type { PlayerLeaderboard, WeekState } from '../../store/api/generatedApi';
import { describeOwnEntry } from './captions';
import { convertPlayer } from './competitors';
import { RankRow } from './RankRow';
import { UnrankedRow } from './UnrankedRow';

interface OwnPlayerRankProps {
  leaderboard: PlayerLeaderboard;
  weekState: WeekState;
}

export function OwnPlayerRank({ leaderboard, weekState }: OwnPlayerRankProps) {
  const { ownEntry } = leaderboard;
  if (ownEntry === null) {
    const hint =
      weekState === 'open' ? 'Earn any XP to get on the board.' : 'You had no score that week.';
    return <UnrankedRow title="Not ranked" hint={hint} />;
  }
  const caption = describeOwnEntry(ownEntry, leaderboard, weekState);
  return <RankRow competitor={{ ...convertPlayer(ownEntry, ownEntry.userId), caption }} />;
}
