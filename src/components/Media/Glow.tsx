import { useId } from 'react';
import { View } from 'react-native';
import Svg, { Defs, RadialGradient, Rect, Stop } from 'react-native-svg';

import { palette, type PaletteColor } from '../../theme/tokens';

interface GlowProps {
  /** Position and size; the glow is absolutely positioned. */
  className: string;
  color?: PaletteColor;
  opacity?: number;
}

export function Glow({ className, color = 'brand', opacity = 0.5 }: GlowProps) {
  const gradientId = useId();
  return (
    <View aria-hidden className={`pointer-events-none absolute ${className}`}>
      <Svg width="100%" height="100%" viewBox="0 0 100 100" preserveAspectRatio="none">
        <Defs>
          <RadialGradient id={gradientId}>
            <Stop offset={0} stopColor={palette[color]} stopOpacity={opacity} />
            <Stop offset={0.55} stopColor={palette[color]} stopOpacity={opacity * 0.36} />
            <Stop offset={1} stopColor={palette[color]} stopOpacity={0} />
          </RadialGradient>
        </Defs>
        <Rect width={100} height={100} fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}
