import { describe, expect, it } from 'vitest';
import { addReaction, startServerWithPost } from '../support/content.js';

describe('reactions', () => {
  it('counts a repeated reaction once', async () => {
    const { admin, postId } = await startServerWithPost();
    await addReaction(admin, postId);

    const { body } = await addReaction(admin, postId);

    expect(body).toMatchObject({ reactionCount: 1, hasReacted: true });
  });

  it("removes only the caller's reaction", async () => {
    const { admin, resident, postId } = await startServerWithPost();
    await addReaction(admin, postId);
    await addReaction(resident, postId);

    const { body } = await admin.api.delete(`/posts/${postId}/reaction`);

    expect(body).toMatchObject({ reactionCount: 1, hasReacted: false });
  });
});
