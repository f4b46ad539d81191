import express, { type Express } from 'express';
import { once } from 'node:events';
import http from 'node:http';
import type { RecordedPush } from '../fake-push-sender.js';
import { LOOPBACK_ADDRESS } from '../network.js';
import type { DevSettings } from '../settings.js';
import { toInboxMail, type InboxMail } from './inbox-mail.js';
import { renderInboxPage } from './page.js';
import { startSmtpServer } from './smtp-server.js';

function createInboxApp(mails: InboxMail[], listPushes: () => RecordedPush[]): Express {
  const app = express();
  app.get('/', (_request, response) => {
    response.send(renderInboxPage(mails, listPushes()));
  });
  app.get('/api/mails', (request, response) => {
    const { to } = request.query;
    response.json(
      typeof to === 'string' ? mails.filter((mail) => mail.to === to.toLowerCase()) : mails,
    );
  });
  app.get('/api/pushes', (request, response) => {
    const { userId } = request.query;
    const pushes = listPushes();
    response.json(
      typeof userId === 'string' ? pushes.filter((push) => push.userId === userId) : pushes,
    );
  });
  return app;
}

/** Keeps mails in memory, newest first. It listens on loopback only: its mails grant sign-in. */
export async function startInbox(
  { inboxPort, previewUrl }: DevSettings,
  onMail: (mail: InboxMail) => void,
  listPushes: () => RecordedPush[],
) {
  const mails: InboxMail[] = [];
  const smtpServer = await startSmtpServer((mail) => {
    const inboxMail = toInboxMail(mail, previewUrl);
    mails.unshift(inboxMail);
    onMail(inboxMail);
  });
  const httpServer = http.createServer(createInboxApp(mails, listPushes));
  await once(httpServer.listen(inboxPort, LOOPBACK_ADDRESS), 'listening');

  return {
    smtpUrl: smtpServer.url,
    async close() {
      httpServer.close();
      httpServer.closeAllConnections();
      await smtpServer.close();
    },
  };
}
