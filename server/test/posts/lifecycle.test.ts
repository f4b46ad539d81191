import { describe, expect, it } from 'vitest';
import { DAY_MS } from '../../src/clock.js';
import { runCleanup } from '../../src/jobs/cleanup.js';
import {
  createTestInfoEntry,
  getPost,
  listComments,
  listFeedIds,
  pinPost,
  POST_VARIANTS,
  startServerWithActivity,
} from '../support/content.js';
import {
  createTestPost,
  leaveBuilding,
  startServerWithBuilding,
  type TestBuilding,
  type TestUser,
} from '../support/factories.js';
import { removeMember, reportPost } from '../support/moderation.js';
import { fetchAllPages } from '../support/pages.js';
import { listRows } from '../support/storage.js';

const CHILD_TABLES = [
  'comments',
  'reactions',
  'events',
  'rsvps',
  'polls',
  'poll_options',
  'votes',
] as const;

type Member = TestBuilding['admin'];

const deleteAccount = (user: TestUser) => user.api.delete('/me').expect(204);

describe('a retry with the same id', () => {
  it.each(POST_VARIANTS)('returns the stored $kind, even after its date', async (fields) => {
    const { server, resident } = await startServerWithBuilding();
    const post = await createTestPost(resident, fields);
    server.clock.advance(7 * DAY_MS);

    expect(await createTestPost(resident, { ...fields, id: post.id })).toEqual(post);
    expect(await listFeedIds(resident)).toEqual([post.id]);
  });
});

describe.each<[string, (resident: Member, admin: Member) => Promise<unknown>]>([
  ['former', (resident, admin) => removeMember(admin, resident.membershipId)],
  ['deleted', deleteAccount],
])('a %s resident', (status, endMembership) => {
  it('is anonymous on each kind of post', async () => {
    const { admin, resident } = await startServerWithBuilding();
    for (const fields of POST_VARIANTS) await createTestPost(resident, fields);

    await endMembership(resident, admin);

    expect(await fetchAllPages(admin, '/feed', 'author')).toEqual([
      POST_VARIANTS.map(() => ({ status })),
    ]);
  });

  it('is anonymous on a comment', async () => {
    const { admin, resident, eventId } = await startServerWithActivity();

    await endMembership(resident, admin);

    expect((await listComments(admin, eventId))[0]?.author).toEqual({ status });
  });

  it('is no longer going to an event', async () => {
    const { admin, resident, eventId } = await startServerWithActivity();

    await endMembership(resident, admin);

    expect(await fetchAllPages(admin, `/posts/${eventId}/attendees`, 'userId')).toEqual([[]]);
    expect(await getPost(admin, eventId)).toMatchObject({ event: { goingCount: 0 } });
  });

  it('changes no poll total, which would reveal the vote', async () => {
    const { admin, resident, pollId } = await startServerWithActivity();

    await endMembership(resident, admin);

    expect((await getPost(admin, pollId)).poll?.options).toMatchObject([
      { voteCount: 0 },
      { voteCount: 1 },
    ]);
  });
});

describe('erasure', () => {
  it('unlinks a deleted account from reactions, RSVPs and votes', async () => {
    const { server, resident } = await startServerWithActivity();

    await deleteAccount(resident);

    expect(await listRows(server, 'reactions')).toEqual([]);
    expect(await listRows(server, 'rsvps')).toEqual([]);
    expect(await listRows(server, 'votes')).toMatchObject([{ user_id: null }]);
  });

  it('deletes every child row of a deleted post', async () => {
    const { server, admin, eventId, pollId } = await startServerWithActivity();

    for (const id of [eventId, pollId]) await admin.api.delete(`/posts/${id}`).expect(204);

    for (const table of CHILD_TABLES) expect(await listRows(server, table), table).toEqual([]);
  });

  it('deletes every kind of content of a building 30 days after it is archived', async () => {
    const { server, admin, resident, eventId } = await startServerWithActivity();
    for (const fields of POST_VARIANTS) await createTestPost(resident, fields);
    await createTestInfoEntry(admin);
    await pinPost(admin, eventId).expect(200);
    await reportPost(resident, eventId).expect(200);
    await deleteAccount(resident);
    await leaveBuilding(admin);
    server.clock.advance(30 * DAY_MS);

    await runCleanup(server.context);

    for (const table of [
      ...CHILD_TABLES,
      'posts',
      'info_entries',
      'reports',
      'buildings',
    ] as const) {
      expect(await listRows(server, table), table).toEqual([]);
    }
  });
});
