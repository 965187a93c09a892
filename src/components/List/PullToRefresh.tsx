import { useState } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';

import { palette } from '../../theme/tokens';

interface PullToRefreshProps extends Omit<RefreshControlProps, 'refreshing' | 'onRefresh'> {
  refetch(): unknown;
}

/** Android's ScrollView passes itself to this element as `children`, so other props are forwarded. */
export function PullToRefresh({ refetch, ...controlProps }: PullToRefreshProps) {
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function refreshData(): Promise<void> {
    setIsRefreshing(true);
    await refetch();
    setIsRefreshing(false);
  }

  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={refreshData}
      tintColor={palette.brandBright}
      colors={[palette.xp]}
      progressBackgroundColor={palette.surfaceRaised}
      {...controlProps}
    />
  );
}
