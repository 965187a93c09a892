import { useState } from 'react';

import { useServerTimeGetter } from '../../../hooks/useServerClock';
import { createWindow, getDurationMs, type TimeWindow } from '../schedule';

/** Returns the `closesAt` of a preview, which shows upcoming content as if it had just opened. */
export function usePreviewDeadline(timeWindow: TimeWindow): string {
  const [formOpenedAtMs] = useState(useServerTimeGetter());
  const opensAtMs = Math.min(Date.parse(timeWindow.opensAt), formOpenedAtMs);
  return createWindow(opensAtMs, getDurationMs(timeWindow)).closesAt;
}
