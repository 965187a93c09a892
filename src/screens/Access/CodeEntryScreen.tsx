import MailOpen from 'lucide-react-native/icons/mail-open';
import { useState } from 'react';

import { SubmitButton } from '../../components/Button/SubmitButton';
import { Notice } from '../../components/Feedback/Notice';
import { CODE_LENGTH, CodeField } from '../../components/Input/CodeField';
import { FormLayout } from '../../components/Layout/FormLayout';
import { useServices } from '../../services/ServicesContext';
import { getFailureMessage } from '../../store/api/failureMessages';
import { hasFailureCode, type RequestError } from '../../store/api/failures';
import { useVerifyCodeMutation } from '../../store/api/generatedApi';
import type { GuestScreenProps } from '../../types/guestStack';
import { FormEmblem } from './FormEmblem';
import { ResendCodeLink } from './ResendCodeLink';

const NEXT_SCREEN_NAMES = { registration: 'NameAndAvatar', passwordReset: 'NewPassword' } as const;

/** The server does not tell the app whether an address has an account, so the advice covers both. */
const MISSING_CODE_ADVICE = {
  registration:
    'Check your spam folder too. If this address already has an account, our message says so instead.',
  passwordReset: 'Check your spam folder too. We only send a code if this address has an account.',
};

function isCodeRefusal(error: RequestError): boolean {
  return hasFailureCode(error, 'code_incorrect', 'code_expired', 'too_many_attempts');
}

export function CodeEntryScreen({ navigation, route }: GuestScreenProps<'CodeEntry'>) {
  const { email, purpose } = route.params;
  const { haptics } = useServices();
  const [code, setCode] = useState('');
  const [verifyCode, { isLoading, error, reset: clearFailure }] = useVerifyCodeMutation();
  const codeError = error && isCodeRefusal(error) ? getFailureMessage(error) : undefined;

  async function submitCode(digits: string): Promise<void> {
    const result = await verifyCode({ codeSubmission: { email, purpose, code: digits } });
    if (!result.error) {
      // Returns to the next screen if its verification had expired, and else replaces this one.
      navigation.popTo(NEXT_SCREEN_NAMES[purpose], { email, ...result.data });
    } else if (isCodeRefusal(result.error)) {
      haptics.triggerFeedback('error');
      setCode('');
    }
  }

  function changeCode(digits: string): void {
    if (isLoading || digits === code) {
      return;
    }
    setCode(digits);
    if (digits.length === CODE_LENGTH) {
      submitCode(digits);
    } else {
      clearFailure();
    }
  }

  return (
    <FormLayout
      illustration={<FormEmblem icon={MailOpen} />}
      title="Check your e-mail"
      subtitle={`Enter the code we sent to\n${email}`}
      footer={
        <SubmitButton
          label="Continue"
          isBusy={isLoading}
          isDisabled={code.length < CODE_LENGTH}
          error={codeError ? undefined : error}
          onPress={() => submitCode(code)}
        />
      }
    >
      <CodeField label="Six-digit code" value={code} error={codeError} onChange={changeCode} />
      <ResendCodeLink codeRequest={{ email, purpose }} onResend={clearFailure} />
      <Notice message={MISSING_CODE_ADVICE[purpose]} />
    </FormLayout>
  );
}
