import type { SerializedError } from '@reduxjs/toolkit';

import type { ErrorBody, ErrorCode } from './generatedApi';

export type FailureCode = ErrorCode | 'network_failure';

export interface ApiFailure extends Omit<ErrorBody, 'code'> {
  code: FailureCode;
  /** True for a timeout, a lost connection or a 5xx: the request may or may not have taken effect. */
  isRetryable: boolean;
}

/** The `error` of an RTK Query result. */
export type RequestError = ApiFailure | SerializedError;

export function getFailure(error: RequestError): ApiFailure {
  return 'isRetryable' in error
    ? error
    : { code: 'internal_error', message: error.message ?? '', isRetryable: true };
}

export function hasFailureCode(error: RequestError | undefined, ...codes: FailureCode[]): boolean {
  return error !== undefined && codes.includes(getFailure(error).code);
}

/** The end of a sign-in aborts its requests. */
export function isAbortedRequest(error: RequestError): boolean {
  return 'name' in error && error.name === 'AbortError';
}

export function isRetryableFailure(error: RequestError | undefined): boolean {
  return error !== undefined && getFailure(error).isRetryable;
}
