import { describe, expect, it } from 'vitest';
import { getTimestamp } from '../../src/clock.js';
import { getPost, publishPost, startServerWithPost } from '../support/content.js';
import { matchFieldError } from '../support/errors.js';
import { startServerWithBuilding, type TestUser } from '../support/factories.js';

function setHelpResolved(user: TestUser, postId: string, isResolved: boolean) {
  return user.api.put(`/posts/${postId}/help-status`).send({ isResolved });
}

describe('help posts', () => {
  it.each(['helpRequest', 'helpOffer'])('lets the author resolve a %s', async (kind) => {
    const { server, admin, resident, postId } = await startServerWithPost({ kind });

    await setHelpResolved(resident, postId, true).expect(200);

    expect(await getPost(admin, postId)).toMatchObject({
      kind,
      resolvedAt: getTimestamp(server.clock),
    });
  });

  it('lets the author reopen a request', async () => {
    const { resident, postId } = await startServerWithPost({ kind: 'helpRequest' });
    await setHelpResolved(resident, postId, true).expect(200);

    const { body } = await setHelpResolved(resident, postId, false);

    expect(body.resolvedAt).toBeNull();
  });

  it('returns 400 for resolving a plain post', async () => {
    const { resident, postId } = await startServerWithPost();

    expect(await setHelpResolved(resident, postId, true)).toMatchObject(matchFieldError('id'));
  });

  it('returns 400 for a request without text', async () => {
    const { resident } = await startServerWithBuilding();

    expect(await publishPost(resident, { kind: 'helpRequest', text: '' })).toMatchObject(
      matchFieldError('text'),
    );
  });
});
