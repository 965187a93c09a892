import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import KeyRound from 'lucide-react-native/icons/key-round';
import { useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import { Pressable } from 'react-native';

import { FormField, type FormFieldProps } from '../../components/Input/FormField';
import { palette } from '../../theme/tokens';

export function PasswordField<Values extends FieldValues, Output>(
  fieldProps: FormFieldProps<Values, Output>,
) {
  const [isRevealed, setIsRevealed] = useState(false);
  const RevealIcon = isRevealed ? EyeOff : Eye;
  const revealButton = (
    <Pressable
      role="button"
      aria-label={isRevealed ? 'Hide password' : 'Show password'}
      onPress={() => setIsRevealed(!isRevealed)}
      className="-mr-3 h-11 w-11 items-center justify-center active:opacity-60"
    >
      <RevealIcon size={20} color={palette.contentMuted} />
    </Pressable>
  );
  return (
    <FormField
      icon={KeyRound}
      autoCapitalize="none"
      autoCorrect={false}
      secureTextEntry={!isRevealed}
      trailing={revealButton}
      {...fieldProps}
    />
  );
}
