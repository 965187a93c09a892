import type { PropsWithChildren } from 'react';

import { HomeContext } from '../hooks/useHome';
import { HomeLoadingScreen } from '../screens/Home/HomeLoadingScreen';
import { useGetHomeQuery } from '../store/api/generatedApi';

/** Renders its children once Home is known, from the disk cache or from the server. */
export function HomeProvider({ children }: PropsWithChildren) {
  const homeQuery = useGetHomeQuery();
  if (homeQuery.currentData === undefined) {
    return <HomeLoadingScreen query={homeQuery} />;
  }
  return <HomeContext value={homeQuery.currentData}>{children}</HomeContext>;
}
