import { describe, expect, it } from 'vitest';
import { pinPost, sendComment, startServerWithPost } from '../support/content.js';
import { matchError } from '../support/errors.js';
import { reportPost } from '../support/moderation.js';
import { createTestImage, uploadFile } from '../support/photos.js';
import { exhaustLimit } from '../support/rate-limits.js';
import { startTestServer } from '../support/test-server.js';

const RATE_LIMITED = matchError(429, 'rate_limited', { retryAfterSeconds: expect.any(Number) });

describe('content rate limits', () => {
  it('limits comments per user', async () => {
    const { server, admin, postId } = await startServerWithPost();
    await exhaustLimit(server, 'commentPerUser', admin.id);

    expect(await sendComment(admin, postId)).toMatchObject(RATE_LIMITED);
  });

  it('limits uploads per user', async () => {
    const { server, admin } = await startServerWithPost();
    await exhaustLimit(server, 'uploadPerUser', admin.id);

    const response = await uploadFile(admin, await createTestImage().jpeg().toBuffer());

    expect(response).toMatchObject(RATE_LIMITED);
  });

  it('limits reports per user', async () => {
    const { server, admin, postId } = await startServerWithPost();
    await exhaustLimit(server, 'reportPerUser', admin.id);

    expect(await reportPost(admin, postId)).toMatchObject(RATE_LIMITED);
  });

  it('limits mailed notices per building', async () => {
    const { server, building, admin, postId } = await startServerWithPost();
    await exhaustLimit(server, 'noticeMailPerBuilding', building.id);

    expect(await pinPost(admin, postId, { shouldMail: true })).toMatchObject(RATE_LIMITED);
  });
});

describe('rate limits behind one proxy', () => {
  it.each([
    ['the limited client', '192.0.2.1', 429],
    ['another client', '192.0.2.2', 204],
    ['the limited client with its own X-Forwarded-For', '192.0.2.2, 192.0.2.1', 429],
  ])('answers %s (%s) with %i', async (_description, forwardedFor, expectedStatus) => {
    const server = await startTestServer({ TRUST_PROXY: '1' });
    await exhaustLimit(server, 'signInLinkPerIp', '192.0.2.1');

    await server.api
      .post('/auth/link')
      .set('X-Forwarded-For', forwardedFor)
      .send({ email: 'user@example.org' })
      .expect(expectedStatus);
  });
});
