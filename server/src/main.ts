import { systemClock } from './clock.js';
import { runCommand } from './commands/run-command.js';
import { parseConfig } from './config.js';
import { openDatabase } from './db/database.js';
import { createLogger } from './logger.js';
import { createSmtpMailer } from './mail/mailer.js';
import { createSocketPushSender } from './push/socket-push-sender.js';
import { createRealtime } from './realtime/realtime.js';
import { createServer } from './server.js';

await runCommand(async () => {
  const config = parseConfig(process.env);
  const logger = createLogger('info');
  const db = await openDatabase(config.dataDirectory);
  const realtime = createRealtime();
  const server = createServer({
    config,
    db,
    realtime,
    logger,
    mailer: createSmtpMailer(config),
    pushSender: createSocketPushSender({ db, realtime, clock: systemClock }),
    clock: systemClock,
  });

  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.once(signal, () => {
      logger.info({ signal }, 'Shutting down');
      void server.close();
    });
  }

  logger.info({ host: config.host, port: await server.listen() }, 'Listening');
});
