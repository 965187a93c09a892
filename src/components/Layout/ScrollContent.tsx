import { type ReactNode, useContext } from 'react';
import { ScrollView, View } from 'react-native';

import { useFocusedFieldScroll } from '../../hooks/useFocusedFieldScroll';
import { useRefetchOnReturn } from '../../hooks/useRefetchOnReturn';
import type { QueryState } from '../../store/api/queryState';
import { SCREEN_GUTTER } from '../../theme/tokens';
import { PullToRefresh } from '../List/PullToRefresh';
import { ScrollInsetContext } from './ScrollInsetContext';

interface ScrollContentProps {
  children: ReactNode;
  /** Refetched on a pull, and on return to the screen. */
  query?: QueryState<unknown>;
}

export function ScrollContent({ children, query }: ScrollContentProps) {
  useRefetchOnReturn(query);
  const scrollInset = useContext(ScrollInsetContext);
  const fieldScrollProps = useFocusedFieldScroll();
  return (
    <View className="flex-1" style={{ marginBottom: -scrollInset }}>
      <ScrollView
        {...fieldScrollProps}
        contentContainerClassName="grow gap-3.5 px-gutter"
        contentContainerStyle={{ paddingBottom: SCREEN_GUTTER + scrollInset }}
        keyboardShouldPersistTaps="handled"
        showsVerticalScrollIndicator={false}
        refreshControl={query && <PullToRefresh refetch={query.refetch} />}
      >
        {children}
      </ScrollView>
    </View>
  );
}
