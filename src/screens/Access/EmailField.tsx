import Mail from 'lucide-react-native/icons/mail';
import type { FieldValues } from 'react-hook-form';

import { FormField, type FormFieldProps } from '../../components/Input/FormField';

/** For an address that passes `emailSchema` and that the server answers with `validation_failed`. */
export const EMAIL_REFUSAL_MESSAGE = "That address can't receive e-mail. Check the spelling.";

export function EmailField<Values extends FieldValues, Output>(
  fieldProps: Omit<FormFieldProps<Values, Output>, 'label'>,
) {
  return (
    <FormField
      label="E-mail"
      icon={Mail}
      placeholder="name@example.com"
      autoCapitalize="none"
      autoComplete="email"
      autoCorrect={false}
      inputMode="email"
      submitBehavior="submit"
      // iOS offers and saves a password only for a field of this type.
      textContentType="username"
      {...fieldProps}
    />
  );
}
