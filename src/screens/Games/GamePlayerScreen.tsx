import { useEffect, useEffectEvent } from 'react';

import { EmptyState } from '../../components/Feedback/EmptyState';
import { ScrollScreen } from '../../components/Layout/ScrollScreen';
import { useIdempotentRequest } from '../../hooks/useIdempotentRequest';
import { api } from '../../store/api/cacheTags';
import { getFailureMessage } from '../../store/api/failureMessages';
import { isRetryableFailure } from '../../store/api/failures';
import { useStartGameMutation } from '../../store/api/generatedApi';
import type { PlayerScreenProps } from '../../types/playerStack';
import { GameLoading } from './GameLoading';
import { PlayerBar } from './PlayerBar';
import { RunningGame } from './RunningGame';

export function GamePlayerScreen({ navigation, route }: PlayerScreenProps<'GamePlayer'>) {
  const { gameId } = route.params;
  const game = api.endpoints.listGames.useQueryState().data?.items.find(({ id }) => id === gameId);
  const coverUrl = game?.coverUrl ?? null;
  const [sendStart, { data: terms, error }] = useStartGameMutation();
  // Each opening has its own key: a session from an earlier one may have been ended since.
  const sendIdempotently = useIdempotentRequest(`startGame:${route.key}`);

  function startGame(): void {
    sendIdempotently(header => sendStart({ id: gameId, ...header }));
  }
  const handleOpen = useEffectEvent(startGame);
  useEffect(() => handleOpen(), []);

  if (terms !== undefined) {
    return <RunningGame terms={terms} coverUrl={coverUrl} />;
  }
  return (
    <ScrollScreen header={<PlayerBar title={game?.title} onClose={navigation.goBack} />}>
      {error === undefined ? (
        <GameLoading coverUrl={coverUrl} />
      ) : (
        <EmptyState
          artwork="crackedGem"
          title="The game didn't start"
          message={getFailureMessage(error)}
          action={
            isRetryableFailure(error)
              ? { label: 'Try again', onPress: startGame }
              : { label: 'Back to games', onPress: navigation.goBack }
          }
        />
      )}
    </ScrollScreen>
  );
}
