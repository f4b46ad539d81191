import { DAY_MS, MINUTE_MS } from './clock.js';

/** How long each kind of record stays valid. */
export const RETENTION_MS = {
  signInLink: 30 * MINUTE_MS,
  signInFailure: DAY_MS,
  idleSession: 180 * DAY_MS,
};
