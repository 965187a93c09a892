import { useEffect } from 'react';
import { View } from 'react-native';
import { Easing, useSharedValue, withTiming } from 'react-native-reanimated';

import { BurstParticle } from './BurstParticle';

const PIECE_COUNT = 54;

/** Multiples of this angle spread any number of pieces evenly, without visible spokes. */
const GOLDEN_ANGLE_RADIANS = Math.PI * (3 - Math.sqrt(5));

const PIECE_CLASSES = [
  'h-3.5 w-1.5 bg-xp',
  'h-2 w-2 rounded-full bg-ticket',
  'h-3 w-2 bg-success',
  'h-2.5 w-2.5 bg-brandPale',
  'h-3 w-1.5 bg-content',
  'h-3.5 w-2 bg-ticket',
];

/** Bursts once from the centre of its parent when it appears. Render it as the last child. */
export function Confetti() {
  const progress = useSharedValue(0);

  useEffect(() => {
    progress.set(withTiming(1, { duration: 3_000, easing: Easing.out(Easing.quad) }));
  }, [progress]);

  return (
    <View aria-hidden className="pointer-events-none absolute inset-0 items-center justify-center">
      {Array.from({ length: PIECE_COUNT }, (_, index) => (
        <BurstParticle
          key={index}
          progress={progress}
          angleRadians={(index * GOLDEN_ANGLE_RADIANS) % (4 * Math.PI)}
          distance={90 + 4 * index}
        >
          <View className={PIECE_CLASSES[index % PIECE_CLASSES.length]} />
        </BurstParticle>
      ))}
    </View>
  );
}
