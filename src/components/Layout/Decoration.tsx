import type { PropsWithChildren } from 'react';

import { useIsLargeText } from '../../hooks/useIsLargeText';

/** An image beside text, which is omitted when large text needs its space. */
export function Decoration({ children }: PropsWithChildren) {
  return useIsLargeText() ? null : children;
}
