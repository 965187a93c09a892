import { type Control, type FieldValues, useWatch } from 'react-hook-form';

/** Returns the form's current input. Without `compute`, `useWatch` types every field as optional. */
export function useDraft<Values extends FieldValues, Output>(
  control: Control<Values, unknown, Output>,
): Values {
  return useWatch({ control, compute: (values: Values) => ({ ...values }) });
}
