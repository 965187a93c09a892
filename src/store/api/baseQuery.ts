import {
  type BaseQueryApi,
  type BaseQueryFn,
  type FetchArgs,
  fetchBaseQuery,
  type FetchBaseQueryError,
} from '@reduxjs/toolkit/query';

import { REQUEST_TIMEOUT_MS } from '../../services/tokenManager';
import type { Services } from '../../services/types';
import { endSession, selectUserId } from '../slices/sessionSlice';
import type { ApiFailure } from './failures';
import type { ErrorBody } from './generatedApi';

type QueryResult = { data: unknown; error?: undefined } | { error: ApiFailure };

const NETWORK_FAILURE: ApiFailure = {
  code: 'network_failure',
  message: 'the request got no response from the API',
  isRetryable: true,
};

/** Sends a request with the access token and, if that is rejected, once more after a refresh. */
export const sendApiRequest: BaseQueryFn<FetchArgs, unknown, ApiFailure> = async (request, api) => {
  const { tokenManager } = api.extra as Services;
  const getUserId = () => selectUserId(api.getState() as Parameters<typeof selectUserId>[0]);
  const userId = getUserId();
  const accessToken = tokenManager.getAccessToken();

  const result = await fetchResult(request, api);
  if (result.error?.code !== 'token_invalid') {
    return result;
  }

  const outcome = await tokenManager.refreshAccessToken(accessToken);
  // One user's request is never repeated for, and never signs out, the next user.
  if (userId === null || getUserId() !== userId) {
    return result;
  }
  if (outcome === 'rejected') {
    api.dispatch(endSession(result.error));
    return result;
  }
  return outcome === 'refreshed' ? fetchResult(request, api) : { error: NETWORK_FAILURE };
};

async function fetchResult(request: FetchArgs, api: BaseQueryApi): Promise<QueryResult> {
  const services = api.extra as Services;
  const accessToken = services.tokenManager.getAccessToken();
  const sendRequest = fetchBaseQuery({
    baseUrl: services.apiUrl,
    fetchFn: input => services.fetch(input as Request),
    timeout: REQUEST_TIMEOUT_MS,
    prepareHeaders: headers => {
      if (accessToken !== undefined) {
        headers.set('Authorization', `Bearer ${accessToken}`);
      }
    },
  });
  const { data, error } = await sendRequest(request, api, {});
  return error === undefined ? { data } : { error: convertError(error) };
}

function convertError({ status, data }: FetchBaseQueryError): ApiFailure {
  // A proxy or a captive portal answers with something other than the API's error body.
  const isErrorBody = typeof data === 'object' && data !== null && 'code' in data;
  return typeof status === 'number' && isErrorBody
    ? { ...(data as ErrorBody), isRetryable: status >= 500 }
    : NETWORK_FAILURE;
}
