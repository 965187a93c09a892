import { useEffect } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { palette, type PaletteColor } from '../../theme/tokens';

interface ProgressBarProps {
  /** From 0 to 1; a larger value shows as full. */
  fraction: number;
  label: string;
  color?: PaletteColor;
}

export function ProgressBar({ fraction, label, color = 'xp' }: ProgressBarProps) {
  const percent = Math.min(fraction, 1) * 100;
  const animatedPercent = useSharedValue(0);
  const fillStyle = useAnimatedStyle(() => ({ width: `${animatedPercent.get()}%` }));

  useEffect(() => {
    animatedPercent.set(withTiming(percent, { duration: 600 }));
  }, [animatedPercent, percent]);

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.floor(percent)}
      className="h-[7px] overflow-hidden rounded-full bg-content/10"
    >
      <Animated.View
        style={[{ height: '100%', borderRadius: 4, backgroundColor: palette[color] }, fillStyle]}
      />
    </View>
  );
}
