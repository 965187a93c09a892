import { type ReactNode, useEffect } from 'react';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { palette, radii } from '../../theme/tokens';

interface SkeletonProps {
  height: number;
  radius?: number;
  /** Width and position. */
  className?: string;
  children?: ReactNode;
}

export function Skeleton({ height, radius = radii.card, className, children }: SkeletonProps) {
  const opacity = useSharedValue(0.8);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.4, { duration: 800 }), -1, true));
  }, [opacity]);

  return (
    <View className={className}>
      <Animated.View
        style={[
          { height, borderRadius: radius, backgroundColor: palette.surfaceRaised },
          pulseStyle,
        ]}
      >
        {children}
      </Animated.View>
    </View>
  );
}
