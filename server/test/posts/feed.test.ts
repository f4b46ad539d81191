import { chunk, range } from 'es-toolkit';
import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { getTimestamp } from '../../src/clock.js';
import {
  createTestBuilding,
  createTestPost,
  leaveBuilding,
  startServerWithBuilding,
  updateMembershipRow,
} from '../support/factories.js';
import { fetchAllPages } from '../support/pages.js';

describe('GET /feed', () => {
  it("shows a neighbor's post with its author", async () => {
    const { admin, resident } = await startServerWithBuilding();
    await createTestPost(resident, { text: 'Line 1\nLine 2' });

    const { body } = await admin.api.get('/feed');

    expect(body.items).toMatchObject([
      { text: 'Line 1\nLine 2', author: { displayName: 'Test Resident', apartmentLabel: '1A' } },
    ]);
  });

  it('omits the posts of another building', async () => {
    const { server, resident } = await startServerWithBuilding();
    await createTestPost((await createTestBuilding(server)).admin);

    const { body } = await resident.api.get('/feed');

    expect(body).toMatchObject({ items: [], nextCursor: null });
  });

  it.each([20, 41])('lists %i posts newest first, 20 a page', async (postCount) => {
    const { resident } = await startServerWithBuilding();
    const postIds = range(postCount).map(() => randomUUID());
    for (const id of postIds) await createTestPost(resident, { id });

    expect(await fetchAllPages(resident, '/feed', 'id')).toEqual(chunk(postIds.toReversed(), 20));
  });

  it('keeps the next page stable when a post is published', async () => {
    const { resident } = await startServerWithBuilding();
    for (const index of range(21)) await createTestPost(resident, { text: `Post ${index}` });
    const { body: firstPage } = await resident.api.get('/feed');
    await createTestPost(resident);

    const { body } = await resident.api.get('/feed').query({ cursor: firstPage.nextCursor });

    expect(body.items).toMatchObject([{ text: 'Post 0' }]);
  });

  it.each(['left', 'removed'] as const)(
    'anonymizes an author with the status %s',
    async (status) => {
      const { server, admin, resident } = await startServerWithBuilding();
      await createTestPost(resident);
      await updateMembershipRow(server, resident.membershipId, { status });

      const { body } = await admin.api.get('/feed');

      expect(body.items[0].author).toEqual({ status: 'former' });
    },
  );

  it('marks an author whose account is deleted', async () => {
    const { server, admin, resident } = await startServerWithBuilding();
    await createTestPost(resident);
    await leaveBuilding(resident);
    const changes = { deletion_requested_at: getTimestamp(server.clock) };
    await server.db.runAsSystem((system) => system.update('users', { id: resident.id }, changes));

    const { body } = await admin.api.get('/feed');

    expect(body.items[0].author).toEqual({ status: 'deleted' });
  });
});
