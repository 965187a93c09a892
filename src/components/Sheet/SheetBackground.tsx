import { View } from 'react-native';

export function SheetBackground() {
  return (
    <View className="pointer-events-none absolute inset-0 rounded-sheet border border-outline bg-surface" />
  );
}
