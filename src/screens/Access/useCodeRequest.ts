import { useGuestNavigation } from '../../hooks/useNavigators';
import { hasFailureCode, type RequestError } from '../../store/api/failures';
import { type CodeRequest, useRequestCodeMutation } from '../../store/api/generatedApi';

interface CodeRequestState {
  /** Asks for a code and opens code entry. */
  sendCode(email: string): Promise<void>;
  isSending: boolean;
  /** Any failure but a refused address. */
  error: RequestError | undefined;
}

export function useCodeRequest(
  purpose: CodeRequest['purpose'],
  onEmailRefusal?: () => void,
): CodeRequestState {
  const navigation = useGuestNavigation();
  const [requestCode, { isLoading, error }] = useRequestCodeMutation();

  async function sendCode(email: string): Promise<void> {
    const result = await requestCode({ codeRequest: { email, purpose } });
    // `code_resend_too_soon` means that a code is already in the inbox.
    if (!result.error || hasFailureCode(result.error, 'code_resend_too_soon')) {
      navigation.navigate('CodeEntry', { email, purpose });
    } else if (hasFailureCode(result.error, 'validation_failed')) {
      onEmailRefusal?.();
    }
  }

  const isHandled = hasFailureCode(error, 'code_resend_too_soon', 'validation_failed');
  return { sendCode, isSending: isLoading, error: isHandled ? undefined : error };
}
