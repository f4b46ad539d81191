import { DAY_MS, HOUR_MS, MINUTE_MS } from '../clock.js';

/** Formats durationMs in words, such as "30 minutes", "24 hours" or "180 days". */
export function formatDuration(language: string, durationMs: number): string {
  const formatInUnit = (unit: string, unitMs: number) =>
    (durationMs / unitMs).toLocaleString(language, { style: 'unit', unit, unitDisplay: 'long' });
  if (durationMs < HOUR_MS) return formatInUnit('minute', MINUTE_MS);
  if (durationMs <= DAY_MS) return formatInUnit('hour', HOUR_MS);
  return formatInUnit('day', DAY_MS);
}
