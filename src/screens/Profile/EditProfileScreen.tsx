import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';

import { SubmitButton } from '../../components/Button/SubmitButton';
import { AvatarPicker } from '../../components/Input/AvatarPicker';
import { DisplayNameField, displayNameFormSchema } from '../../components/Input/DisplayNameField';
import { ScreenHeader } from '../../components/Layout/ScreenHeader';
import { ScrollScreen } from '../../components/Layout/ScrollScreen';
import { AvatarPortrait } from '../../components/Media/AvatarPortrait';
import { DiscardGuard } from '../../components/Sheet/DiscardGuard';
import { useAccount } from '../../hooks/useHome';
import { useToasts } from '../../hooks/useToasts';
import { getNameRefusal } from '../../store/api/failureMessages';
import { useUpdateAccountMutation } from '../../store/api/generatedApi';
import type { PlayerScreenProps } from '../../types/playerStack';

export function EditProfileScreen({ navigation }: PlayerScreenProps<'EditProfile'>) {
  const account = useAccount();
  const { announceSuccess } = useToasts();
  const [avatarKey, setAvatarKey] = useState(account.avatarKey);
  const [updateAccount, { isLoading, error }] = useUpdateAccountMutation();
  const { control, formState, handleSubmit, setError } = useForm({
    resolver: zodResolver(displayNameFormSchema),
    defaultValues: { displayName: account.displayName },
  });

  const submitForm = handleSubmit(async ({ displayName }) => {
    const result = await updateAccount({ accountUpdate: { displayName, avatarKey } });
    const nameRefusal = getNameRefusal(result.error);
    if (nameRefusal !== undefined) {
      setError('displayName', { message: nameRefusal }, { shouldFocus: true });
    } else if (!result.error) {
      announceSuccess('Profile saved');
      navigation.popTo('Profile');
    }
  });

  const footer = (
    <SubmitButton
      label="Save"
      isBusy={isLoading}
      error={getNameRefusal(error) ? undefined : error}
      onPress={submitForm}
    />
  );

  return (
    <ScrollScreen header={<ScreenHeader title="Name and avatar" />} footer={footer}>
      <AvatarPortrait avatarKey={avatarKey} />
      <DisplayNameField control={control} ownName={account.displayName} />
      <AvatarPicker value={avatarKey} onChange={setAvatarKey} />
      <DiscardGuard hasUnsavedInput={formState.isDirty || avatarKey !== account.avatarKey} />
    </ScrollScreen>
  );
}
