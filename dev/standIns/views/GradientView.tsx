import { View, type ViewStyle } from 'react-native';

import type { GradientViewProps } from '../../../src/services/nativeViews';

export function GradientView({ colors, start, end, style }: GradientViewProps) {
  const angleRadians = Math.atan2(end.x - start.x, start.y - end.y);
  const backgroundImage = `linear-gradient(${angleRadians}rad, ${colors.join(', ')})`;
  return <View style={[style, { backgroundImage } as ViewStyle]} />;
}
