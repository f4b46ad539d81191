import { ApiError } from '@/api/api-error';
import { t } from './i18n';

/** Returns the cause of error in the user's words. */
export function getErrorText(error: unknown): string {
  const code = error instanceof ApiError ? error.code : 'internal_error';
  // The second key covers a code that only a newer server knows.
  return t([`errors.${code}`, 'errors.internal_error']);
}
