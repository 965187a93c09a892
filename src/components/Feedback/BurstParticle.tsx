import type { ReactNode } from 'react';
import Animated, { interpolate, type SharedValue, useAnimatedStyle } from 'react-native-reanimated';

const FALL_DISTANCE = 60;

interface BurstParticleProps {
  children: ReactNode;
  /** From 0, at the centre of the parent, to 1, faded out. */
  progress: SharedValue<number>;
  angleRadians: number;
  distance: number;
}

export function BurstParticle({ children, progress, angleRadians, distance }: BurstParticleProps) {
  const particleStyle = useAnimatedStyle(() => {
    const fraction = progress.get();
    return {
      opacity: interpolate(fraction, [0, 0.7, 1], [1, 1, 0]),
      transform: [
        { translateX: Math.cos(angleRadians) * distance * fraction },
        {
          translateY: Math.sin(angleRadians) * distance * fraction + FALL_DISTANCE * fraction ** 3,
        },
        { rotate: `${angleRadians * fraction}rad` },
      ],
    };
  });
  return (
    <Animated.View style={[{ position: 'absolute', pointerEvents: 'none' }, particleStyle]}>
      {children}
    </Animated.View>
  );
}
