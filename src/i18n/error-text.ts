import { getErrorCode } from '@/api/api-error';
import { t } from './i18n';

/** Returns the cause of error in the user's words. */
export function getErrorText(error: unknown): string {
  // The second key covers a code that only a newer server knows.
  return t([`errors.${getErrorCode(error)}`, 'errors.internal_error']);
}
