import { useState } from 'react';
import { View } from 'react-native';

import { LinkButton } from '../../components/Button/LinkButton';
import { Countdown } from '../../components/Text/Countdown';
import { useHasPassed, useServerTimeGetter } from '../../hooks/useServerClock';
import { useToasts } from '../../hooks/useToasts';
import {
  type CodeRequest,
  useGetServiceInfoQuery,
  useRequestCodeMutation,
} from '../../store/api/generatedApi';
import { formatCountdown } from '../../utils/formatTimes';

interface ResendCodeLinkProps {
  codeRequest: CodeRequest;
  onResend(): void;
}

/** Counts down to the time when the server will send another code, then offers it. */
export function ResendCodeLink({ codeRequest, onResend }: ResendCodeLinkProps) {
  const getServerTime = useServerTimeGetter();
  const { announceSuccess, announceFailure } = useToasts();
  const [requestCode, { isLoading }] = useRequestCodeMutation();
  const [sentEpochMs, setSentEpochMs] = useState(getServerTime);
  const resendSeconds = useGetServiceInfoQuery().data?.codeResendSeconds ?? 0;
  const deadline = new Date(sentEpochMs + resendSeconds * 1000).toISOString();
  const canResend = useHasPassed(deadline);

  async function resendCode(): Promise<void> {
    const { error } = await requestCode({ codeRequest });
    if (error) {
      announceFailure(error);
      return;
    }
    setSentEpochMs(getServerTime());
    announceSuccess('We sent a new code');
    onResend();
  }

  return (
    <View className="min-h-11 items-center justify-center">
      {canResend ? (
        <LinkButton
          prompt="Nothing yet?"
          label="Send a new code"
          isDisabled={isLoading}
          onPress={resendCode}
        />
      ) : (
        <Countdown
          deadline={deadline}
          color="contentMuted"
          className="text-center"
          formatText={seconds => `You can ask for a new code in ${formatCountdown(seconds)}`}
        />
      )}
    </View>
  );
}
