import { View } from 'react-native';

/** The placeholders of a title and a subtitle, inside a Skeleton. */
export function SkeletonLines() {
  return (
    <View className="gap-2">
      <View className="h-3 w-3/5 rounded-full bg-brandBright/20" />
      <View className="h-2.5 w-2/5 rounded-full bg-brandBright/10" />
    </View>
  );
}
