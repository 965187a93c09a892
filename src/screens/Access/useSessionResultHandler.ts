import { useGuestNavigation } from '../../hooks/useNavigators';
import { useStoreDispatch } from '../../hooks/useStore';
import { getFailure, hasFailureCode, type RequestError } from '../../store/api/failures';
import type { Session } from '../../store/api/generatedApi';
import { acceptSession } from '../../store/session';
import { endSession } from '../../store/slices/sessionSlice';

type SessionResult =
  { data: Session; error?: undefined } | { data?: undefined; error: RequestError };

/** Starts the session, or returns to Welcome if no form can fix the refusal. */
export function useSessionResultHandler(): (result: SessionResult) => Promise<void> {
  const dispatch = useStoreDispatch();
  const navigation = useGuestNavigation();
  return async ({ data: session, error }) => {
    if (error === undefined) {
      await dispatch(acceptSession(session));
    } else if (hasFailureCode(error, 'account_pending_deletion', 'device_limit_reached')) {
      dispatch(endSession(getFailure(error)));
      navigation.popTo('Welcome');
    }
  };
}
