import type { PropsWithChildren } from 'react';
import { View } from 'react-native';

import { Glow } from '../../../components/Media/Glow';
import { useIsLargeText } from '../../../hooks/useIsLargeText';

/** Centres a card that players see in a grid of two columns. */
export function HalfWidthPreview({ children }: PropsWithChildren) {
  const widthClass = useIsLargeText() ? 'w-full' : 'w-1/2';
  return (
    <View className="items-center">
      <Glow className="inset-0" opacity={0.6} />
      <View className={`min-w-40 ${widthClass}`}>{children}</View>
    </View>
  );
}
