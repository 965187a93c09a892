import type { Action } from '@reduxjs/toolkit';

/** RTK Query exports matchers for each endpoint, but none for every query. */
export const QUERY_PENDING_TYPE = 'api/executeQuery/pending';
export const QUERY_FULFILLED_TYPE = 'api/executeQuery/fulfilled';

interface QueryRequest {
  endpointName: string;
  queryCacheKey: string;
  originalArgs: unknown;
  /** Set only when one more page of a list is requested. */
  direction?: 'forward' | 'backward';
}

export function getQueryRequest(action: Action): QueryRequest {
  return (action as Action & { meta: { arg: QueryRequest } }).meta.arg;
}
