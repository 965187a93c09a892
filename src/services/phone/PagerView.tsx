import { useEffect, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import NativePagerView, {
  type PagerViewOnPageSelectedEvent,
  type PagerViewRef,
} from 'react-native-pager-view';

import type { PagerViewProps } from '../nativeViews';

export function PagerView({ pageIndex, onPageChange, children }: PagerViewProps) {
  const pagerRef = useRef<PagerViewRef>(null);
  const nativePageIndexRef = useRef(pageIndex);
  const [initialPageIndex] = useState(pageIndex);

  useEffect(() => {
    if (pageIndex !== nativePageIndexRef.current) {
      nativePageIndexRef.current = pageIndex;
      pagerRef.current?.setPage(pageIndex);
    }
  }, [pageIndex]);

  // The native pager also emits this event on mount and after setPage.
  function handlePageSelected({ nativeEvent }: PagerViewOnPageSelectedEvent): void {
    if (nativeEvent.position !== nativePageIndexRef.current) {
      nativePageIndexRef.current = nativeEvent.position;
      onPageChange(nativeEvent.position);
    }
  }

  return (
    <NativePagerView
      ref={pagerRef}
      initialPage={initialPageIndex}
      onPageSelected={handlePageSelected}
      style={styles.pager}
    >
      {children}
    </NativePagerView>
  );
}

const styles = StyleSheet.create({
  pager: { flex: 1 },
});
