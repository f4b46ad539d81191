import axios, { isAxiosError, type AxiosRequestConfig } from 'axios';
import { getApiUrl } from '@/config/runtime';
import { i18n } from '@/i18n/i18n';
import { getSessionToken } from '@/state/session-store';
import { ApiError } from './api-error';
import type { ErrorResponse } from './schema';

const REQUEST_TIMEOUT_MS = 15_000;

interface AccessErrorHandlers {
  onUnauthenticated(): unknown;
  onForbidden(): unknown;
}

let accessErrorHandlers: AccessErrorHandlers | undefined;

export function setAccessErrorHandlers(handlers: AccessErrorHandlers): void {
  accessErrorHandlers = handlers;
}

export function getAuthorizationHeaders(): Record<string, string> {
  const sessionToken = getSessionToken();
  return sessionToken ? { Authorization: `Bearer ${sessionToken}` } : {};
}

/** Resolves to the response body, or rejects with an ApiError. */
export async function sendRequest<Result>(config: AxiosRequestConfig): Promise<Result> {
  const sessionToken = getSessionToken();
  try {
    const response = await axios.request<Result>({
      baseURL: getApiUrl(),
      timeout: REQUEST_TIMEOUT_MS,
      ...config,
      headers: {
        ...getAuthorizationHeaders(),
        'Accept-Language': i18n.language,
        ...config.headers,
      },
    });
    // The response of an ended session must not reach the cache of the next one.
    if (sessionToken && sessionToken !== getSessionToken()) throw new ApiError('unauthenticated');
    return response.data;
  } catch (error) {
    if (!isAxiosError<Partial<ErrorResponse> | null>(error)) throw error;
    // A proxy or a captive portal answers without the API's error body.
    const details = error.response?.data?.error;
    if (!details?.code)
      throw new ApiError(error.status === 413 ? 'payload_too_large' : 'network_error');

    if (sessionToken && sessionToken === getSessionToken()) {
      if (error.status === 401) accessErrorHandlers?.onUnauthenticated();
      if (error.status === 403) accessErrorHandlers?.onForbidden();
    }
    throw new ApiError(details.code, details);
  }
}
