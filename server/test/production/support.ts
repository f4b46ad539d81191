import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import supertest from 'supertest';
import { onTestFinished } from 'vitest';
import { findSignInToken } from '../../dev/inbox/mail-text.js';
import { startSmtpServer } from '../../dev/inbox/smtp-server.js';
import { SERVER_DIRECTORY, startProductionProcess } from '../../dev/production-process.js';
import type { Mail } from '../../src/mail/mailer.js';
import { decideRequest, type TestUser } from '../support/factories.js';
import { createTemporaryDirectory } from '../support/directories.js';
import { TEST_ENVIRONMENT } from '../support/test-server.js';

/** Starts the built entry and an SMTP server, and stops both when the current test ends. */
export async function startProductionServer(environment: NodeJS.ProcessEnv = {}) {
  const mails: Mail[] = [];
  const smtpServer = await startSmtpServer((mail) => mails.push(mail));
  onTestFinished(() => smtpServer.close());

  const dataDirectory = environment.DATA_DIRECTORY ?? (await createTemporaryDirectory());
  const serverProcess = await startProductionProcess({
    ...TEST_ENVIRONMENT,
    SMTP_URL: smtpServer.url,
    DATA_DIRECTORY: dataDirectory,
    ...environment,
  });
  onTestFinished(async () => {
    await serverProcess.stop('SIGKILL');
  });
  return { ...serverProcess, dataDirectory, mails };
}

type ProductionServer = Awaited<ReturnType<typeof startProductionServer>>;

export async function signInFromMail(
  { url, mails }: ProductionServer,
  email: string,
): Promise<TestUser> {
  await supertest(url).post('/auth/link').send({ email }).expect(204);
  const token = findSignInToken(mails.findLast((mail) => mail.to === email)?.text ?? '');
  const { body } = await supertest(url).post('/auth/verify').send({ token }).expect(200);
  const api = supertest.agent(url).auth(body.sessionToken, { type: 'bearer' });
  return { id: body.userId, email, sessionToken: body.sessionToken, api, serverUrl: url };
}

async function createUser(server: ProductionServer, email: string, displayName: string) {
  const user = await signInFromMail(server, email);
  await user.api.put('/me/profile').send({ displayName, apartmentLabel: '1A' }).expect(200);
  return user;
}

/** Signs two users in: admin creates a building, resident joins it, and admin approves. */
export async function createNeighbors(server: ProductionServer) {
  const admin = await createUser(server, 'admin@example.org', 'Test Admin');
  const resident = await createUser(server, 'resident@example.org', 'Test Resident');
  const { body: building } = await admin.api
    .post('/buildings')
    .send({ name: 'Rue Test 12', addressLine: 'Lyon' })
    .expect(200);
  const { body: membership } = await resident.api
    .post('/join')
    .send({ inviteCode: building.inviteCode })
    .expect(200);
  await decideRequest(admin, membership.id, 'approve').expect(200);
  return { admin, resident };
}

/** Runs an npm script with DATA_DIRECTORY as its only setting. */
export function runScript(script: string, args: string[], dataDirectory: string) {
  return promisify(execFile)(
    'npm',
    ['run', '--silent', '--no-update-notifier', script, '--', ...args],
    {
      cwd: SERVER_DIRECTORY,
      env: { PATH: process.env.PATH, DATA_DIRECTORY: dataDirectory },
    },
  );
}
