import type { PropsWithChildren } from 'react';
import { View } from 'react-native';

import { Glow } from '../../../components/Media/Glow';

/** Centres a card that players see in a grid of two columns. */
export function HalfWidthPreview({ children }: PropsWithChildren) {
  return (
    <View className="items-center">
      <Glow className="inset-0" opacity={0.6} />
      <View className="w-1/2 min-w-40">{children}</View>
    </View>
  );
}
