import { MINUTE_MS, type Clock } from '../../src/clock.js';

/** nextWeekday ranges from 0 (Sunday) to 6, and selects a day 1 to 7 days after the seed. */
type DemoDay = { daysAgo: number } | { daysAhead: number } | { nextWeekday: number };

/** A time relative to the seed. localTime has the format "19:30". */
export type DemoTime = { minutesAgo: number } | (DemoDay & { localTime: string });

export interface DemoClock extends Clock {
  setTime(time: DemoTime): void;
  advance(durationMs: number): void;
  toTimestamp(time: DemoTime): string;
}

function getDayOffset(day: DemoDay, seedWeekday: number): number {
  if ('daysAgo' in day) return -day.daysAgo;
  if ('daysAhead' in day) return day.daysAhead;
  const offset = day.nextWeekday - seedWeekday;
  return offset > 0 ? offset : offset + 7;
}

function toEpochMs(time: DemoTime, seedTimeMs: number): number {
  if ('minutesAgo' in time) return seedTimeMs - time.minutesAgo * MINUTE_MS;
  const [hours, minutes] = time.localTime.split(':');
  const date = new Date(seedTimeMs);
  date.setDate(date.getDate() + getDayOffset(time, date.getDay()));
  date.setHours(Number(hours), Number(minutes), 0, 0);
  return date.getTime();
}

export function createDemoClock(): DemoClock {
  const seedTimeMs = Date.now();
  let nowMs = seedTimeMs;
  return {
    now: () => nowMs,
    toTimestamp: (time) => new Date(toEpochMs(time, seedTimeMs)).toISOString(),
    setTime(time) {
      nowMs = toEpochMs(time, seedTimeMs);
    },
    advance(durationMs) {
      nowMs += durationMs;
    },
  };
}
