import { View } from 'react-native';

import type { GameListing } from '../../store/api/generatedApi';
import { formatCapUsage, getRemainingXp } from '../../utils/dailyCap';
import { ProgressBar } from '../Feedback/ProgressBar';
import { GameCover } from '../Media/GameCover';
import { Amount } from '../Text/Amount';
import { Typography } from '../Text/Typography';
import { Card } from './Card';

interface GameCardProps {
  game: Pick<GameListing, 'title' | 'coverUrl' | 'xpPerMinute' | 'dailyXpCap' | 'xpEarnedToday'>;
}

/** A game as players see it in the list, at half the screen's width. */
export function GameCard({ game }: GameCardProps) {
  return (
    <Card className="grow overflow-hidden">
      <GameCover coverUrl={game.coverUrl} className="aspect-[3/2] w-full" />
      <View className="grow gap-1.5 px-3 pb-3 pt-2.5">
        <Typography variant="figure" className="grow">
          {game.title}
        </Typography>
        <Amount value={game.xpPerMinute} suffix=" / min" />
        <ProgressBar
          label={`${game.title} daily cap`}
          fraction={game.xpEarnedToday / game.dailyXpCap}
          color={getRemainingXp(game) === 0 ? 'success' : 'brandBright'}
        />
        <Typography variant="caption" color="contentMuted">
          {formatCapUsage(game)}
        </Typography>
      </View>
    </Card>
  );
}
