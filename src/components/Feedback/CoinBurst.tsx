import { useEffect } from 'react';
import { View } from 'react-native';
import { Easing, useSharedValue, withTiming } from 'react-native-reanimated';

import { Artwork } from '../Media/Artwork';
import { BurstParticle } from './BurstParticle';

const COIN_COUNT = 12;

interface CoinBurstProps {
  size: number;
}

/** An XP coin that throws off smaller coins when it appears. */
export function CoinBurst({ size }: CoinBurstProps) {
  const progress = useSharedValue(0);

  useEffect(() => {
    progress.set(withTiming(1, { duration: 1_100, easing: Easing.out(Easing.quad) }));
  }, [progress]);

  return (
    <View className="items-center justify-center">
      {Array.from({ length: COIN_COUNT }, (_, index) => (
        <BurstParticle
          key={index}
          progress={progress}
          angleRadians={(2 * Math.PI * index) / COIN_COUNT}
          distance={size + 30 + 22 * (index % 3)}
        >
          <Artwork name="xp" size={14 + 4 * (index % 3)} />
        </BurstParticle>
      ))}
      <Artwork name="xp" size={size} />
    </View>
  );
}
