import { createAction } from '@reduxjs/toolkit';
import { type CombinedState, createApi } from '@reduxjs/toolkit/query/react';

import { sendApiRequest } from './baseQuery';

type ApiState = CombinedState<Record<string, never>, never, 'api'>;

export const restoreCachedQueries = createAction<ApiState['queries']>('cache/restoreQueries');

export const apiClient = createApi({
  baseQuery: sendApiRequest,
  endpoints: () => ({}),
  // Every mount refetches in the background, so a response can stay cached for offline use.
  keepUnusedDataFor: 24 * 60 * 60,
  refetchOnMountOrArgChange: true,
  refetchOnFocus: true,
  refetchOnReconnect: true,
  extractRehydrationInfo: action =>
    restoreCachedQueries.match(action)
      ? ({ queries: action.payload, mutations: {}, provided: { tags: {}, keys: {} } } as ApiState)
      : undefined,
});
