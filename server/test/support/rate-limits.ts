import { range } from 'es-toolkit';
import { RATE_LIMITS } from '../../src/rate-limiter.js';
import type { TestServer } from './test-server.js';

export const CLIENT_IP = '127.0.0.1';

export async function exhaustLimit(
  server: TestServer,
  rule: keyof typeof RATE_LIMITS,
  key: string,
) {
  const { rateLimiter } = server.context;
  await Promise.allSettled(
    range(RATE_LIMITS[rule].points).map(() => rateLimiter.consume(rule, key)),
  );
}
