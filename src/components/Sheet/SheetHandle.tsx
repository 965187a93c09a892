import { View } from 'react-native';

export function SheetHandle() {
  return (
    <View className="items-center py-2.5">
      <View className="h-1 w-10 rounded-full bg-outlineStrong" />
    </View>
  );
}
