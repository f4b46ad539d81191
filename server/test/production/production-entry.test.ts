import { exec } from 'node:child_process';
import { promisify } from 'node:util';
import supertest from 'supertest';
import { beforeAll, describe, expect, it } from 'vitest';
import { SERVER_DIRECTORY } from '../../dev/production-process.js';
import { createTestConversation, createTestPost } from '../support/factories.js';
import { connectSocket, getReceivedPayloads, sendTestMessage } from '../support/sockets.js';
import { createNeighbors, signInFromMail, startProductionServer } from './support.js';

describe('the production entry', () => {
  beforeAll(async () => {
    await promisify(exec)('npm run build', { cwd: SERVER_DIRECTORY });
  });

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
