import { View } from 'react-native';

import type { PagerViewProps } from '../../../src/services/nativeViews';

/** Keeps every page mounted, as the native pager does, but has no swipe. */
export function PagerView({ pageIndex, children }: PagerViewProps) {
  return children.map((page, index) => (
    <View key={index} style={{ flex: 1, display: index === pageIndex ? 'flex' : 'none' }}>
      {page}
    </View>
  ));
}
