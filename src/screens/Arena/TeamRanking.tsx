import { EmptyState } from '../../components/Feedback/EmptyState';
import { ChipGroup } from '../../components/Input/ChipGroup';
import type { ArenaRecord, LeaderboardWeek, RankedTeam } from '../../store/api/generatedApi';
import type { PagedQueryState } from '../../store/api/queryState';
import { formatCount } from '../../utils/formatNumbers';
import { describePrize } from './captions';
import { convertTeam } from './competitors';
import { RankingList } from './RankingList';
import { WeekSummary } from './WeekSummary';

interface TeamRankingProps {
  week: LeaderboardWeek;
  arena: ArenaRecord | undefined;
  query: PagedQueryState<RankedTeam>;
  ownTeamId: string | undefined;
  onArenaChange(arenaId: string): void;
}

export function TeamRanking({ week, arena, query, ownTeamId, onArenaChange }: TeamRankingProps) {
  if (arena === undefined) {
    return (
      <EmptyState
        artwork="trophy"
        title="A week without an arena"
        message="See the Players tab, or pick another week."
      />
    );
  }

  const arenaOptions = week.arenas.map(({ id, name }) => ({ value: id, label: name }));
  const teams = query.currentData?.pages.flatMap(page => page.items);
  const competitors = teams?.map(team => ({
    ...convertTeam(team, ownTeamId),
    caption:
      team.rank === 1 && team.score > 0
        ? describePrize(arena.rewardXp, week.state)
        : formatCount(team.memberCount, 'member'),
  }));

  return (
    <RankingList
      query={query}
      competitors={competitors}
      header={
        <>
          {arenaOptions.length > 1 && (
            <ChipGroup options={arenaOptions} value={arena.id} onChange={onArenaChange} />
          )}
          <WeekSummary week={week} />
        </>
      }
      emptyState={
        <EmptyState
          artwork="trophy"
          title={`No teams in ${arena.name}`}
          message="Teams are created each week on the Arena tab."
        />
      }
    />
  );
}
