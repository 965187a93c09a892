import { GameCover } from '../../../components/Media/GameCover';
import { useGameRecordPagesInfiniteQuery } from '../../../store/api/contentPages';
import { type GameRecord, useUpdateGameMutation } from '../../../store/api/generatedApi';
import { formatXp } from '../../../utils/formatNumbers';
import { CONTENT_KINDS } from '../contentKinds';
import type { ContentScreenProps } from '../contentStack';
import { ActivatableList } from './ActivatableList';
import type { ContentSummary } from './ContentRow';

function summarizeGame(game: GameRecord): ContentSummary {
  return {
    leading: <GameCover coverUrl={game.coverUrl} className="h-14 w-[84px] rounded-xl" />,
    title: game.title,
    subtitle: `${formatXp(game.xpPerMinute)} a minute\n${formatXp(game.dailyXpCap)} daily cap`,
  };
}

export function GameListScreen({ navigation }: ContentScreenProps<'GameList'>) {
  const gamesQuery = useGameRecordPagesInfiniteQuery();
  const [updateGame] = useUpdateGameMutation();
  return (
    <ActivatableList
      kind={CONTENT_KINDS.game}
      query={gamesQuery}
      summarizeRecord={summarizeGame}
      deactivationMessage="It leaves the players' list. Anyone who is playing it now still gets paid."
      onOpenForm={params => navigation.navigate('GameForm', params)}
      onUpdate={({ id, ...gameInput }) => updateGame({ id, gameInput })}
    />
  );
}
