import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { ArtworkName } from '../../assets/images';
import { CoinBurst } from '../../components/Feedback/CoinBurst';
import { Artwork } from '../../components/Media/Artwork';
import { Glow } from '../../components/Media/Glow';
import { Typography } from '../../components/Text/Typography';

const ARTWORK_SIZE = 80;

interface ResultHeadlineProps {
  /** `xp` marks a result that paid: it bursts into coins and has an amber title. */
  artwork: ArtworkName;
  title: string;
  subtitle: string;
  children?: ReactNode;
}

export function ResultHeadline({ artwork, title, subtitle, children }: ResultHeadlineProps) {
  const isPaid = artwork === 'xp';
  return (
    <View className="items-center gap-1.5 pt-2">
      <View>
        <Glow className="-inset-x-8 -inset-y-5" color={isPaid ? 'xp' : 'brand'} opacity={0.7} />
        {isPaid ? (
          <CoinBurst size={ARTWORK_SIZE} />
        ) : (
          <Artwork name={artwork} size={ARTWORK_SIZE} />
        )}
      </View>
      <Typography
        role="heading"
        aria-live="polite"
        variant={isPaid ? 'display' : 'title'}
        color={isPaid ? 'xp' : 'content'}
        className="text-center"
      >
        {title}
      </Typography>
      <Typography color="contentMuted" className="text-center">
        {subtitle}
      </Typography>
      {children}
    </View>
  );
}
