import type { ScheduledErasure } from './api/generatedApi';
import type { StoreThunk } from './rootReducer';
import { endSession } from './slices/sessionSlice';

/** Signs a deleted account out, and also removes the stored values that outlive a sign-out. */
export function removeDeletedAccount(
  userId: string,
  { erasesAt }: ScheduledErasure,
): StoreThunk<void> {
  return (dispatch, _getState, { keyValueStore }) => {
    const message = `userId=${userId} requested deletion`;
    dispatch(
      endSession({ code: 'account_pending_deletion', message, erasesAt, isRetryable: false }),
    );
    // The key of every per-user value contains the user's id.
    const userKeys = keyValueStore.getAllKeys().filter(key => key.includes(userId));
    userKeys.forEach(key => keyValueStore.removeKey(key));
  };
}
