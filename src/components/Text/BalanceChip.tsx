import { View } from 'react-native';

import { useAnimatedInteger } from '../../hooks/useAnimatedInteger';
import type { Currency } from '../../store/api/generatedApi';
import { Amount } from './Amount';

interface BalanceChipProps {
  currency: Currency;
  value: number;
  suffix?: string;
}

export function BalanceChip(amountProps: BalanceChipProps) {
  const displayedValue = useAnimatedInteger(amountProps.value);
  return (
    <View className="min-h-9 justify-center rounded-full border border-outline bg-surface px-2.5">
      <Amount {...amountProps} displayedValue={displayedValue} />
    </View>
  );
}
