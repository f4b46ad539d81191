import { describe, expect, it, vi } from 'vitest';
import { getConnection } from '../support/connection.js';
import { createTestActivity, listFeedIds, POST_VARIANTS } from '../support/content.js';
import {
  createTestPost,
  createTestResident,
  startServerWithBuilding,
  type TestUser,
} from '../support/factories.js';
import { uploadTestPhoto } from '../support/photos.js';
import type { TestServer } from '../support/test-server.js';

/** Knex prepares one statement per query. */
async function countFeedQueries(server: TestServer, user: TestUser, filter: string) {
  const prepare = vi.spyOn(await getConnection(server), 'prepare');
  await listFeedIds(user, { filter });
  const queryCount = prepare.mock.calls.length;
  prepare.mockRestore();
  return queryCount;
}

describe('GET /feed', () => {
  it.each(['all', 'events', 'polls'])(
    'runs as many queries for a full %s feed as for an empty one',
    async (filter) => {
      const { server, building, admin } = await startServerWithBuilding();
      await server.context.tasks.waitUntilIdle();
      const expectedQueryCount = await countFeedQueries(server, admin, filter);
      for (const fields of POST_VARIANTS) {
        const author = await createTestResident(server, building);
        await createTestPost(author, fields);
        await createTestPost(author, { ...fields, photoPaths: [await uploadTestPhoto(author)] });
        await createTestActivity(author, admin);
      }
      await server.context.tasks.waitUntilIdle();

      const queryCount = await countFeedQueries(server, admin, filter);

      expect(queryCount).toBeGreaterThan(0);
      expect(queryCount).toBe(expectedQueryCount);
    },
  );
});
