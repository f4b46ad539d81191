import { once } from 'node:events';
import { SMTPServer } from 'smtp-server';
import { afterEach, describe, expect, it, onTestFinished, vi } from 'vitest';
import { startSmtpServer } from '../../dev/inbox/smtp-server.js';
import { isLoopbackUrl, parseConfig } from '../../src/config.js';
import { createSmtpMailer, type Mail } from '../../src/mail/mailer.js';
import { matchError } from '../support/errors.js';
import {
  createTestApplicant,
  decideRequest,
  getMe,
  startServerWithBuilding,
} from '../support/factories.js';
import { startTestServer, TEST_ENVIRONMENT, type TestServer } from '../support/test-server.js';

vi.mock('../../src/config.js', { spy: true });

const MAIL = { to: 'user@example.org', subject: 'Subject', text: 'Text', html: '<p>Text</p>' };

function createMailer(smtpUrl: string) {
  return createSmtpMailer(parseConfig({ ...TEST_ENVIRONMENT, SMTP_URL: smtpUrl }));
}

async function startRelayWithoutTls() {
  const mails: Mail[] = [];
  const { url, close } = await startSmtpServer((mail) => mails.push(mail));
  onTestFinished(close);
  return { url, mails };
}

/** Sends the mail of server to an SMTP relay that is down until startRelay is called. */
async function connectStoppedRelay(server: TestServer) {
  const { url, close } = await startSmtpServer(vi.fn());
  await close();
  server.mailer.send = createMailer(url).send;

  async function startRelay() {
    const { port, hostname } = new URL(url);
    const relay = new SMTPServer({
      disabledCommands: ['AUTH', 'STARTTLS'],
      disableReverseLookup: true,
    });
    onTestFinished(() => new Promise<void>((resolve) => relay.close(resolve)));
    await once(relay.listen(Number(port), hostname), 'listening');
  }
  return { startRelay };
}

function postSignInLink(server: TestServer) {
  return server.api.post('/auth/link').send({ email: MAIL.to });
}

describe('SMTP without TLS', () => {
  afterEach(() => void vi.mocked(isLoopbackUrl).mockReset());

  it('is accepted on loopback', async () => {
    const relay = await startRelayWithoutTls();

    await createMailer(relay.url).send(MAIL);

    expect(relay.mails).toMatchObject([{ to: MAIL.to }]);
  });

  it('is refused on another host', async () => {
    const relay = await startRelayWithoutTls();
    vi.mocked(isLoopbackUrl).mockReturnValue(false);

    await expect(createMailer(relay.url).send(MAIL)).rejects.toMatchObject({ code: 'ETLS' });
    expect(relay.mails).toEqual([]);
  });
});

describe('an SMTP outage', () => {
  it('returns 503 for a sign-in link', async () => {
    const server = await startTestServer();
    await connectStoppedRelay(server);

    expect(await postSignInLink(server)).toMatchObject(matchError(503, 'mail_unavailable'));
  });

  it('keeps a decision whose notification mail fails', async () => {
    const { server, building, admin } = await startServerWithBuilding();
    const applicant = await createTestApplicant(server, building);
    await connectStoppedRelay(server);

    await decideRequest(admin, applicant.membershipId, 'approve').expect(200);
    await server.context.tasks.waitUntilIdle();

    expect((await getMe(applicant)).membership.status).toBe('approved');
  });

  it('ends without a restart when the relay is back', async () => {
    const server = await startTestServer();
    const { startRelay } = await connectStoppedRelay(server);
    await postSignInLink(server).expect(503);

    await startRelay();

    await postSignInLink(server).expect(204);
  });
});
