import LinearGradient from 'react-native-linear-gradient';

import type { GradientViewProps } from '../nativeViews';

export function GradientView({ colors, start, end, style }: GradientViewProps) {
  return (
    <LinearGradient
      colors={[...colors]}
      start={start}
      end={end}
      style={style}
      pointerEvents="none"
    />
  );
}
