import { zodResolver } from '@hookform/resolvers/zod';
import Mail from 'lucide-react-native/icons/mail';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { SubmitButton } from '../../components/Button/SubmitButton';
import { FormField } from '../../components/Input/FormField';
import { FormLayout } from '../../components/Layout/FormLayout';
import { useStoreDispatch } from '../../hooks/useStore';
import { useServices } from '../../services/ServicesContext';
import { getFailureMessage } from '../../store/api/failureMessages';
import { hasFailureCode } from '../../store/api/failures';
import { useCreateSessionMutation } from '../../store/api/generatedApi';
import { acceptSession } from '../../store/session';
import { emailSchema } from '../../utils/fieldSchemas';
import { PasswordField } from './PasswordField';

const loginSchema = z.object({
  email: emailSchema,
  password: z
    .string()
    .min(8, 'Passwords have at least 8 characters.')
    .max(128, 'Passwords have at most 128 characters.'),
});

export function LoginScreen() {
  const dispatch = useStoreDispatch();
  const { device } = useServices();
  const [createSession, { isLoading, error }] = useCreateSessionMutation();
  const { control, handleSubmit, setError, setFocus } = useForm({
    resolver: zodResolver(loginSchema),
    defaultValues: { email: '', password: '' },
  });

  const submitForm = handleSubmit(async credentials => {
    const deviceId = await device.getDeviceId();
    const result = await createSession({ sessionRequest: { ...credentials, deviceId } });
    if (!result.error) {
      await dispatch(acceptSession(result.data));
    } else if (hasFailureCode(result.error, 'credentials_invalid')) {
      setError('password', { message: getFailureMessage(result.error) });
    }
  });

  return (
    <FormLayout
      title="Welcome back"
      subtitle="Your streak is waiting."
      footer={
        <SubmitButton
          label="Sign in"
          isBusy={isLoading}
          error={hasFailureCode(error, 'credentials_invalid') ? undefined : error}
          onPress={submitForm}
        />
      }
    >
      <FormField
        control={control}
        name="email"
        label="E-mail"
        icon={Mail}
        autoCapitalize="none"
        autoComplete="email"
        autoCorrect={false}
        inputMode="email"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('password')}
      />
      <PasswordField
        control={control}
        name="password"
        label="Password"
        autoComplete="current-password"
        enterKeyHint="done"
        onSubmitEditing={() => submitForm()}
      />
    </FormLayout>
  );
}
