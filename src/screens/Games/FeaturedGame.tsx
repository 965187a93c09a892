import Play from 'lucide-react-native/icons/play';
import { View } from 'react-native';

import { Button } from '../../components/Button/Button';
import { RowLayout } from '../../components/Layout/RowLayout';
import { GameCover } from '../../components/Media/GameCover';
import { GradientFill } from '../../components/Media/GradientFill';
import { Amount } from '../../components/Text/Amount';
import { Typography } from '../../components/Text/Typography';
import type { GameListing } from '../../store/api/generatedApi';
import { formatCapUsage } from '../../utils/dailyCap';
import { BestScoreChip } from './BestScoreChip';

interface FeaturedGameProps {
  game: GameListing;
  isDisabled: boolean;
  onPlay(gameId: string): void;
}

export function FeaturedGame({ game, isDisabled, onPlay }: FeaturedGameProps) {
  return (
    <View className="overflow-hidden rounded-feature border border-outline bg-surface">
      <View>
        <GameCover coverUrl={game.coverUrl} className="aspect-[16/9] w-full" />
        <View className="absolute inset-x-0 -bottom-px h-20">
          <GradientFill name="surfaceFade" direction="vertical" />
        </View>
        {game.bestScore > 0 && <BestScoreChip score={game.bestScore} />}
      </View>
      <RowLayout
        className="-mt-5 px-4 pb-4"
        trailing={
          <Button
            label="Play"
            accessibilityLabel={`Play ${game.title} now`}
            icon={Play}
            size="medium"
            isDisabled={isDisabled}
            onPress={() => onPlay(game.id)}
          />
        }
      >
        <Typography role="heading" variant="subtitle">
          {game.title}
        </Typography>
        <View className="flex-row flex-wrap items-center gap-x-2 gap-y-0.5">
          <Amount value={game.xpPerMinute} suffix=" / min" />
          <Typography variant="caption" color="contentMuted">
            {formatCapUsage(game)}
          </Typography>
        </View>
      </RowLayout>
    </View>
  );
}
