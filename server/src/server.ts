import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { setTimeout } from 'node:timers/promises';
import type { Context, Dependencies } from './context.js';
import { createHttpApp } from './http/app.js';
import { createHttpServer } from './http/http-server.js';
import { createBackgroundTasks } from './jobs/background-tasks.js';
import { scheduleJobs } from './jobs/schedule.js';
import { createRateLimiter } from './rate-limiter.js';
import { acceptSockets } from './realtime/accept-sockets.js';

const SHUTDOWN_TIMEOUT_MS = 10_000;

export interface Server {
  context: Context;
  /** Resolves to the bound port, which differs from config.port when that is 0. */
  listen(): Promise<number>;
  /** Stops accepting connections, waits for running requests, then closes the database. */
  close(): Promise<void>;
}

export function createServer(dependencies: Dependencies): Server {
  const { config, db, realtime } = dependencies;
  const context: Context = {
    ...dependencies,
    rateLimiter: createRateLimiter(config.rateLimitMultiplier),
    tasks: createBackgroundTasks(dependencies.logger),
  };
  const httpServer = createHttpServer(createHttpApp(context));
  acceptSockets(context, httpServer);
  let stopJobs: (() => void) | undefined;

  return {
    context,
    async listen() {
      await once(httpServer.listen(config.port, config.host), 'listening');
      stopJobs = scheduleJobs(context);
      return (httpServer.address() as AddressInfo).port;
    },
    async close() {
      stopJobs?.();
      // io.close also closes httpServer.
      const completion = realtime.io.close().then(() => context.tasks.waitUntilIdle());
      await Promise.race([completion, setTimeout(SHUTDOWN_TIMEOUT_MS, undefined, { ref: false })]);
      httpServer.closeAllConnections();
      await db.close();
    },
  };
}
