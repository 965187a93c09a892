import { useWindowDimensions } from 'react-native';

import { useMaxFontScale } from './useMaxFontScale';

/** The least window width, divided by the font scale, at which text fits beside other content. */
const MIN_SCALED_WIDTH = 280;

/** Whether the system's text size is so large for this window that text needs its whole width. */
export function useIsLargeText(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / Math.min(fontScale, useMaxFontScale()) < MIN_SCALED_WIDTH;
}
