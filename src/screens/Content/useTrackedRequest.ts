import { useState } from 'react';

import type { RequestError } from '../../store/api/failures';
import type { RequestState } from '../../store/api/queryState';

/** What the trigger of any mutation returns. */
export type PendingRequest = Promise<{ error?: RequestError }>;

/** The state of one button that can send any of several mutations. */
export function useTrackedRequest() {
  const [state, setState] = useState<RequestState>({ isLoading: false });

  async function trackRequest(request: PendingRequest): PendingRequest {
    setState({ isLoading: true });
    const { error } = await request;
    setState({ isLoading: false, error });
    return { error };
  }

  return [trackRequest, state] as const;
}
