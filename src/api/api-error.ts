import type { ErrorCode, ErrorResponse } from './schema';

/** network_error means that no answer of the server arrived. */
export type ClientErrorCode = ErrorCode | 'network_error';

export class ApiError extends Error {
  constructor(
    readonly code: ClientErrorCode,
    readonly details: Partial<ErrorResponse['error']> = {},
  ) {
    super(details.message ?? code);
  }
}

export function hasErrorCode(error: unknown, ...codes: ClientErrorCode[]): error is ApiError {
  return error instanceof ApiError && codes.includes(error.code);
}

/** Tells whether the same request can succeed later without any change. */
export function isTransientError(error: unknown): boolean {
  return hasErrorCode(
    error,
    'network_error',
    'internal_error',
    'rate_limited',
    'storage_unavailable',
  );
}

/** Tells whether queued work must be kept: it also outlives the login session that it failed in. */
export function shouldResend(error: unknown): boolean {
  return isTransientError(error) || hasErrorCode(error, 'unauthenticated');
}

export function getErrorCode(error: unknown): ClientErrorCode {
  return error instanceof ApiError ? error.code : 'internal_error';
}

export function getRetryAfterSeconds(error: unknown): number | undefined {
  return error instanceof ApiError ? error.details.retryAfterSeconds : undefined;
}
