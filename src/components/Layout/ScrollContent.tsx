import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';

import { useRefetchOnReturn } from '../../hooks/useRefetchOnReturn';
import type { QueryState } from '../../store/api/queryState';
import { PullToRefresh } from '../List/PullToRefresh';

interface ScrollContentProps {
  children: ReactNode;
  /** Refetched on a pull, and on return to the screen. */
  query?: QueryState<unknown>;
}

export function ScrollContent({ children, query }: ScrollContentProps) {
  useRefetchOnReturn(query);
  return (
    <ScrollView
      contentContainerClassName="grow gap-3.5 px-gutter pb-5"
      keyboardShouldPersistTaps="handled"
      showsVerticalScrollIndicator={false}
      refreshControl={query && <PullToRefresh refetch={query.refetch} />}
    >
      {children}
    </ScrollView>
  );
}
