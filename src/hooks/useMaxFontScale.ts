import { createContext, useContext } from 'react';

export const MaxFontScaleContext = createContext(2);

/** The `maxFontSizeMultiplier` of text in this subtree. CompactText lowers it. */
export function useMaxFontScale(): number {
  return useContext(MaxFontScaleContext);
}
