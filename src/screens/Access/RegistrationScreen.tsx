import { zodResolver } from '@hookform/resolvers/zod';
import { Controller, useForm } from 'react-hook-form';
import { View } from 'react-native';
import { z } from 'zod';

import { LinkButton } from '../../components/Button/LinkButton';
import { SubmitButton } from '../../components/Button/SubmitButton';
import { Checkbox } from '../../components/Input/Checkbox';
import { FormLayout } from '../../components/Layout/FormLayout';
import { DiscardGuard } from '../../components/Sheet/DiscardGuard';
import type { GuestScreenProps } from '../../types/guestStack';
import { emailSchema } from '../../utils/fieldSchemas';
import { EMAIL_REFUSAL_MESSAGE, EmailField } from './EmailField';
import { NEW_PASSWORD_HINT, PasswordField, passwordSchema } from './PasswordField';
import { useRegistrationDraft } from './RegistrationDraftProvider';
import { useCodeRequest } from './useCodeRequest';

const registrationSchema = z.object({
  email: emailSchema,
  password: passwordSchema,
  hasConsented: z.boolean().refine(Boolean, 'Tick the box to create an account.'),
});

export function RegistrationScreen({ navigation }: GuestScreenProps<'Registration'>) {
  const { setPassword } = useRegistrationDraft();
  const { control, formState, handleSubmit, setError, setFocus } = useForm({
    resolver: zodResolver(registrationSchema),
    defaultValues: { email: '', password: '', hasConsented: false },
  });
  const { sendCode, isSending, error } = useCodeRequest('registration', () =>
    setError('email', { message: EMAIL_REFUSAL_MESSAGE }),
  );

  const submitForm = handleSubmit(async ({ email, password }) => {
    setPassword(password);
    await sendCode(email);
  });

  return (
    <FormLayout
      title="Create your account"
      subtitle="It's free, and there's nothing to buy."
      footer={
        <SubmitButton label="Send my code" isBusy={isSending} error={error} onPress={submitForm} />
      }
    >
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
        hint={NEW_PASSWORD_HINT}
        autoComplete="new-password"
      />
      <View>
        <Controller
          control={control}
          name="hasConsented"
          render={({ field, fieldState }) => (
            <Checkbox
              label="I'm 18 or older, and I accept the terms and the privacy notice."
              isChecked={field.value}
              error={fieldState.error?.message}
              onChange={field.onChange}
            />
          )}
        />
        <View className="flex-row flex-wrap gap-x-6 pl-9">
          <LinkButton
            label="Terms of use"
            onPress={() => navigation.navigate('Legal', { documentName: 'terms' })}
          />
          <LinkButton
            label="Privacy notice"
            onPress={() => navigation.navigate('Legal', { documentName: 'privacy' })}
          />
        </View>
      </View>
      <DiscardGuard hasUnsavedInput={formState.isDirty} />
    </FormLayout>
  );
}
