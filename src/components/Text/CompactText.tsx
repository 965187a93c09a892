import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';

import { MaxFontScaleContext } from '../../hooks/useMaxFontScale';

const COMPACT_FONT_SCALE = 1.3;
const MIN_WINDOW_WIDTH = 320;

interface CompactTextProps {
  children: ReactElement;
  /** For a bar that is already full in the narrowest window. */
  isFullWidth?: boolean;
}

/** Limits the growth of text in a narrow column, or in a fixed area that would hide the content. */
export function CompactText({ children, isFullWidth = false }: CompactTextProps) {
  const widthScale = Math.max(1, useWindowDimensions().width / MIN_WINDOW_WIDTH);
  const maxFontScale = isFullWidth ? Math.min(widthScale, COMPACT_FONT_SCALE) : COMPACT_FONT_SCALE;
  return <MaxFontScaleContext value={maxFontScale}>{children}</MaxFontScaleContext>;
}
