import { zodResolver } from '@hookform/resolvers/zod';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { SubmitButton } from '../../components/Button/SubmitButton';
import { FormLayout } from '../../components/Layout/FormLayout';
import { useServices } from '../../services/ServicesContext';
import { hasFailureCode } from '../../store/api/failures';
import { useResetPasswordMutation } from '../../store/api/generatedApi';
import type { GuestScreenProps } from '../../types/guestStack';
import { FormEmblem } from './FormEmblem';
import { NEW_PASSWORD_HINT, PasswordField, passwordSchema } from './PasswordField';
import { useSessionResultHandler } from './useSessionResultHandler';
import { VerificationRenewal } from './VerificationRenewal';

const newPasswordSchema = z.object({ password: passwordSchema });

export function NewPasswordScreen({ route }: GuestScreenProps<'NewPassword'>) {
  const { email, verificationToken } = route.params;
  const { device } = useServices();
  const handleSessionResult = useSessionResultHandler();
  const [expiredToken, setExpiredToken] = useState<string | null>(null);
  const [resetPassword, { isLoading, error }] = useResetPasswordMutation();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(newPasswordSchema),
    defaultValues: { password: '' },
  });

  const submitForm = handleSubmit(async ({ password }) => {
    const deviceId = await device.getDeviceId();
    const result = await resetPassword({
      passwordReset: { email, password, deviceId, verificationToken },
    });
    if (hasFailureCode(result.error, 'verification_expired')) {
      setExpiredToken(verificationToken);
    } else {
      await handleSessionResult(result);
    }
  });

  const footer =
    verificationToken === expiredToken ? (
      <VerificationRenewal email={email} purpose="passwordReset" />
    ) : (
      <SubmitButton
        label="Save and sign in"
        isBusy={isLoading}
        error={hasFailureCode(error, 'verification_expired') ? undefined : error}
        onPress={submitForm}
      />
    );

  return (
    <FormLayout
      illustration={<FormEmblem icon={ShieldCheck} />}
      title="Pick a new password"
      subtitle="Saving it signs you out everywhere else."
      footer={footer}
    >
      <PasswordField
        control={control}
        name="password"
        label="New password"
        hint={NEW_PASSWORD_HINT}
        autoComplete="new-password"
        onSubmitEditing={() => submitForm()}
      />
    </FormLayout>
  );
}
