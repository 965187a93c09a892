import { skipToken } from '@reduxjs/toolkit/query';
import AtSign from 'lucide-react-native/icons/at-sign';
import { type Control, useController } from 'react-hook-form';
import { useDebounce } from 'use-debounce';
import { z } from 'zod';

import { getNameRefusal } from '../../store/api/failureMessages';
import { useCheckDisplayNameQuery } from '../../store/api/generatedApi';
import { nicknameSchema } from '../../utils/fieldSchemas';
import { Badge } from '../Feedback/Badge';
import { Spinner } from '../Feedback/Spinner';
import { CompactText } from '../Text/CompactText';
import { FormField } from './FormField';

const DEBOUNCE_DELAY_MS = 300;

export const displayNameFormSchema = z.object({ displayName: nicknameSchema });

interface DisplayNameFieldProps {
  control: Control<z.infer<typeof displayNameFormSchema>>;
  /** The user's present name, which the check would report as taken. */
  ownName?: string;
}

/** Asks the server whether the name is free while it is typed. */
export function DisplayNameField({ control, ownName }: DisplayNameFieldProps) {
  const { field, fieldState } = useController({ control, name: 'displayName' });
  const displayName = field.value.trim();
  const [debouncedName] = useDebounce(displayName, DEBOUNCE_DELAY_MS);
  const isCheckable =
    displayName === debouncedName &&
    displayName.toLowerCase() !== ownName?.toLowerCase() &&
    nicknameSchema.safeParse(displayName).success;
  const check = useCheckDisplayNameQuery(
    isCheckable ? { displayNameCheck: { displayName } } : skipToken,
  );
  const isAvailable = check.currentData?.isAvailable;
  const availableBadge = isAvailable && !fieldState.invalid && (
    <CompactText isFullWidth>
      <Badge tone="success">Available</Badge>
    </CompactText>
  );

  return (
    <FormField
      control={control}
      name="displayName"
      label="Display name"
      icon={AtSign}
      hint="Other players see this name."
      error={isAvailable === false ? 'That name is taken.' : getNameRefusal(check.error)}
      trailing={check.isFetching ? <Spinner /> : availableBadge}
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      enterKeyHint="done"
    />
  );
}
