import { DAY_MS, MINUTE_MS } from './clock.js';

/** How long each kind of record is kept. The cleanup job enforces these periods. */
export const RETENTION_MS = {
  signInLink: 30 * MINUTE_MS,
  signInFailure: DAY_MS,
  idleSession: 180 * DAY_MS,
  unattachedUpload: DAY_MS,
  archivedBuilding: 30 * DAY_MS,
  /** Enforced by the backup command. */
  backup: 14 * DAY_MS,
};
