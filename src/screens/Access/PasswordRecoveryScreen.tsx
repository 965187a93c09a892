import { zodResolver } from '@hookform/resolvers/zod';
import KeyRound from 'lucide-react-native/icons/key-round';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { SubmitButton } from '../../components/Button/SubmitButton';
import { FormLayout } from '../../components/Layout/FormLayout';
import type { GuestScreenProps } from '../../types/guestStack';
import { emailSchema } from '../../utils/fieldSchemas';
import { EMAIL_REFUSAL_MESSAGE, EmailField } from './EmailField';
import { FormEmblem } from './FormEmblem';
import { useCodeRequest } from './useCodeRequest';

const recoverySchema = z.object({ email: emailSchema });

export function PasswordRecoveryScreen({ route }: GuestScreenProps<'PasswordRecovery'>) {
  const { control, handleSubmit, setError } = useForm({
    resolver: zodResolver(recoverySchema),
    defaultValues: { email: route.params.email },
  });
  const { sendCode, isSending, error } = useCodeRequest('passwordReset', () =>
    setError('email', { message: EMAIL_REFUSAL_MESSAGE }),
  );
  const submitForm = handleSubmit(({ email }) => sendCode(email));

  return (
    <FormLayout
      illustration={<FormEmblem icon={KeyRound} />}
      title="Reset your password"
      subtitle="We'll e-mail you a code to choose a new one."
      footer={
        <SubmitButton label="Send my code" isBusy={isSending} error={error} onPress={submitForm} />
      }
    >
      <EmailField
        control={control}
        name="email"
        enterKeyHint="send"
        onSubmitEditing={() => submitForm()}
      />
    </FormLayout>
  );
}
