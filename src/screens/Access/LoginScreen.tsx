import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { LinkButton } from '../../components/Button/LinkButton';
import { SubmitButton } from '../../components/Button/SubmitButton';
import { FormLayout } from '../../components/Layout/FormLayout';
import { useServices } from '../../services/ServicesContext';
import { getFailureMessage } from '../../store/api/failureMessages';
import { hasFailureCode } from '../../store/api/failures';
import { useCreateSessionMutation } from '../../store/api/generatedApi';
import type { GuestScreenProps } from '../../types/guestStack';
import { emailSchema } from '../../utils/fieldSchemas';
import { EMAIL_REFUSAL_MESSAGE, EmailField } from './EmailField';
import { PasswordField, passwordSchema } from './PasswordField';
import { useSessionResultHandler } from './useSessionResultHandler';

const loginSchema = z.object({ email: emailSchema, password: passwordSchema });

export function LoginScreen({ navigation }: GuestScreenProps<'Login'>) {
  const { device } = useServices();
  const handleSessionResult = useSessionResultHandler();
  const [createSession, { isLoading, error }] = useCreateSessionMutation();
  const { control, getValues, handleSubmit, setError, setFocus } = useForm({
    resolver: zodResolver(loginSchema),
    defaultValues: { email: '', password: '' },
  });

  const submitForm = handleSubmit(async credentials => {
    const deviceId = await device.getDeviceId();
    const result = await createSession({ sessionRequest: { ...credentials, deviceId } });
    if (result.error && hasFailureCode(result.error, 'credentials_invalid')) {
      setError('password', { message: getFailureMessage(result.error) });
    } else if (hasFailureCode(result.error, 'validation_failed')) {
      setError('email', { message: EMAIL_REFUSAL_MESSAGE });
    } else {
      await handleSessionResult(result);
    }
  });

  const footer = (
    <>
      <SubmitButton
        label="Sign in"
        isBusy={isLoading}
        error={
          hasFailureCode(error, 'credentials_invalid', 'validation_failed') ? undefined : error
        }
        onPress={submitForm}
      />
      <LinkButton
        prompt="New here?"
        label="Create account"
        className="-mb-2"
        onPress={() => navigation.replace('Registration')}
      />
    </>
  );

  return (
    <FormLayout title="Welcome back" subtitle="Your streak is waiting." footer={footer}>
      <EmailField
        control={control}
        name="email"
        enterKeyHint="next"
        onSubmitEditing={() => setFocus('password')}
      />
      <PasswordField
        control={control}
        name="password"
        label="Password"
        autoComplete="current-password"
        onSubmitEditing={() => submitForm()}
      />
      <LinkButton
        label="Forgot password?"
        className="-mt-2.5 self-end"
        onPress={() => navigation.navigate('PasswordRecovery', { email: getValues('email') })}
      />
    </FormLayout>
  );
}
