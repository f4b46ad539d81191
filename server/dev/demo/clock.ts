import { MINUTE_MS, type Clock } from '../../src/clock.js';

/** A time before the seed. localTime has the format "19:30". */
export type DemoTime = { minutesAgo: number } | { daysAgo: number; localTime: string };

export interface DemoClock extends Clock {
  setTime(time: DemoTime): void;
  advance(durationMs: number): void;
}

function toEpochMs(time: DemoTime, seedTimeMs: number): number {
  if ('minutesAgo' in time) return seedTimeMs - time.minutesAgo * MINUTE_MS;
  const [hours, minutes] = time.localTime.split(':');
  const date = new Date(seedTimeMs);
  date.setDate(date.getDate() - time.daysAgo);
  date.setHours(Number(hours), Number(minutes));
  return date.getTime();
}

export function createDemoClock(): DemoClock {
  const seedTimeMs = Date.now();
  let nowMs = seedTimeMs;
  return {
    now: () => nowMs,
    setTime(time) {
      nowMs = toEpochMs(time, seedTimeMs);
    },
    advance(durationMs) {
      nowMs += durationMs;
    },
  };
}
