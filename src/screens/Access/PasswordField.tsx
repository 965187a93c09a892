import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import KeyRound from 'lucide-react-native/icons/key-round';
import { useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import { z } from 'zod';

import { FormField, type FormFieldProps } from '../../components/Input/FormField';
import { FieldButton } from './FieldButton';

export const passwordSchema = z
  .string()
  .refine(password => [...password].length >= 8, 'Passwords have at least 8 characters.')
  .refine(password => [...password].length <= 128, 'Passwords have at most 128 characters.');

export const NEW_PASSWORD_HINT = 'At least 8 characters.';

export function PasswordField<Values extends FieldValues, Output>(
  fieldProps: FormFieldProps<Values, Output>,
) {
  const [isRevealed, setIsRevealed] = useState(false);
  const revealButton = (
    <FieldButton
      icon={isRevealed ? EyeOff : Eye}
      label={isRevealed ? 'Hide password' : 'Show password'}
      onPress={() => setIsRevealed(!isRevealed)}
    />
  );
  return (
    <FormField
      icon={KeyRound}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="done"
      secureTextEntry={!isRevealed}
      trailing={revealButton}
      {...fieldProps}
    />
  );
}
