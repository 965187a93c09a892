import { View } from 'react-native';

import { Avatar } from '../../components/Media/Avatar';
import { GradientFill } from '../../components/Media/GradientFill';
import { Typography } from '../../components/Text/Typography';
import type { GradientName } from '../../theme/tokens';
import type { Competitor } from './competitors';

const EMBLEM_GRADIENTS: GradientName[] = ['blue', 'orange', 'teal', 'pink', 'brandButton'];

function selectGradient(teamName: string): GradientName {
  const checksum = [...teamName].reduce((sum, character) => sum + character.charCodeAt(0), 0);
  return EMBLEM_GRADIENTS[checksum % EMBLEM_GRADIENTS.length] ?? 'violet';
}

interface CompetitorImageProps {
  competitor: Competitor;
  size?: number;
}

/** A player's avatar, or an emblem derived from a team's name. */
export function CompetitorImage({
  competitor: { avatarKey, name },
  size = 40,
}: CompetitorImageProps) {
  if (avatarKey !== null) {
    return <Avatar avatarKey={avatarKey} size={size} />;
  }
  return (
    <View
      aria-hidden
      className="items-center justify-center overflow-hidden rounded-full"
      style={{ width: size, height: size }}
    >
      <GradientFill name={selectGradient(name)} />
      <View className="absolute h-2/3 w-2/3 rotate-45 rounded-md border border-content/30 bg-canvasDeep/30" />
      <Typography
        variant="figure"
        allowFontScaling={false}
        style={{ fontSize: size * 0.38, lineHeight: size * 0.5 }}
      >
        {[...name][0]?.toUpperCase()}
      </Typography>
    </View>
  );
}
