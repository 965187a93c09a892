import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { PaletteColor } from '../../theme/tokens';
import { Typography } from '../Text/Typography';

const APPEARANCES = {
  neutral: { className: 'bg-content/15', textColor: 'content' },
  brand: { className: 'bg-brandBright/20', textColor: 'brandPale' },
  reward: { className: 'bg-xp/15', textColor: 'xp' },
  success: { className: 'bg-success/15', textColor: 'success' },
  danger: { className: 'bg-danger/15', textColor: 'danger' },
  /** For a FeatureCard. */
  live: { className: 'bg-canvasDeep/40', textColor: 'success' },
} satisfies Record<string, { className: string; textColor: PaletteColor }>;

export type BadgeTone = keyof typeof APPEARANCES;

interface BadgeProps {
  /** Text, or an inline element such as a Countdown. */
  children: ReactNode;
  tone?: BadgeTone;
}

export function Badge({ children, tone = 'neutral' }: BadgeProps) {
  const { className, textColor } = APPEARANCES[tone];
  return (
    <View className="max-w-full flex-row">
      <View className={`shrink rounded-card px-2.5 py-1 ${className}`}>
        <Typography variant="captionStrong" color={textColor}>
          {children}
        </Typography>
      </View>
    </View>
  );
}
