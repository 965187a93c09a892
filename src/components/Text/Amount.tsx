import { View } from 'react-native';

import type { Currency } from '../../store/api/generatedApi';
import { formatAmount, formatInteger, formatSignedInteger } from '../../utils/formatNumbers';
import { Artwork } from '../Media/Artwork';
import { Typography } from './Typography';

const ICON_SIZES = { figure: 17, heading: 20, subtitle: 23 } as const;

interface AmountProps {
  value: number;
  /** Shown while a count to `value` is animated. Screen readers always read `value`. */
  displayedValue?: number;
  currency?: Currency;
  variant?: keyof typeof ICON_SIZES;
  isSigned?: boolean;
  /** Text after the number, such as ` / min`. */
  suffix?: string;
}

/** A number with its currency's icon and colour. */
export function Amount({
  value,
  displayedValue = value,
  currency = 'xp',
  variant = 'figure',
  isSigned = false,
  suffix = '',
}: AmountProps) {
  return (
    <View className="flex-row items-center gap-1.5">
      <Artwork name={currency} size={ICON_SIZES[variant]} />
      <Typography
        variant={variant}
        color={currency}
        isTabular
        aria-label={formatAmount(value, currency)}
      >
        {isSigned ? formatSignedInteger(displayedValue) : formatInteger(displayedValue)}
        {suffix}
      </Typography>
    </View>
  );
}
