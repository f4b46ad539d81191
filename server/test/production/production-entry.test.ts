import { exec } from 'node:child_process';
import { promisify } from 'node:util';
import supertest from 'supertest';
import { beforeAll, describe, expect, it } from 'vitest';
import { SERVER_DIRECTORY } from '../../dev/production-process.js';
import { createTestConversation, createTestPost, getMe } from '../support/factories.js';
import { connectSocket, getReceivedPayloads, sendTestMessage } from '../support/sockets.js';
import { createTemporaryDirectory } from '../support/directories.js';
import { createNeighbors, runScript, signInFromMail, startProductionServer } from './support.js';

beforeAll(async () => {
  await promisify(exec)('npm run build', { cwd: SERVER_DIRECTORY });
});

describe('the production entry', () => {
  it('signs a user in with the link that it sends over SMTP', async () => {
    const server = await startProductionServer();

    const user = await signInFromMail(server, 'user@example.org');

    const { body: me } = await user.api.get('/me').expect(200);
    expect(me.user.email).toBe('user@example.org');
  });

  it('lists an approved applicant in the directory', async () => {
    const { admin, resident } = await createNeighbors(await startProductionServer());

    const { body: directory } = await resident.api.get('/directory').expect(200);

    expect(directory.items).toMatchObject([{ userId: admin.id }, { userId: resident.id }]);
  });

  it('shows a post in the feed of a neighbor', async () => {
    const { admin, resident } = await createNeighbors(await startProductionServer());

    const post = await createTestPost(admin);

    const { body: feed } = await resident.api.get('/feed').expect(200);
    expect(feed.items).toMatchObject([{ id: post.id, text: post.text }]);
  });

  it('delivers a message to the socket of a neighbor', async () => {
    const { admin, resident } = await createNeighbors(await startProductionServer());
    const conversationId = await createTestConversation(admin, resident);
    const adminSocket = await connectSocket(admin);
    const residentSocket = await connectSocket(resident);

    await sendTestMessage(adminSocket, conversationId, { text: 'Welcome' });

    const messages = await getReceivedPayloads(residentSocket, 'message:new');
    expect(messages).toMatchObject([{ senderId: admin.id, text: 'Welcome' }]);
  });

  it.each([
    { variable: 'PUBLIC_URL', value: 'http://palier.example' },
    { variable: 'SMTP_URL', value: undefined },
  ])('exits with code 1 and names $variable when it is $value', async ({ variable, value }) => {
    await expect(startProductionServer({ [variable]: value })).rejects.toThrow(
      new RegExp(`exited with code 1.*Invalid environment.*${variable}`, 's'),
    );
  });

  it('prints one line and no stack when PORT is in use', async () => {
    const { port } = await startProductionServer();

    await expect(startProductionServer({ PORT: String(port) })).rejects.toThrow(
      /exited with code 1.*\n.*address already in use.*\n$/,
    );
  });

  it('exits with code 0 on SIGTERM while a socket is open', async () => {
    const server = await startProductionServer();
    await connectSocket(await signInFromMail(server, 'user@example.org'));

    const exitCode = await server.stop('SIGTERM');

    expect(exitCode).toBe(0);
  });

  it('keeps its data across a restart', async () => {
    const server = await startProductionServer();
    const { resident } = await createNeighbors(server);
    const post = await createTestPost(resident);

    await server.stop();
    const restartedServer = await startProductionServer({ DATA_DIRECTORY: server.dataDirectory });

    const { body: feed } = await supertest(restartedServer.url)
      .get('/feed')
      .auth(resident.sessionToken, { type: 'bearer' })
      .expect(200);
    expect(feed.items).toEqual([post]);
  });
});

describe('the operator commands', () => {
  it('backup prints a directory from which a server starts', async () => {
    const server = await startProductionServer();
    const user = await signInFromMail(server, 'user@example.org');
    const outputDirectory = await createTemporaryDirectory();

    const { stdout } = await runScript('backup', [outputDirectory], server.dataDirectory);

    const { url } = await startProductionServer({ DATA_DIRECTORY: stdout.trim() });
    await supertest(url).get('/me').auth(user.sessionToken, { type: 'bearer' }).expect(200);
  });

  it('appoint-admin promotes a resident while the server runs', async () => {
    const server = await startProductionServer();
    const { resident } = await createNeighbors(server);

    await runScript('appoint-admin', [resident.email.toUpperCase()], server.dataDirectory);

    expect((await getMe(resident)).membership.role).toBe('admin');
  });

  it.each([
    { script: 'backup', args: [], message: /^Usage: npm run backup -- <directory>\n$/ },
    { script: 'appoint-admin', args: ['a', 'b'], message: /^Usage: .* <email>\n$/ },
    { script: 'appoint-admin', args: ['user'], message: /^user is not an email address\n$/ },
    { script: 'appoint-admin', args: ['a@example.org'], message: /^DATA_DIRECTORY .* database\n$/ },
  ])('$script $args prints only $message', async ({ script, args, message }) => {
    const result = runScript(script, args, await createTemporaryDirectory());

    await expect(result).rejects.toMatchObject({ code: 1, stderr: expect.stringMatching(message) });
  });
});
