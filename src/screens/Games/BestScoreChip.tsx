import { View } from 'react-native';

import { Artwork } from '../../components/Media/Artwork';
import { CompactText } from '../../components/Text/CompactText';
import { Typography } from '../../components/Text/Typography';
import { formatInteger } from '../../utils/formatNumbers';

interface BestScoreChipProps {
  score: number;
}

/** Positioned in the top left corner of a cover. */
export function BestScoreChip({ score }: BestScoreChipProps) {
  return (
    <CompactText>
      <View className="absolute left-3 top-3 flex-row items-center gap-1.5 rounded-full bg-canvasDeep/75 py-1.5 pl-2 pr-3">
        <Artwork name="trophy" size={18} />
        <Typography variant="captionStrong">Your best {formatInteger(score)}</Typography>
      </View>
    </CompactText>
  );
}
