import type { Logger } from 'pino';
import type { Clock } from './clock.js';
import type { Config } from './config.js';
import type { Database } from './db/database.js';
import type { BackgroundTasks } from './jobs/background-tasks.js';
import type { Mailer } from './mail/mailer.js';
import type { PushSender } from './push/push-sender.js';
import type { RateLimiter } from './rate-limiter.js';
import type { Realtime } from './realtime/realtime.js';

/** What an entry point passes to createServer. */
export interface Dependencies {
  config: Config;
  db: Database;
  mailer: Mailer;
  pushSender: PushSender;
  realtime: Realtime;
  clock: Clock;
  logger: Logger;
}

/** The first argument of every service function. */
export interface Context extends Dependencies {
  rateLimiter: RateLimiter;
  tasks: BackgroundTasks;
}
