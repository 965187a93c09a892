import { SubmitButton } from '../../components/Button/SubmitButton';
import { Notice } from '../../components/Feedback/Notice';
import type { CodeRequest } from '../../store/api/generatedApi';
import { useCodeRequest } from './useCodeRequest';

/** Opens code entry above a form whose verification expired, so that the form keeps its input. */
export function VerificationRenewal({ email, purpose }: CodeRequest) {
  const { sendCode, isSending, error } = useCodeRequest(purpose);
  return (
    <>
      <Notice message="Your e-mail check has expired. Confirm a new code and we'll keep what you entered." />
      <SubmitButton
        label="Get a new code"
        isBusy={isSending}
        error={error}
        onPress={() => sendCode(email)}
      />
    </>
  );
}
