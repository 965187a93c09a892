import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useStoreSelector } from '../../hooks/useStore';
import { getFailureMessage } from '../../store/api/failureMessages';
import type { QueryState } from '../../store/api/queryState';
import { selectIsOnline } from '../../store/slices/connectivitySlice';
import { EmptyState } from './EmptyState';
import { RefreshFailure } from './RefreshFailure';

interface QueryContentProps<Data> {
  query: QueryState<Data>;
  skeleton: ReactNode;
  children(data: Data): ReactNode;
}

/** Chooses between a query's data, offline, error and loading states. */
export function QueryContent<Data>({ query, skeleton, children }: QueryContentProps<Data>) {
  const isOnline = useStoreSelector(selectIsOnline);

  if (query.currentData !== undefined) {
    return (
      <>
        <RefreshFailure query={query} />
        {children(query.currentData)}
      </>
    );
  }
  if (!isOnline) {
    return (
      <EmptyState
        artwork="offlineCloud"
        title="No connection"
        message="This will load as soon as you're back online."
      />
    );
  }
  if (query.error !== undefined && !query.isFetching) {
    return (
      <EmptyState
        artwork="crackedGem"
        title="That didn't load"
        message={getFailureMessage(query.error)}
        action={{ label: 'Try again', onPress: query.refetch }}
      />
    );
  }
  return (
    <View accessible aria-busy aria-label="Loading" className="gap-3">
      {skeleton}
    </View>
  );
}
