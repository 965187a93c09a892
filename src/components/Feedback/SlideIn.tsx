import { type PropsWithChildren, useEffect } from 'react';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';

/** Slides its children in from above when it mounts. */
export function SlideIn({ children }: PropsWithChildren) {
  const entryProgress = useSharedValue(0);
  const entryStyle = useAnimatedStyle(() => ({
    opacity: entryProgress.get(),
    transform: [{ translateY: (entryProgress.get() - 1) * 28 }],
  }));

  useEffect(() => {
    entryProgress.set(withSpring(1));
  }, [entryProgress]);

  return <Animated.View style={entryStyle}>{children}</Animated.View>;
}
