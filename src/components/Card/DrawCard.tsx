import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import type { PlayerDraw } from '../../store/api/generatedApi';
import { formatPrizeParts } from '../../utils/formatDraws';
import { Badge } from '../Feedback/Badge';
import { Countdown } from '../Text/Countdown';
import { DrawFigures, type DrawFiguresProps } from './DrawFigures';
import { FeatureCard } from './FeatureCard';
import { PrizeHeading } from './PrizeHeading';

export interface DrawCardProps {
  draw: DrawFiguresProps['draw'] &
    Pick<PlayerDraw, 'prizeTitle' | 'prizeXp' | 'prizeTickets' | 'closesAt'>;
  /** Whether entries have closed and the result is awaited. */
  isDrawing?: boolean;
  action?: ReactNode;
  onPress?: () => void;
}

export function DrawCard({ draw, isDrawing = false, action, onPress }: DrawCardProps) {
  const badge = isDrawing ? (
    <Badge>Entries closed</Badge>
  ) : (
    <Badge>
      Closes in <Countdown deadline={draw.closesAt} variant="captionStrong" />
    </Badge>
  );
  return (
    <FeatureCard gradient="prize" className="gap-3 p-[18px] pt-3.5">
      {onPress && (
        <Pressable
          role="button"
          aria-label={`Open ${draw.prizeTitle}`}
          onPress={() => onPress()}
          className="absolute inset-0 active:bg-content/5"
        />
      )}
      <View className="pointer-events-none gap-3">
        <PrizeHeading
          badge={badge}
          title={draw.prizeTitle}
          prizeParts={formatPrizeParts(draw)}
          artwork="gift"
        />
        <DrawFigures draw={draw} />
      </View>
      {action}
    </FeatureCard>
  );
}
