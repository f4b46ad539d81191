import supertest from 'supertest';
import { onTestFinished } from 'vitest';
import { createFakePushSender } from '../../dev/fake-push-sender.js';
import { parseConfig } from '../../src/config.js';
import { openDatabase } from '../../src/db/database.js';
import { createLogger } from '../../src/logger.js';
import { createSocketPushSender } from '../../src/push/socket-push-sender.js';
import { createRealtime } from '../../src/realtime/realtime.js';
import { createServer } from '../../src/server.js';
import { createDataDirectory } from './directories.js';
import { createFakeClock, createFakeMailer } from './fakes.js';

export const TEST_ENVIRONMENT = {
  PUBLIC_URL: 'https://palier.example',
  SMTP_URL: 'smtp://127.0.0.1:2525',
  MAIL_FROM: 'Palier <no-reply@palier.example>',
  OPERATOR_NAME: 'Test Operator',
  OPERATOR_EMAIL: 'operator@palier.example',
  PORT: '0',
};

/** Starts a server on an empty database, and stops it when the current test ends. */
export async function startTestServer(environment: NodeJS.ProcessEnv = {}) {
  const config = parseConfig({
    ...TEST_ENVIRONMENT,
    DATA_DIRECTORY: await createDataDirectory(),
    ...environment,
  });
  const clock = createFakeClock();
  const mailer = createFakeMailer();
  const logLines: string[] = [];
  const logger = createLogger('info', { write: (line) => logLines.push(line) });
  const db = await openDatabase(config.dataDirectory);
  const realtime = createRealtime();
  const pushSender = createFakePushSender(createSocketPushSender({ db, realtime, clock }));
  const server = createServer({ config, db, realtime, mailer, pushSender, clock, logger });
  const url = `http://127.0.0.1:${await server.listen()}`;
  onTestFinished(() => server.close());
  const { context } = server;
  return { url, api: supertest(url), context, config, db, clock, mailer, pushSender, logLines };
}

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;
