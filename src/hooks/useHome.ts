import { createContext, useContext } from 'react';

import type { Account, Home } from '../store/api/generatedApi';

/** HomeProvider provides the cached `getHome` response once it has one. */
export const HomeContext = createContext<Home | null>(null);

export function useHome(): Home {
  const home = useContext(HomeContext);
  if (home === null) {
    throw new Error('useHome was called outside HomeContext');
  }
  return home;
}

export function useAccount(): Account {
  return useHome().user;
}
