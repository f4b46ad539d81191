import type { Session } from '@/api/schema';
import { API_URL } from './addresses';

type Method = 'GET' | 'POST' | 'PUT' | 'DELETE';

interface RequestOptions {
  session?: Session;
  body?: object;
}

export function sendRequest(method: Method, path: string, { session, body }: RequestOptions) {
  return fetch(`${API_URL}${path}`, {
    method,
    headers: {
      'Content-Type': 'application/json',
      ...(session && { Authorization: `Bearer ${session.sessionToken}` }),
    },
    body: JSON.stringify(body),
  });
}

/** Resolves to the response body. Rejects unless the status is 2xx. */
export async function callApi<Result = void>(
  method: Method,
  path: string,
  options: RequestOptions,
) {
  const response = await sendRequest(method, path, options);
  if (!response.ok) {
    throw new Error(`${method} ${path} returned ${response.status}: ${await response.text()}`);
  }
  return (response.status === 204 ? undefined : await response.json()) as Result;
}
