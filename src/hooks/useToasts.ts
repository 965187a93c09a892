import { useMemo } from 'react';

import { getFailureMessage } from '../store/api/failureMessages';
import {
  hasFailureCode,
  isAbortedRequest,
  isRetryableFailure,
  type RequestError,
} from '../store/api/failures';
import { enqueueToast } from '../store/slices/toastSlice';
import { useStoreDispatch } from './useStore';

interface Toasts {
  announceReward(message: string): void;
  announceSuccess(message: string): void;
  /** Silent for a repeated claim: the refetch that follows it shows the claimed state. */
  announceFailure(error: RequestError): void;
}

export function useToasts(): Toasts {
  const dispatch = useStoreDispatch();
  return useMemo(
    () => ({
      announceReward: message => dispatch(enqueueToast({ tone: 'reward', message })),
      announceSuccess: message => dispatch(enqueueToast({ tone: 'success', message })),
      announceFailure(error) {
        if (
          !hasFailureCode(error, 'already_claimed', 'token_invalid') &&
          !isAbortedRequest(error)
        ) {
          const advice = isRetryableFailure(error) ? ' Try again.' : '';
          dispatch(enqueueToast({ tone: 'error', message: getFailureMessage(error) + advice }));
        }
      },
    }),
    [dispatch],
  );
}
