import type { ArenaRecord, RankedTeam } from '../../store/api/generatedApi';
import { describeRank } from './captions';
import { convertTeam } from './competitors';
import { RankRow } from './RankRow';
import { UnrankedRow } from './UnrankedRow';

interface OwnTeamRankProps {
  arena: ArenaRecord;
  team: RankedTeam | null;
}

export function OwnTeamRank({ arena, team }: OwnTeamRankProps) {
  if (team === null) {
    const hint =
      arena.state === 'open'
        ? 'Join or create one on the Arena tab.'
        : "You didn't enter this arena.";
    return <UnrankedRow title="No team" hint={hint} />;
  }
  const caption = `Your team · ${describeRank(team.rank, arena.teamCount)}`;
  return <RankRow competitor={{ ...convertTeam(team, team.id), caption }} />;
}
