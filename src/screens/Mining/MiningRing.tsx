import { useEffect } from 'react';
import { useWindowDimensions, View } from 'react-native';
import Animated, { useAnimatedProps, useSharedValue, withTiming } from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';

import { Crystal } from '../../components/Media/Crystal';
import { Glow } from '../../components/Media/Glow';
import { palette } from '../../theme/tokens';

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

const MAX_SIZE = 300;
const RING = { cx: 50, cy: 50, r: 48, strokeWidth: 3.4, fill: 'none' };
const CIRCUMFERENCE = 2 * Math.PI * RING.r;

interface MiningRingProps {
  fraction: number;
  isRunning: boolean;
}

export function MiningRing({ fraction, isRunning }: MiningRingProps) {
  const size = Math.min(MAX_SIZE, useWindowDimensions().height * 0.34);
  const animatedFraction = useSharedValue(0);
  const arcProps = useAnimatedProps(() => ({
    strokeDashoffset: CIRCUMFERENCE * (1 - animatedFraction.get()),
  }));

  useEffect(() => {
    // A run that has gathered nothing yet still shows the start of its arc.
    animatedFraction.set(withTiming(Math.max(fraction, isRunning ? 0.004 : 0), { duration: 900 }));
  }, [animatedFraction, fraction, isRunning]);

  return (
    <View aria-hidden className="items-center justify-center" style={{ width: size, height: size }}>
      <Glow className="-inset-3" opacity={0.75} />
      <View className="absolute inset-0 -rotate-90">
        <Svg width={size} height={size} viewBox="0 0 100 100">
          <Circle {...RING} stroke={palette.surfaceRaised} />
          <AnimatedCircle
            {...RING}
            stroke={palette.xp}
            strokeLinecap="round"
            strokeDasharray={CIRCUMFERENCE}
            animatedProps={arcProps}
          />
        </Svg>
      </View>
      <Crystal size={size * 0.74} isPulsing={isRunning} />
    </View>
  );
}
