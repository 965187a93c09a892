import { useEffect } from 'react';

import { getRetryDelayMs, restoreQueue, sendWaitingSessions } from '../store/gameSessionQueue';
import { selectIsForeground, selectIsOnline } from '../store/slices/connectivitySlice';
import { selectWaitingSessions } from '../store/slices/gameSessionQueueSlice';
import { useAccount } from './useHome';
import { useStoreDispatch, useStoreSelector } from './useStore';

/**
 * Sends the user's queued game sessions, with exponential backoff. A new session, a reconnect and
 * a return to the foreground each restart the backoff with an immediate attempt.
 */
export function useGameSessionDelivery(): void {
  const dispatch = useStoreDispatch();
  const userId = useAccount().id;
  const isOnline = useStoreSelector(selectIsOnline);
  const isForeground = useStoreSelector(selectIsForeground);
  const newestSessionId = useStoreSelector(selectWaitingSessions).at(-1)?.gameSessionId;

  useEffect(() => {
    dispatch(restoreQueue(userId));
  }, [dispatch, userId]);

  useEffect(() => {
    if (newestSessionId === undefined) {
      return;
    }
    let isCancelled = false;
    let timeoutId: ReturnType<typeof setTimeout> | undefined;

    async function attemptDelivery(retryCount: number): Promise<void> {
      await dispatch(sendWaitingSessions());
      if (!isCancelled) {
        timeoutId = setTimeout(() => attemptDelivery(retryCount + 1), getRetryDelayMs(retryCount));
      }
    }

    attemptDelivery(0);
    return () => {
      isCancelled = true;
      clearTimeout(timeoutId);
    };
  }, [dispatch, newestSessionId, isOnline, isForeground]);
}
