import type { Logger } from 'pino';
import type { Config } from '../../src/config.js';
import type { Context } from '../../src/context.js';
import { openDatabase } from '../../src/db/database.js';
import { createBackgroundTasks } from '../../src/jobs/background-tasks.js';
import type { Mail } from '../../src/mail/mailer.js';
import { createRealtime } from '../../src/realtime/realtime.js';
import { createDemoClock, type DemoClock } from './clock.js';

export interface SeedContext extends Context {
  clock: DemoClock;
  sentMails: Mail[];
}

/** Creates a service context with a settable clock, no rate limit and no mail delivery. */
export async function createSeedContext(config: Config, logger: Logger): Promise<SeedContext> {
  const sentMails: Mail[] = [];
  return {
    config,
    logger,
    sentMails,
    db: await openDatabase(config.dataDirectory),
    realtime: createRealtime(),
    clock: createDemoClock(),
    tasks: createBackgroundTasks(logger),
    rateLimiter: { consume: () => Promise.resolve() },
    pushSender: { register: () => Promise.resolve(), send: () => Promise.resolve(true) },
    mailer: {
      send(mail) {
        sentMails.push(mail);
        return Promise.resolve();
      },
    },
  };
}
