import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';

import { SubmitButton } from '../../components/Button/SubmitButton';
import { AvatarPicker } from '../../components/Input/AvatarPicker';
import { DisplayNameField, displayNameFormSchema } from '../../components/Input/DisplayNameField';
import { FormLayout } from '../../components/Layout/FormLayout';
import { AvatarPortrait } from '../../components/Media/AvatarPortrait';
import { DiscardGuard } from '../../components/Sheet/DiscardGuard';
import { useServices } from '../../services/ServicesContext';
import { getNameRefusal } from '../../store/api/failureMessages';
import { hasFailureCode } from '../../store/api/failures';
import { type AvatarKey, useCreateSessionMutation } from '../../store/api/generatedApi';
import type { GuestScreenProps } from '../../types/guestStack';
import { ReferralCodeField } from './ReferralCodeField';
import { useRegistrationDraft } from './RegistrationDraftProvider';
import {
  isReferralInvalid,
  isReferralRefusal,
  normalizeReferralCode,
  useReferralCheck,
} from './useReferralCheck';
import { useSessionResultHandler } from './useSessionResultHandler';
import { VerificationRenewal } from './VerificationRenewal';

export function NameAndAvatarScreen({ route }: GuestScreenProps<'NameAndAvatar'>) {
  const { email, verificationToken } = route.params;
  const { device } = useServices();
  const { password, referralText } = useRegistrationDraft();
  const referralCheck = useReferralCheck();
  const handleSessionResult = useSessionResultHandler();
  const [avatarKey, setAvatarKey] = useState<AvatarKey>('avatar-01');
  const [expiredToken, setExpiredToken] = useState<string | null>(null);
  const [isEditingReferral, setIsEditingReferral] = useState(false);
  const [createSession, { isLoading, error }] = useCreateSessionMutation();
  const { control, formState, handleSubmit, setError } = useForm({
    resolver: zodResolver(displayNameFormSchema),
    defaultValues: { displayName: '' },
  });

  const submitForm = handleSubmit(async ({ displayName }) => {
    const referralCode = normalizeReferralCode(referralText) || null;
    const result = await createSession({
      sessionRequest: {
        email,
        password,
        deviceId: await device.getDeviceId(),
        registration: {
          verificationToken,
          displayName,
          avatarKey,
          referralCode,
          termsAccepted: true,
        },
      },
    });
    const nameRefusal = getNameRefusal(result.error);
    if (nameRefusal !== undefined) {
      setError('displayName', { message: nameRefusal }, { shouldFocus: true });
    } else if (isReferralRefusal(result.error)) {
      setIsEditingReferral(true);
    } else if (hasFailureCode(result.error, 'verification_expired')) {
      setExpiredToken(verificationToken);
    } else {
      await handleSessionResult(result);
    }
  });

  const isErrorHandled =
    getNameRefusal(error) !== undefined ||
    isReferralRefusal(error) ||
    hasFailureCode(error, 'verification_expired');
  const footer =
    verificationToken === expiredToken ? (
      <VerificationRenewal email={email} purpose="registration" />
    ) : (
      <>
        {isEditingReferral && <ReferralCodeField check={referralCheck} />}
        <SubmitButton
          label="Start earning"
          isBusy={isLoading}
          isDisabled={isEditingReferral && isReferralInvalid(referralCheck)}
          error={isErrorHandled ? undefined : error}
          onPress={submitForm}
        />
      </>
    );

  return (
    <FormLayout
      illustration={<AvatarPortrait avatarKey={avatarKey} />}
      title="Make it yours"
      footer={footer}
    >
      <DisplayNameField control={control} />
      <AvatarPicker value={avatarKey} onChange={setAvatarKey} />
      <DiscardGuard hasUnsavedInput={formState.isDirty} />
    </FormLayout>
  );
}
