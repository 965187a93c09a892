import {
  type Control,
  type FieldPath,
  type FieldPathValue,
  type FieldValues,
  useController,
} from 'react-hook-form';

import { ChipGroup } from './ChipGroup';
import { FieldFrame } from './FieldFrame';

interface ChoiceFieldProps<Values extends FieldValues, Name extends FieldPath<Values>, Output> {
  control: Control<Values, unknown, Output>;
  name: Name;
  label: string;
  options: readonly { value: FieldPathValue<Values, Name>; label: string }[];
}

export function ChoiceField<Values extends FieldValues, Name extends FieldPath<Values>, Output>({
  control,
  name,
  options,
  label,
}: ChoiceFieldProps<Values, Name, Output>) {
  const {
    field: { value, onChange },
    fieldState,
  } = useController({ control, name });
  return (
    <FieldFrame error={fieldState.error?.message} label={label}>
      <ChipGroup options={options} value={value} onChange={onChange} />
    </FieldFrame>
  );
}
