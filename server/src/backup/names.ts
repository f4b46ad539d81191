import { getTimestamp, type Clock } from '../clock.js';

/** Marks a backup that is being written, or whose process was killed. */
export const INCOMPLETE_PREFIX = 'incomplete-';

const NAME_PATTERN = new RegExp(
  `^(?:${INCOMPLETE_PREFIX})?palier-(\\d{4}-\\d\\d-\\d\\dT\\d\\d)-(\\d\\d)-(\\d\\d\\.\\d{3}Z)$`,
);

export function createBackupName(clock: Clock): string {
  return `palier-${getTimestamp(clock).replaceAll(':', '-')}`;
}

/** Returns the creation time in milliseconds, or undefined if name is not that of a backup. */
export function parseBackupTime(name: string): number | undefined {
  const timestamp = NAME_PATTERN.exec(name)?.slice(1).join(':');
  return timestamp ? Date.parse(timestamp) : undefined;
}
