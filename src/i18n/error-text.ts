import { getErrorCode, hasErrorCode } from '@/api/api-error';
import { t } from './i18n';

/** Rounds retryAfterSeconds up, so that a retry after the stated delay is accepted. */
function getRateLimitText(retryAfterSeconds: number): string {
  if (retryAfterSeconds < 60) return t('rateLimit.seconds', { count: retryAfterSeconds });
  const minuteCount = Math.ceil(retryAfterSeconds / 60);
  if (minuteCount < 60) return t('rateLimit.minutes', { count: minuteCount });
  return t('rateLimit.hours', { count: Math.ceil(minuteCount / 60) });
}

/** Returns the cause of error in the user's words. */
export function getErrorText(error: unknown): string {
  if (hasErrorCode(error, 'rate_limited') && error.details.retryAfterSeconds) {
    return getRateLimitText(error.details.retryAfterSeconds);
  }
  // The second key covers a code that only a newer server knows.
  return t([`errors.${getErrorCode(error)}`, 'errors.internal_error']);
}
