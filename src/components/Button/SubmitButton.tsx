import { View } from 'react-native';

import { OFFLINE_LOCK_REASON } from '../../hooks/useActionLock';
import { useStoreSelector } from '../../hooks/useStore';
import { getFailureMessage } from '../../store/api/failureMessages';
import { isRetryableFailure, type RequestError } from '../../store/api/failures';
import { selectIsOnline } from '../../store/slices/connectivitySlice';
import { Notice } from '../Feedback/Notice';
import { Typography } from '../Text/Typography';
import { Button, type ButtonProps } from './Button';

interface SubmitButtonProps extends Omit<ButtonProps, 'className'> {
  /** The request's failure, unless a field already shows it. */
  error?: RequestError;
  /** Disables the button and says why. */
  lockReason?: string | null;
}

/** A button that sends a request: it shows the failure, offers "Try again", and locks offline. */
export function SubmitButton({
  error,
  lockReason = null,
  label,
  isDisabled,
  ...buttonProps
}: SubmitButtonProps) {
  const isOnline = useStoreSelector(selectIsOnline);
  const effectiveLockReason = lockReason ?? (isOnline ? null : OFFLINE_LOCK_REASON);
  return (
    <View className="gap-2.5">
      {error && <Notice tone="danger" message={getFailureMessage(error)} />}
      <Button
        label={isRetryableFailure(error) ? 'Try again' : label}
        isDisabled={isDisabled || effectiveLockReason !== null}
        {...buttonProps}
      />
      {effectiveLockReason !== null && (
        <Typography variant="caption" color="contentMuted" className="text-center">
          {effectiveLockReason}
        </Typography>
      )}
    </View>
  );
}
