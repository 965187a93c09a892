import Crown from 'lucide-react-native/icons/crown';
import { View } from 'react-native';

import { GradientFill } from '../../components/Media/GradientFill';
import { Amount } from '../../components/Text/Amount';
import { CompactText } from '../../components/Text/CompactText';
import { Typography } from '../../components/Text/Typography';
import { palette } from '../../theme/tokens';
import { CompetitorButton } from './CompetitorButton';
import { CompetitorImage } from './CompetitorImage';
import type { RankedCompetitor } from './competitors';

const APPEARANCES = {
  1: { color: 'xp', imageSize: 66, blockHeight: 104 },
  2: { color: 'silver', imageSize: 52, blockHeight: 84 },
  3: { color: 'bronze', imageSize: 52, blockHeight: 68 },
} as const;

const LONG_NAME_LENGTH = 11;

/** Inserts a zero-width space between the words of `Some_Name` or `SomeName`. */
function addBreakOpportunities(name: string): string {
  return name.replace(/_|[a-z](?=[A-Z])/g, '$&\u200B');
}

interface PodiumStepProps {
  rank: keyof typeof APPEARANCES;
  /** Undefined while no one holds the rank. */
  competitor: RankedCompetitor | undefined;
}

export function PodiumStep({ rank, competitor }: PodiumStepProps) {
  const { color, imageSize, blockHeight } = APPEARANCES[rank];
  const isLongName = competitor !== undefined && competitor.name.length > LONG_NAME_LENGTH;
  return (
    <CompactText>
      <View className="flex-1 gap-1.5">
        {competitor && (
          <CompetitorButton competitor={competitor} className="items-center gap-0.5">
            {rank === 1 && <Crown size={24} color={palette.xp} />}
            <View
              className="mb-0.5 rounded-full border-[3px]"
              style={{ borderColor: palette[color] }}
            >
              <CompetitorImage competitor={competitor} size={imageSize} />
            </View>
            <Typography
              variant={isLongName ? 'captionStrong' : 'smallStrong'}
              className="self-stretch text-center"
            >
              {isLongName ? addBreakOpportunities(competitor.name) : competitor.name}
            </Typography>
            <Amount value={competitor.score} />
          </CompetitorButton>
        )}
        <View
          className="items-center overflow-hidden rounded-t-2xl px-1 pt-2"
          style={{ minHeight: blockHeight }}
        >
          <GradientFill name="podium" direction="vertical" />
          <Typography variant="title" color={color}>
            {rank}
          </Typography>
          <Typography variant="caption" color="brandPale" className="text-center">
            {competitor?.caption}
          </Typography>
        </View>
      </View>
    </CompactText>
  );
}
