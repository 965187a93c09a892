import type { FieldValues } from 'react-hook-form';
import { View } from 'react-native';

import { FormField, type FormFieldProps } from '../../../components/Input/FormField';
import { Artwork } from '../../../components/Media/Artwork';
import { useIsLargeText } from '../../../hooks/useIsLargeText';
import type { Currency } from '../../../store/api/generatedApi';

interface NumberFieldProps<Values extends FieldValues, Output> extends FormFieldProps<
  Values,
  Output
> {
  currency?: Currency;
}

/** A number that takes its share of a FieldRow. */
export function NumberField<Values extends FieldValues, Output>({
  currency,
  ...fieldProps
}: NumberFieldProps<Values, Output>) {
  const widthClass = useIsLargeText() ? 'w-full' : 'flex-1';
  return (
    <View className={widthClass}>
      <FormField
        inputMode="numeric"
        selectTextOnFocus
        trailing={currency && <Artwork name={currency} size={20} />}
        {...fieldProps}
      />
    </View>
  );
}
