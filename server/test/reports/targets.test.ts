import { describe, expect, it } from 'vitest';
import {
  createTestComment,
  EVENT,
  listComments,
  POLL,
  startServerWithPost,
} from '../support/content.js';
import { matchError, matchFieldError } from '../support/errors.js';
import { createTestConversation, createTestResident, type TestUser } from '../support/factories.js';
import { listReports, reportPost } from '../support/moderation.js';
import { fetchAllPages } from '../support/pages.js';
import { connectSocket, sendTestMessage } from '../support/sockets.js';

function createReport(reporter: TestUser, targetType: string, targetId: string) {
  return reporter.api.post('/reports').send({ targetType, targetId });
}

async function deleteReportedContent(admin: TestUser) {
  const [report] = await listReports(admin);
  return admin.api.post(`/reports/${report?.id}/resolution`).send({ resolution: 'delete' });
}

/** Starts a server whose neighbor has written one comment, and two messages to the resident. */
async function startServerWithTargets() {
  const fixture = await startServerWithPost();
  const { server, building, resident, postId } = fixture;
  const neighbor = await createTestResident(server, building, {
    displayName: 'Max',
    bio: 'Rude bio',
  });
  const comment = await createTestComment(neighbor, postId, { text: 'Rude comment' });
  const conversationId = await createTestConversation(neighbor, resident);
  const socket = await connectSocket(neighbor);
  await sendTestMessage(socket, conversationId, { text: 'Private message' });
  const { message } = await sendTestMessage(socket, conversationId, { text: 'Rude message' });
  const targetIds = { comment: comment.id, message: message.id as string, user: neighbor.id };
  return { ...fixture, neighbor, conversationId, targetIds };
}

describe.each([
  ['comment', 'Rude comment'],
  ['message', 'Rude message'],
  ['user', 'Max\nRude bio'],
] as const)('a report of a %s', (targetType, snapshotText) => {
  it('shows the snapshot to admins', async () => {
    const { admin, resident, neighbor, targetIds } = await startServerWithTargets();

    await createReport(resident, targetType, targetIds[targetType]).expect(200);

    expect(await listReports(admin)).toMatchObject([
      { targetType, snapshotText, reportedPerson: { userId: neighbor.id } },
    ]);
  });

  it('loses the snapshot when the reported account is deleted', async () => {
    const { admin, resident, neighbor, targetIds } = await startServerWithTargets();
    await createReport(resident, targetType, targetIds[targetType]).expect(200);

    await neighbor.api.delete('/me').expect(204);

    expect(await listReports(admin)).toMatchObject([{ snapshotText: null }]);
  });
});

describe('a report of a post', () => {
  it.each([
    {
      kind: 'event',
      text: '',
      event: { ...EVENT, location: 'Roof' },
      snapshotText: 'Courtyard drinks\nRoof',
    },
    { kind: 'poll', text: 'Color?', poll: POLL, snapshotText: 'Color?\nBlue\nGreen' },
  ])('shows all the text of the $kind', async ({ snapshotText, ...fields }) => {
    const { admin, postId } = await startServerWithPost(fields);

    await reportPost(admin, postId).expect(200);

    expect(await listReports(admin)).toMatchObject([{ snapshotText }]);
  });
});

describe('chat privacy', () => {
  it('returns 404 for a report of a message of another conversation', async () => {
    const { admin, targetIds } = await startServerWithTargets();

    expect(await createReport(admin, 'message', targetIds.message)).toMatchObject(
      matchError(404, 'not_found'),
    );
  });

  it('hides the conversation of a reported message from admins', async () => {
    const { admin, resident, conversationId, targetIds } = await startServerWithTargets();

    await createReport(resident, 'message', targetIds.message).expect(200);

    expect(await admin.api.get(`/conversations/${conversationId}/messages`)).toMatchObject(
      matchError(404, 'not_found'),
    );
  });
});

describe('the delete resolution', () => {
  it('deletes the reported comment', async () => {
    const { admin, resident, postId, targetIds } = await startServerWithTargets();
    await createReport(resident, 'comment', targetIds.comment).expect(200);

    await deleteReportedContent(admin);

    expect(await listComments(resident, postId)).toEqual([]);
  });

  it('erases only the reported message', async () => {
    const { admin, resident, conversationId, targetIds } = await startServerWithTargets();
    await createReport(resident, 'message', targetIds.message).expect(200);

    await deleteReportedContent(admin);

    expect(
      await fetchAllPages(resident, `/conversations/${conversationId}/messages`, 'text'),
    ).toEqual([[null, 'Private message']]);
  });

  it('returns 400 for a reported user', async () => {
    const { admin, resident, targetIds } = await startServerWithTargets();
    await createReport(resident, 'user', targetIds.user).expect(200);

    expect(await deleteReportedContent(admin)).toMatchObject(matchFieldError('resolution'));
  });
});
