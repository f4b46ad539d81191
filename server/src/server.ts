import { once } from 'node:events';
import http from 'node:http';
import type { AddressInfo } from 'node:net';
import type { Context, Dependencies } from './context.js';
import { createHttpApp } from './http/app.js';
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
  };
  const httpServer = http.createServer(createHttpApp(context));
  acceptSockets(context, httpServer);

  return {
    context,
    async listen() {
      await once(httpServer.listen(config.port, config.host), 'listening');
      return (httpServer.address() as AddressInfo).port;
    },
    async close() {
      const timeout = setTimeout(() => httpServer.closeAllConnections(), SHUTDOWN_TIMEOUT_MS);
      // Also closes httpServer.
      await realtime.io.close();
      clearTimeout(timeout);
      await db.close();
    },
  };
}
