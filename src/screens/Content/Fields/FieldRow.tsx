import type { PropsWithChildren } from 'react';
import { View } from 'react-native';

export function FieldRow({ children }: PropsWithChildren) {
  return <View className="flex-row flex-wrap gap-3">{children}</View>;
}
