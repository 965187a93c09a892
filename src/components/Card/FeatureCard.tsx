import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { GradientName } from '../../theme/tokens';
import { GradientFill } from '../Media/GradientFill';

interface FeatureCardProps {
  children: ReactNode;
  gradient?: GradientName;
  /** Replaces the default padding. */
  className?: string;
}

export function FeatureCard({
  children,
  gradient = 'violet',
  className = 'p-[18px]',
}: FeatureCardProps) {
  return (
    <View className={`overflow-hidden rounded-feature ${className}`}>
      <GradientFill name={gradient} />
      <View className="pointer-events-none absolute inset-0 rounded-feature border border-content/20" />
      {children}
    </View>
  );
}
