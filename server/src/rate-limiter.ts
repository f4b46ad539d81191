import { mapValues } from 'es-toolkit';
import { RateLimiterMemory, RateLimiterRes } from 'rate-limiter-flexible';
import { SECOND_MS } from './clock.js';
import { ApiError } from './errors.js';

const HOUR_SECONDS = 3600;

/** Each rule allows `points` actions per `duration` seconds and key. */
export const RATE_LIMITS = {
  signInLinkPerIp: { points: 300, duration: HOUR_SECONDS },
  verificationPerIp: { points: 600, duration: HOUR_SECONDS },
  joinPerUser: { points: 20, duration: HOUR_SECONDS },
  joinPerIp: { points: 300, duration: HOUR_SECONDS },
  postPerUser: { points: 60, duration: HOUR_SECONDS },
  commentPerUser: { points: 240, duration: HOUR_SECONDS },
  noticeMailPerBuilding: { points: 10, duration: HOUR_SECONDS },
  uploadPerUser: { points: 200, duration: HOUR_SECONDS },
  reportPerUser: { points: 30, duration: HOUR_SECONDS },
  exportPerUser: { points: 5, duration: HOUR_SECONDS },
  deletionLinkPerIp: { points: 30, duration: HOUR_SECONDS },
  deletionLinkPerEmail: { points: 5, duration: HOUR_SECONDS },
  messagePerUser: { points: 300, duration: 60 },
};

export interface RateLimiter {
  /** Counts one action of key, and throws rate_limited once the rule is exceeded. */
  consume(rule: keyof typeof RATE_LIMITS, key: string): Promise<void>;
}

export function createRateLimiter(multiplier: number): RateLimiter {
  const limiters = mapValues(
    RATE_LIMITS,
    ({ points, duration }) =>
      new RateLimiterMemory({ points: Math.ceil(points * multiplier), duration }),
  );
  return {
    async consume(rule, key) {
      try {
        await limiters[rule].consume(key);
      } catch (rejection) {
        if (!(rejection instanceof RateLimiterRes)) throw rejection;
        const retryAfterSeconds = Math.ceil(rejection.msBeforeNext / SECOND_MS);
        throw new ApiError('rate_limited', `${rule} is exceeded`, { retryAfterSeconds });
      }
    },
  };
}
