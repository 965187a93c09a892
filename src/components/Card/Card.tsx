import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

const TONE_CLASSES = {
  plain: 'border-outline bg-surface',
  /** For a card on a sheet or on another card. */
  inset: 'border-outline bg-canvas',
  success: 'border-success/40 bg-surface',
  reward: 'border-xp/50 bg-surface',
  danger: 'border-danger/50 bg-surface',
};

interface CardProps {
  children: ReactNode;
  tone?: keyof typeof TONE_CLASSES;
  /** Replaces the default padding. */
  className?: string;
  /** Makes the card a button, which must not contain another. */
  onPress?: () => void;
}

export function Card({ children, tone = 'plain', className = 'p-4', onPress }: CardProps) {
  const classes = `rounded-card border ${TONE_CLASSES[tone]} ${className}`;
  return onPress ? (
    <Pressable role="button" onPress={() => onPress()} className={`active:opacity-70 ${classes}`}>
      {children}
    </Pressable>
  ) : (
    <View className={classes}>{children}</View>
  );
}
