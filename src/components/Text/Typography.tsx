import { PixelRatio, Platform, Text, type TextProps } from 'react-native';

import { useMaxFontScale } from '../../hooks/useMaxFontScale';
import { palette, type PaletteColor } from '../../theme/tokens';

const VARIANT_CLASSES = {
  hero: 'font-display text-[52px] leading-[62px] tracking-[-1.5px]',
  display: 'font-display text-[36px] leading-[44px] tracking-[-1px]',
  title: 'font-display text-[26px] leading-[33px] tracking-[-0.5px]',
  subtitle: 'font-display text-[20px] leading-[26px] tracking-[-0.3px]',
  heading: 'font-display text-[17px] leading-[23px]',
  button: 'font-display text-[16px] leading-[21px]',
  figure: 'font-display text-[14px] leading-[19px]',
  body: 'font-body text-[16px] leading-[24px]',
  bodyStrong: 'font-bodyStrong text-[16px] leading-[22px]',
  small: 'font-body text-[14px] leading-[20px]',
  smallStrong: 'font-bodyStrong text-[14px] leading-[20px]',
  caption: 'font-body text-[12.5px] leading-[17px]',
  captionStrong: 'font-bodyStrong text-[12.5px] leading-[17px]',
  micro: 'font-bodyStrong text-[11px] leading-[15px]',
} as const;

export type TypographyVariant = keyof typeof VARIANT_CLASSES;

/** Large text, and labels inside fixed shapes, grow less so that they fit at 200% text size. */
const MAX_FONT_SCALES: Partial<Record<TypographyVariant, number>> = {
  hero: 1.1,
  display: 1.2,
  title: 1.4,
  subtitle: 1.6,
  heading: 1.7,
  button: 1.7,
  figure: 1.7,
  micro: 1.25,
};

export interface TypographyProps extends TextProps {
  variant?: TypographyVariant;
  color?: PaletteColor;
  /** Equal-width digits, for a number that changes in place. */
  isTabular?: boolean;
}

export function Typography({
  variant = 'small',
  color = 'content',
  isTabular = false,
  className = '',
  style,
  ...textProps
}: TypographyProps) {
  const maxFontScale = Math.min(useMaxFontScale(), MAX_FONT_SCALES[variant] ?? Infinity);
  // Android applies maxFontSizeMultiplier to the font size but not to an explicit line height.
  const usesFontLineHeight = Platform.OS === 'android' && PixelRatio.getFontScale() > maxFontScale;
  return (
    <Text
      className={`${VARIANT_CLASSES[variant]} ${className}`}
      maxFontSizeMultiplier={maxFontScale}
      style={[
        { color: palette[color] },
        isTabular && { fontVariant: ['tabular-nums'] },
        usesFontLineHeight && { lineHeight: undefined },
        style,
      ]}
      {...textProps}
    />
  );
}
