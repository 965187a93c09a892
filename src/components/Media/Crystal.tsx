import { useEffect } from 'react';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { Artwork } from './Artwork';

interface CrystalProps {
  size: number;
  isPulsing: boolean;
}

export function Crystal({ size, isPulsing }: CrystalProps) {
  const scale = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));

  useEffect(() => {
    scale.set(
      isPulsing ? withRepeat(withTiming(1.05, { duration: 1_400 }), -1, true) : withTiming(1),
    );
  }, [isPulsing, scale]);

  return (
    <Animated.View style={pulseStyle}>
      <Artwork name="crystal" size={size} />
    </Animated.View>
  );
}
