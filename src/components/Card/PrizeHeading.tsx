import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { ArtworkName } from '../../assets/images';
import { useIsNarrowWindow } from '../../hooks/useIsNarrowWindow';
import { Decoration } from '../Layout/Decoration';
import { Artwork } from '../Media/Artwork';
import { Typography } from '../Text/Typography';

interface PrizeHeadingProps {
  badge: ReactNode;
  title: string;
  /** The main amount, and optionally a second one. */
  prizeParts: string[];
  artwork: ArtworkName;
}

/** The top of a drop's or a draw's FeatureCard. */
export function PrizeHeading({ badge, title, prizeParts, artwork }: PrizeHeadingProps) {
  const isNarrow = useIsNarrowWindow();
  const [mainPrize, extraPrize] = prizeParts;
  return (
    <View className="flex-row items-center gap-1">
      <View className="flex-1">
        {badge}
        <Typography className="mt-2">{title}</Typography>
        <Typography variant={isNarrow ? 'title' : 'display'}>{mainPrize}</Typography>
        {extraPrize !== undefined && <Typography variant="figure">+ {extraPrize}</Typography>}
      </View>
      <Decoration>
        <View className="-mr-2">
          <Artwork name={artwork} size={isNarrow ? 92 : 112} />
        </View>
      </Decoration>
    </View>
  );
}
