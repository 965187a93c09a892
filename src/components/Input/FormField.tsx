import { type Control, type FieldPath, type FieldValues, useController } from 'react-hook-form';

import { TextField, type TextFieldProps } from './TextField';

export interface FormFieldProps<Values extends FieldValues, Output> extends TextFieldProps {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
}

/** A TextField bound to a react-hook-form field. */
export function FormField<Values extends FieldValues, Output>({
  control,
  name,
  error,
  ...textFieldProps
}: FormFieldProps<Values, Output>) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  return (
    <TextField
      ref={ref}
      value={value}
      error={fieldState.error?.message ?? error}
      onChangeText={onChange}
      onBlur={onBlur}
      {...textFieldProps}
    />
  );
}
