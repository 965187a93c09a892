import { Pressable, View } from 'react-native';

import { GameCard } from '../../components/Card/GameCard';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import type { GameListing } from '../../store/api/generatedApi';
import { formatCapUsage } from '../../utils/dailyCap';
import { formatXp } from '../../utils/formatNumbers';

interface GameGridProps {
  games: GameListing[];
  isDisabled: boolean;
  onPlay(gameId: string): void;
}

export function GameGrid({ games, isDisabled, onPlay }: GameGridProps) {
  const widthClass = useIsLargeText() ? 'w-full' : 'w-1/2';
  return (
    <View className="-m-1.5 flex-row flex-wrap">
      {games.map(game => (
        <Pressable
          key={game.id}
          role="button"
          aria-label={`Play ${game.title}`}
          accessibilityHint={`${formatXp(game.xpPerMinute)} a minute. ${formatCapUsage(game)}.`}
          disabled={isDisabled}
          onPress={() => onPlay(game.id)}
          className={`scale-100 p-1.5 active:scale-[0.97] ${widthClass} ${isDisabled ? 'opacity-60' : 'opacity-100'}`}
        >
          <GameCard game={game} />
        </Pressable>
      ))}
    </View>
  );
}
