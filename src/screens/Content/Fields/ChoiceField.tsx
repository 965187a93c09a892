import {
  type Control,
  type FieldPath,
  type FieldPathValue,
  type FieldValues,
  useController,
} from 'react-hook-form';

import { ChipGroup } from '../../../components/Input/ChipGroup';
import { FieldFrame } from '../../../components/Input/FieldFrame';

interface ChoiceFieldProps<Values extends FieldValues, Name extends FieldPath<Values>, Output> {
  control: Control<Values, unknown, Output>;
  name: Name;
  label: string;
  options: readonly { value: FieldPathValue<Values, Name>; label: string }[];
  hint?: string;
}

export function ChoiceField<Values extends FieldValues, Name extends FieldPath<Values>, Output>({
  control,
  name,
  options,
  ...frameProps
}: ChoiceFieldProps<Values, Name, Output>) {
  const {
    field: { value, onChange },
    fieldState,
  } = useController({ control, name });
  return (
    <FieldFrame error={fieldState.error?.message} {...frameProps}>
      <ChipGroup options={options} value={value} onChange={onChange} />
    </FieldFrame>
  );
}
