import { useEffect } from 'react';

import { QueryContent } from '../../components/Feedback/QueryContent';
import { ScrollScreen } from '../../components/Layout/ScrollScreen';
import { TabHeader } from '../../components/Layout/TabHeader';
import { useHasPassed } from '../../hooks/useServerClock';
import { useStoreSelector } from '../../hooks/useStore';
import { useListGamesQuery } from '../../store/api/generatedApi';
import { selectOpenGameResult } from '../../store/slices/gameSessionQueueSlice';
import { GameCatalogue } from './GameCatalogue';
import { GameResultSheet } from './GameResultSheet';
import { GamesSkeleton } from './GamesSkeleton';
import { RejectedSessions } from './RejectedSessions';
import { WaitingSessions } from './WaitingSessions';

export function GamesScreen() {
  const gamesQuery = useListGamesQuery();
  const { currentData: gameList, refetch } = gamesQuery;
  const haveCapsReset = useHasPassed(gameList?.capsResetAt);
  const openResult = useStoreSelector(selectOpenGameResult);

  useEffect(() => {
    if (haveCapsReset) {
      refetch();
    }
  }, [haveCapsReset, refetch]);

  return (
    <ScrollScreen header={<TabHeader title="Games" />} query={gamesQuery}>
      <RejectedSessions />
      <WaitingSessions />
      <QueryContent query={gamesQuery} skeleton={<GamesSkeleton />}>
        {({ items, capsResetAt }) => <GameCatalogue games={items} capsResetAt={capsResetAt} />}
      </QueryContent>
      {openResult && <GameResultSheet {...openResult} games={gameList?.items ?? []} />}
    </ScrollScreen>
  );
}
