import { describe, expect, it } from 'vitest';
import { startServerWithConversation } from '../support/chat.js';
import { matchError, matchFieldError } from '../support/errors.js';
import {
  createTestPost,
  createTestResident,
  startServerWithBuilding,
} from '../support/factories.js';
import { listReports, reportPost } from '../support/moderation.js';
import { connectSocket, getReceivedPayloads } from '../support/sockets.js';
import { listRows } from '../support/storage.js';

async function startServerWithReport() {
  const fixture = await startServerWithBuilding();
  const { server, building, admin, resident } = fixture;
  const author = await createTestResident(server, building);
  const post = await createTestPost(author);
  await reportPost(resident, post.id).expect(200, { operatorEmail: null });
  const [report] = await listReports(admin);
  const resolveReport = (resolution: string) =>
    admin.api.post(`/reports/${report?.id}/resolution`).send({ resolution });
  return { ...fixture, author, post, resolveReport };
}

describe('POST /reports', () => {
  it('keeps the reported text after an edit', async () => {
    const { admin, author, post } = await startServerWithReport();

    await author.api.put(`/posts/${post.id}`).send({ text: 'New' }).expect(200);

    expect(await listReports(admin)).toMatchObject([
      { targetId: post.id, reason: 'Spam', snapshotText: post.text },
    ]);
  });

  it('stores a repeated report once', async () => {
    const { admin, resident, post } = await startServerWithReport();

    await reportPost(resident, post.id).expect(200);

    expect(await listReports(admin)).toHaveLength(1);
  });

  it('refuses a report by the author', async () => {
    const { author, post } = await startServerWithReport();

    expect(await reportPost(author, post.id)).toMatchObject(matchFieldError('targetId'));
  });

  it('emits reports:changed to the admins', async () => {
    const { admin, resident, author } = await startServerWithReport();
    const post = await createTestPost(author);
    const socket = await connectSocket(admin);

    await reportPost(resident, post.id);

    expect(await getReceivedPayloads(socket, 'reports:changed')).toEqual([{}]);
  });

  it('hides the report from a reported admin', async () => {
    const { admin, resident, adminSocket } = await startServerWithConversation();
    const post = await createTestPost(admin);

    await reportPost(resident, post.id).expect(200);

    expect(await listReports(admin)).toEqual([]);
    expect(await getReceivedPayloads(adminSocket, 'reports:changed')).toEqual([]);
  });

  it('returns operatorEmail when the only admin is reported', async () => {
    const { server, admin, resident } = await startServerWithBuilding();
    const post = await createTestPost(admin);

    const { body } = await reportPost(resident, post.id);

    expect(body).toEqual({ operatorEmail: server.config.operatorEmail });
  });
});

describe('POST /reports/:id/resolution', () => {
  it.each([
    ['delete', 404],
    ['dismiss', 200],
  ])('after %s, the post returns %i', async (resolution, expectedStatus) => {
    const { admin, post, resolveReport } = await startServerWithReport();

    await resolveReport(resolution).expect(204);

    expect((await admin.api.get(`/posts/${post.id}`)).status).toBe(expectedStatus);
  });

  it.each([
    ['delete', 0],
    ['dismiss', 1],
  ])('%s leaves %i of two reports of a post open', async (resolution, expectedCount) => {
    const { admin, post, resolveReport } = await startServerWithReport();
    await reportPost(admin, post.id).expect(200);

    await resolveReport(resolution);

    expect(await listReports(admin)).toHaveLength(expectedCount);
  });

  it.each(['delete', 'dismiss'])('%s erases the snapshot', async (resolution) => {
    const { server, resolveReport } = await startServerWithReport();

    await resolveReport(resolution);

    expect(await listRows(server, 'reports')).toMatchObject([{ snapshot_text: null }]);
  });

  it('resolves a report whose post is already deleted', async () => {
    const { admin, author, post, resolveReport } = await startServerWithReport();
    await author.api.delete(`/posts/${post.id}`).expect(204);

    await resolveReport('delete').expect(204);

    expect(await listReports(admin)).toEqual([]);
  });

  it('returns 404 for a resolved report', async () => {
    const { resolveReport } = await startServerWithReport();
    await resolveReport('dismiss');

    const response = await resolveReport('delete');

    expect(response).toMatchObject(matchError(404, 'not_found'));
  });
});
