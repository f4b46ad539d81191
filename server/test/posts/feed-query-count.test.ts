import Sqlite from 'better-sqlite3';
import { describe, expect, it, vi } from 'vitest';
import { createTestActivity, listFeedIds, POST_VARIANTS } from '../support/content.js';
import {
  createTestPost,
  createTestResident,
  startServerWithBuilding,
  type TestUser,
} from '../support/factories.js';
import { uploadTestPhoto } from '../support/photos.js';

/** Knex prepares one statement per query. */
async function countFeedQueries(user: TestUser, filter: string) {
  const prepare = vi.spyOn(Sqlite.prototype, 'prepare');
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
      const expectedQueryCount = await countFeedQueries(admin, filter);
      for (const fields of POST_VARIANTS) {
        const author = await createTestResident(server, building);
        await createTestPost(author, fields);
        await createTestPost(author, { ...fields, photoPaths: [await uploadTestPhoto(author)] });
        await createTestActivity(author, admin);
      }
      await server.context.tasks.waitUntilIdle();

      const queryCount = await countFeedQueries(admin, filter);

      expect(queryCount).toBeGreaterThan(0);
      expect(queryCount).toBe(expectedQueryCount);
    },
  );
});
