import { MINUTE_MS } from '../clock.js';
import type { Context } from '../context.js';
import { sendEventReminders } from '../modules/events/notifications.js';
import { sendUnreadReminders } from '../modules/notifications/unread-reminders.js';
import { runCleanup } from './cleanup.js';

const JOBS = [
  { name: 'cleanup', intervalMs: 15 * MINUTE_MS, run: runCleanup },
  { name: 'unreadReminders', intervalMs: MINUTE_MS, run: sendUnreadReminders },
  { name: 'eventReminders', intervalMs: MINUTE_MS, run: sendEventReminders },
];

/** Runs each job now and then at its interval. Returns a function that stops the schedule. */
export function scheduleJobs(context: Context): () => void {
  const intervals = JOBS.map(({ name, intervalMs, run }) => {
    let isRunning = false;
    function startJob(): void {
      if (isRunning) return;
      isRunning = true;
      context.tasks.start(name, () => run(context).finally(() => (isRunning = false)));
    }
    startJob();
    return setInterval(startJob, intervalMs);
  });
  return () => intervals.forEach(clearInterval);
}
