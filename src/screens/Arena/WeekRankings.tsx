import { skipToken } from '@reduxjs/toolkit/query';
import { useState } from 'react';

import { Confetti } from '../../components/Feedback/Confetti';
import { useServices } from '../../services/ServicesContext';
import { type LeaderboardWeek, useGetPlayerLeaderboardQuery } from '../../store/api/generatedApi';
import { useTeamLeaderboardPagesInfiniteQuery } from '../../store/api/teamPages';
import { ClaimRewardButton } from './ClaimRewardButton';
import { OwnPlayerRank } from './OwnPlayerRank';
import { OwnTeamRank } from './OwnTeamRank';
import { PinnedPanel } from './PinnedPanel';
import { PlayerRanking } from './PlayerRanking';
import { TeamRanking } from './TeamRanking';

export const PLAYERS_PAGE_INDEX = 0;
export const TEAMS_PAGE_INDEX = 1;

interface WeekRankingsProps {
  week: LeaderboardWeek;
  pageIndex: number;
  onPageChange(pageIndex: number): void;
}

export function WeekRankings({ week, pageIndex, onPageChange }: WeekRankingsProps) {
  const { PagerView } = useServices().views;
  const [arenaId, setArenaId] = useState<string>();
  const [hasClaimed, setHasClaimed] = useState(false);
  const arena = week.arenas.find(({ id }) => id === arenaId) ?? week.arenas[0];
  // Without `weekStart`, the current week shares its cache entry with the Arena tab.
  const playersQuery = useGetPlayerLeaderboardQuery(
    week.state === 'open' ? {} : { weekStart: week.weekStart },
  );
  const teamsQuery = useTeamLeaderboardPagesInfiniteQuery(
    arena ? { arenaId: arena.id } : skipToken,
  );
  const playerLeaderboard = playersQuery.currentData;
  const teamLeaderboard = teamsQuery.currentData?.pages[0];

  const ownRank =
    pageIndex === PLAYERS_PAGE_INDEX
      ? playerLeaderboard && (
          <OwnPlayerRank leaderboard={playerLeaderboard} weekState={week.state} />
        )
      : arena && teamLeaderboard && <OwnTeamRank arena={arena} team={teamLeaderboard.ownEntry} />;
  const isClaimable = week.reward?.state === 'claimable';

  return (
    <>
      <PagerView pageIndex={pageIndex} onPageChange={onPageChange}>
        <PlayerRanking week={week} query={playersQuery} />
        <TeamRanking
          week={week}
          arena={arena}
          query={teamsQuery}
          ownTeamId={teamLeaderboard?.ownEntry?.id}
          onArenaChange={setArenaId}
        />
      </PagerView>
      {(ownRank || isClaimable) && (
        <PinnedPanel>
          {ownRank}
          {isClaimable && (
            <ClaimRewardButton weekStart={week.weekStart} onClaimed={() => setHasClaimed(true)} />
          )}
        </PinnedPanel>
      )}
      {hasClaimed && <Confetti />}
    </>
  );
}
