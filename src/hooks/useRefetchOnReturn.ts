import { NavigationContext } from '@react-navigation/native';
import { useContext, useEffect, useEffectEvent } from 'react';

import type { QueryState } from '../store/api/queryState';

/** Refetches when the user returns to a screen that stayed mounted, such as a tab. */
export function useRefetchOnReturn(query: QueryState<unknown> | undefined): void {
  const navigation = useContext(NavigationContext);
  const refetchQuery = useEffectEvent(() => {
    if (query !== undefined && !query.isUninitialized && !query.isFetching) {
      query.refetch();
    }
  });

  useEffect(() => {
    let wasBlurred = false;
    const removeBlurListener = navigation?.addListener('blur', () => {
      wasBlurred = true;
    });
    const removeFocusListener = navigation?.addListener('focus', () => {
      if (wasBlurred) {
        refetchQuery();
      }
    });
    return () => {
      removeBlurListener?.();
      removeFocusListener?.();
    };
  }, [navigation]);
}
