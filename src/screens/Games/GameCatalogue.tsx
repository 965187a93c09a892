import Lock from 'lucide-react-native/icons/lock';

import { EmptyState } from '../../components/Feedback/EmptyState';
import { Notice } from '../../components/Feedback/Notice';
import { SectionHeader } from '../../components/Layout/SectionHeader';
import { Countdown } from '../../components/Text/Countdown';
import { useActionLock } from '../../hooks/useActionLock';
import { usePlayerNavigation } from '../../hooks/useNavigators';
import type { GameListing } from '../../store/api/generatedApi';
import { formatDuration } from '../../utils/formatTimes';
import { FeaturedGame } from './FeaturedGame';
import { chooseFeaturedGame } from './gameChoices';
import { GameGrid } from './GameGrid';

function formatCapReset(remainingSeconds: number): string {
  return remainingSeconds > 0
    ? `Caps reset in ${formatDuration(remainingSeconds)}`
    : 'Caps have reset';
}

interface GameCatalogueProps {
  games: GameListing[];
  capsResetAt: string;
}

export function GameCatalogue({ games, capsResetAt }: GameCatalogueProps) {
  const navigation = usePlayerNavigation();
  const lockReason = useActionLock();
  const isLocked = lockReason !== null;
  const featuredGame = chooseFeaturedGame(games);
  const openGame = (gameId: string) => navigation.navigate('GamePlayer', { gameId });

  if (featuredGame === undefined) {
    return (
      <EmptyState
        artwork="crystal"
        title="No games right now"
        message="Check back soon. Until then, mining gathers XP while you're away."
        action={{ label: 'Go to mining', onPress: () => navigation.navigate('Mining') }}
      />
    );
  }
  return (
    <>
      {isLocked && <Notice icon={Lock} message={lockReason} />}
      <FeaturedGame game={featuredGame} isDisabled={isLocked} onPlay={openGame} />
      <SectionHeader
        title="All games"
        trailing={
          <Countdown
            deadline={capsResetAt}
            formatText={formatCapReset}
            variant="caption"
            color="contentMuted"
            className="shrink"
          />
        }
      />
      <GameGrid
        games={[...games.filter(game => game !== featuredGame), featuredGame]}
        isDisabled={isLocked}
        onPlay={openGame}
      />
    </>
  );
}
