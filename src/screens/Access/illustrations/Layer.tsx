import { type ReactNode, useEffect } from 'react';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

interface LayerProps {
  children: ReactNode;
  left: number;
  top: number;
  rotationDegrees?: number;
  /** How far the layer floats down and back, in points; negative floats up. */
  floatDistance?: number;
}

/** One positioned part of an illustration. */
export function Layer({ children, left, top, rotationDegrees = 0, floatDistance = 0 }: LayerProps) {
  const offsetY = useSharedValue(0);
  const floatStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: offsetY.get() }, { rotate: `${rotationDegrees}deg` }],
  }));

  useEffect(() => {
    if (floatDistance !== 0) {
      offsetY.set(withRepeat(withTiming(floatDistance, { duration: 2_200 }), -1, true));
    }
  }, [floatDistance, offsetY]);

  return (
    <Animated.View style={[{ position: 'absolute', left, top }, floatStyle]}>
      {children}
    </Animated.View>
  );
}
