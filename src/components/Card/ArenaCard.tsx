import { useWindowDimensions, View } from 'react-native';

import type { ArenaRecord } from '../../store/api/generatedApi';
import { formatXp } from '../../utils/formatNumbers';
import { Badge } from '../Feedback/Badge';
import { Decoration } from '../Layout/Decoration';
import { Artwork } from '../Media/Artwork';
import { Typography } from '../Text/Typography';
import { WeekCountdown } from '../Text/WeekCountdown';
import { FeatureCard } from './FeatureCard';

const MAX_TROPHY_SIZE = 124;

interface ArenaCardProps {
  arena: Pick<ArenaRecord, 'name' | 'endsAt' | 'rewardXp'>;
}

export function ArenaCard({ arena }: ArenaCardProps) {
  const { width } = useWindowDimensions();
  return (
    <FeatureCard className="flex-row items-center gap-1 pl-[18px] pr-2.5">
      <View className="flex-1 gap-1.5 py-4">
        <Badge>
          <WeekCountdown endsAt={arena.endsAt} variant="captionStrong" />
        </Badge>
        <Typography role="heading" variant="title">
          {arena.name}
        </Typography>
        <Typography>Everyone on the top team wins {formatXp(arena.rewardXp)}</Typography>
      </View>
      <Decoration>
        <Artwork name="trophy" size={Math.min(MAX_TROPHY_SIZE, width * 0.3)} />
      </Decoration>
    </FeatureCard>
  );
}
