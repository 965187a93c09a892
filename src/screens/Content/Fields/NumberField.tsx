import type { FieldValues } from 'react-hook-form';
import { View } from 'react-native';

import { FormField, type FormFieldProps } from '../../../components/Input/FormField';
import { Artwork } from '../../../components/Media/Artwork';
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
  return (
    <View className="flex-1">
      <FormField
        inputMode="numeric"
        selectTextOnFocus
        trailing={currency && <Artwork name={currency} size={20} />}
        {...fieldProps}
      />
    </View>
  );
}
