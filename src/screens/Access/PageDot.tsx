import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { palette } from '../../theme/tokens';

interface PageDotProps {
  isActive: boolean;
}

export function PageDot({ isActive }: PageDotProps) {
  const stretchStyle = useAnimatedStyle(() => ({ width: withTiming(isActive ? 24 : 6) }));
  const backgroundColor = isActive ? palette.xp : palette.contentFaint;
  return <Animated.View style={[{ height: 6, borderRadius: 3, backgroundColor }, stretchStyle]} />;
}
