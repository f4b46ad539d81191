import { describe, expect, it } from 'vitest';
import { listFeedIds, publishPost, startServerWithPost } from '../support/content.js';
import { matchFieldError } from '../support/errors.js';
import {
  createTestPost,
  createTestUser,
  requestSignInLink,
  signIn,
  startServerWithBuilding,
} from '../support/factories.js';
import { startTestServer } from '../support/test-server.js';

describe.each([
  ['zero-width characters', '\u200B \u200D\u2060'],
  ['a Hangul filler', '\u3164'],
  ['a blank Braille pattern', '\u2800'],
  ['control characters', '\u0007\u202E'],
])('text made of %s', (_title, text) => {
  it('is refused as a display name', async () => {
    const user = await signIn(await startTestServer());

    const response = await user.api
      .put('/me/profile')
      .send({ displayName: text, apartmentLabel: '1A' });

    expect(response).toMatchObject(matchFieldError('displayName'));
  });

  it('is refused as a post', async () => {
    const { resident } = await startServerWithBuilding();

    expect(await publishPost(resident, { text })).toMatchObject(matchFieldError('text'));
  });
});

describe('an invisible character', () => {
  it('is kept in an emoji sequence', async () => {
    const { resident } = await startServerWithBuilding();
    const text = '👩\u200D🔧 ❤\uFE0F';

    expect(await createTestPost(resident, { text })).toMatchObject({ text });
  });

  it('is ignored by search', async () => {
    const { resident, postId } = await startServerWithPost({ text: 'Haus\u00ADmeister' });

    expect(await listFeedIds(resident, { q: 'hausmeister' })).toEqual([postId]);
  });

  it('is ignored in an invite code', async () => {
    const { server, building } = await startServerWithBuilding();
    const user = await createTestUser(server);

    const response = await user.api
      .post('/join')
      .send({ inviteCode: `\u200E${building.inviteCode}` });

    expect(response.body).toMatchObject({ status: 'pending' });
  });

  it('is ignored in a sign-in code', async () => {
    const server = await startTestServer();
    const email = 'marie@example.org';
    const { code } = await requestSignInLink(server, email);

    const response = await server.api
      .post('/auth/verify')
      .send({ email, code: `\u202A${code}\u202C` });

    expect(response.status).toBe(200);
  });
});
