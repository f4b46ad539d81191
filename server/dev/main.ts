import { once } from 'es-toolkit';
import { systemClock } from '../src/clock.js';
import { openDatabase } from '../src/db/database.js';
import { createLogger } from '../src/logger.js';
import { createSmtpMailer } from '../src/mail/mailer.js';
import { createSocketPushSender } from '../src/push/socket-push-sender.js';
import { createRealtime } from '../src/realtime/realtime.js';
import { createServer } from '../src/server.js';
import { createDevConfig } from './config.js';
import { seedDemoDataOnce } from './demo/seed.js';
import { createFakePushSender, type RecordedPush } from './fake-push-sender.js';
import { startInbox } from './inbox/inbox.js';
import { parseDevSettings } from './settings.js';
import { printBanner, printMail } from './terminal.js';

const settings = parseDevSettings(process.env);
const sentPushes: RecordedPush[] = [];
const inbox = await startInbox(settings, printMail, () => sentPushes.toReversed());
const config = createDevConfig(settings, inbox.smtpUrl);
const logger = createLogger('warn');

await seedDemoDataOnce(config, logger);

const db = await openDatabase(config.dataDirectory);
const realtime = createRealtime();
const pushSender = createFakePushSender(
  createSocketPushSender({ db, realtime, clock: systemClock }),
  sentPushes,
);
const server = createServer({
  config,
  logger,
  db,
  realtime,
  pushSender,
  mailer: createSmtpMailer(config),
  clock: systemClock,
});
await server.listen();

// One Ctrl-C can deliver two signals: the terminal's, and the one that a parent process forwards.
const stopServers = once(async () => {
  await server.close();
  await inbox.close();
});
for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => void stopServers());

await printBanner(settings);
