import { getErrorCode, getRetryAfterSeconds, type ClientErrorCode } from '@/api/api-error';
import { t } from './i18n';

/** Rounds retryAfterSeconds up, so that a retry after the stated delay is accepted. */
function getRateLimitText(retryAfterSeconds: number): string {
  if (retryAfterSeconds < 60) return t('rateLimit.seconds', { count: retryAfterSeconds });
  const minuteCount = Math.ceil(retryAfterSeconds / 60);
  if (minuteCount < 60) return t('rateLimit.minutes', { count: minuteCount });
  return t('rateLimit.hours', { count: Math.ceil(minuteCount / 60) });
}

export function getErrorCodeText(code: ClientErrorCode, retryAfterSeconds?: number): string {
  if (code === 'rate_limited' && retryAfterSeconds) return getRateLimitText(retryAfterSeconds);
  // The second key covers a code that only a newer server knows.
  return t([`errors.${code}`, 'errors.internal_error']);
}

/** Returns the cause of error in the user's words. */
export function getErrorText(error: unknown): string {
  return getErrorCodeText(getErrorCode(error), getRetryAfterSeconds(error));
}
