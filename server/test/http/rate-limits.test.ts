import { range } from 'es-toolkit';
import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { RATE_LIMITS } from '../../src/rate-limiter.js';
import { startServerWithConversation } from '../support/chat.js';
import { matchError } from '../support/errors.js';
import {
  createTestResident,
  createTestUser,
  startServerWithBuilding,
} from '../support/factories.js';
import { CLIENT_IP, exhaustLimit } from '../support/rate-limits.js';
import { sendTestMessage } from '../support/sockets.js';
import { startTestServer, type TestServer } from '../support/test-server.js';

/** Returns the environment in which rule allows exactly actionCount actions. */
function createLimitEnvironment(rule: keyof typeof RATE_LIMITS, actionCount: number) {
  return { RATE_LIMIT_MULTIPLIER: String(actionCount / RATE_LIMITS[rule].points) };
}

function postSignInLink(server: TestServer) {
  return server.api.post('/auth/link').send({ email: `${randomUUID()}@example.org` });
}

const RATE_LIMITED = matchError(429, 'rate_limited', { retryAfterSeconds: expect.any(Number) });

describe('rate limits', () => {
  it('lets 60 residents sign up and join from one IP address', async () => {
    const { server, building } = await startServerWithBuilding();

    const signUps = Promise.all(range(60).map(() => createTestResident(server, building)));

    await expect(signUps).resolves.toHaveLength(60);
  });

  it('limits sign-in links per IP address, scaled by RATE_LIMIT_MULTIPLIER', async () => {
    const server = await startTestServer(createLimitEnvironment('signInLinkPerIp', 1));
    await postSignInLink(server).expect(204);

    expect(await postSignInLink(server)).toMatchObject(RATE_LIMITED);
  });

  it.each([
    ['0', 429],
    ['1', 204],
  ])(
    'with TRUST_PROXY=%s, returns %i for a new X-Forwarded-For value',
    async (trustProxy, expectedStatus) => {
      const server = await startTestServer({
        ...createLimitEnvironment('signInLinkPerIp', 1),
        TRUST_PROXY: trustProxy,
      });
      await postSignInLink(server).expect(204);

      await postSignInLink(server).set('X-Forwarded-For', '192.0.2.1').expect(expectedStatus);
    },
  );

  it('limits verifications per IP address', async () => {
    const server = await startTestServer();
    await exhaustLimit(server, 'verificationPerIp', CLIENT_IP);

    expect(await server.api.post('/auth/verify').send({ token: 'a' })).toMatchObject(RATE_LIMITED);
  });

  it('limits join attempts per user', async () => {
    const server = await startTestServer();
    const user = await createTestUser(server);
    await exhaustLimit(server, 'joinPerUser', user.id);

    expect(await user.api.post('/join').send({ inviteCode: 'K7MP4XRD' })).toMatchObject(
      RATE_LIMITED,
    );
  });

  it('limits join attempts per IP address', async () => {
    const server = await startTestServer();
    const user = await createTestUser(server);
    await exhaustLimit(server, 'joinPerIp', CLIENT_IP);

    expect(await user.api.post('/join').send({ inviteCode: 'K7MP4XRD' })).toMatchObject(
      RATE_LIMITED,
    );
  });

  it('limits posts per user', async () => {
    const { server, resident } = await startServerWithBuilding();
    await exhaustLimit(server, 'postPerUser', resident.id);

    const response = await resident.api.post('/posts').send({ id: randomUUID(), text: 'Hello' });

    expect(response).toMatchObject(RATE_LIMITED);
  });

  it('limits messages per user', async () => {
    const { server, admin, adminSocket, conversationId } = await startServerWithConversation();
    await exhaustLimit(server, 'messagePerUser', admin.id);

    expect(await sendTestMessage(adminSocket, conversationId)).toMatchObject(RATE_LIMITED.body);
  });
});
