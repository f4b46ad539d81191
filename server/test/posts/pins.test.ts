import { range } from 'es-toolkit';
import { describe, expect, it } from 'vitest';
import { RATE_LIMITS } from '../../src/rate-limiter.js';
import { getPost, listFeedIds, pinPost, startServerWithPost } from '../support/content.js';
import { matchError } from '../support/errors.js';
import {
  createTestPost,
  leaveBuilding,
  startServerWithBuilding,
  type TestUser,
} from '../support/factories.js';
import { clearNotifications, listMails, updatePrefs } from '../support/notifications.js';
import { exhaustLimit } from '../support/rate-limits.js';

async function createPinnedPosts(admin: TestUser, postCount: number) {
  const postIds: string[] = [];
  while (postIds.length < postCount) {
    const { id } = await createTestPost(admin);
    await pinPost(admin, id).expect(200);
    postIds.push(id);
  }
  return postIds;
}

async function startServerWithNotice() {
  const fixture = await startServerWithBuilding();
  const postId: string = (await createTestPost(fixture.admin, { text: 'No water today' })).id;
  await clearNotifications(fixture.server);
  return { ...fixture, postId };
}

describe('pins', () => {
  it('lists only pinned posts, latest pin first', async () => {
    const { admin, resident } = await startServerWithPost();

    const postIds = await createPinnedPosts(admin, 3);

    expect(await listFeedIds(resident, { filter: 'pinned' })).toEqual(postIds.toReversed());
  });

  it('refuses a fourth pin', async () => {
    const { admin, postId } = await startServerWithPost();
    await createPinnedPosts(admin, 3);

    expect(await pinPost(admin, postId)).toMatchObject(matchError(409, 'too_many_pins'));
    expect(await getPost(admin, postId)).toMatchObject({ pinnedAt: null });
  });

  it.each([
    ['unpinned', '/pin'],
    ['deleted', ''],
  ])('accepts another pin once a post is %s', async (_title, pathSuffix) => {
    const { admin, postId } = await startServerWithPost();
    const [pinnedId] = await createPinnedPosts(admin, 3);

    await admin.api.delete(`/posts/${pinnedId}${pathSuffix}`);

    expect(await pinPost(admin, postId)).toMatchObject({ status: 200 });
  });
});

describe('notice mail', () => {
  it('goes once to each other resident, even after a retry', async () => {
    const { server, admin, resident, postId } = await startServerWithNotice();
    await pinPost(admin, postId, { shouldMail: true }).expect(200);

    await pinPost(admin, postId, { shouldMail: true }).expect(200);

    expect(await listMails(server)).toMatchObject([
      { to: resident.email, text: expect.stringContaining('No water today') },
    ]);
  });

  it('is not sent by default', async () => {
    const { server, admin, postId } = await startServerWithNotice();

    await pinPost(admin, postId).expect(200);

    expect(await listMails(server)).toEqual([]);
  });

  it.each<[string, (resident: TestUser, admin: TestUser) => Promise<unknown>]>([
    ['turned mail off', (resident) => updatePrefs(resident, { mail: false })],
    ['blocked the admin', (resident, admin) => resident.api.put(`/blocks/${admin.id}`).expect(204)],
    ['left', (resident) => leaveBuilding(resident)],
  ])('excludes a resident who %s', async (_title, excludeResident) => {
    const { server, admin, resident, postId } = await startServerWithNotice();
    await excludeResident(resident, admin);

    await pinPost(admin, postId, { shouldMail: true }).expect(200);

    expect(await listMails(server)).toEqual([]);
  });
});

describe('notice mail limit', () => {
  function repeatPinUpToLimit(admin: TestUser, postId: string) {
    const attempts = range(RATE_LIMITS.noticeMailPerBuilding.points);
    return Promise.all(attempts.map(() => pinPost(admin, postId, { shouldMail: true })));
  }

  it('does not count a refused pin', async () => {
    const { admin, postId } = await startServerWithNotice();
    const [pinnedId] = await createPinnedPosts(admin, 3);
    await repeatPinUpToLimit(admin, postId);
    await admin.api.delete(`/posts/${pinnedId}/pin`).expect(200);

    expect(await pinPost(admin, postId, { shouldMail: true })).toMatchObject({ status: 200 });
  });

  it('does not count a retry', async () => {
    const { admin, postId } = await startServerWithNotice();
    await repeatPinUpToLimit(admin, (await createTestPost(admin)).id);

    expect(await pinPost(admin, postId, { shouldMail: true })).toMatchObject({ status: 200 });
  });

  it('leaves the post unpinned once exceeded', async () => {
    const { server, building, admin, postId } = await startServerWithNotice();
    await exhaustLimit(server, 'noticeMailPerBuilding', building.id);

    await pinPost(admin, postId, { shouldMail: true }).expect(429);

    expect(await getPost(admin, postId)).toMatchObject({ pinnedAt: null });
  });
});
