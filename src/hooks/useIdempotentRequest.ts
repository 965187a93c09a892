import { useStore } from 'react-redux';
import { v4 as createUuid } from 'uuid';

import { isRetryableFailure, type RequestError } from '../store/api/failures';
import type { StoreState } from '../store/rootReducer';
import { releaseKey, retainKey } from '../store/slices/idempotencySlice';

type SendIdempotently = <Result extends { error?: RequestError }>(
  sendRequest: (header: { 'Idempotency-Key': string }) => Promise<Result>,
) => Promise<Result>;

/**
 * Gives a request its Idempotency-Key. `operationName` keeps the same key until the server has
 * answered with a 2xx or 4xx, also when its screen is reopened, so a retry never spends twice.
 */
export function useIdempotentRequest(operationName: string): SendIdempotently {
  const store = useStore<StoreState>();
  return async sendRequest => {
    const key = store.getState().idempotencyKeys[operationName] ?? createUuid();
    store.dispatch(retainKey({ operationName, key }));
    const result = await sendRequest({ 'Idempotency-Key': key });
    if (!isRetryableFailure(result.error)) {
      store.dispatch(releaseKey(operationName));
    }
    return result;
  };
}
