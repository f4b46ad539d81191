import { chunk, range } from 'es-toolkit';
import { describe, expect, it } from 'vitest';
import { SECOND_MS } from '../../src/clock.js';
import { startServerWithConversation } from '../support/chat.js';
import { matchError, matchFieldError } from '../support/errors.js';
import {
  createTestApplicant,
  createTestBuilding,
  createTestConversation,
  createTestResident,
  leaveBuilding,
  startServerWithBuilding,
} from '../support/factories.js';
import { fetchAllPages } from '../support/pages.js';
import { sendTestMessage } from '../support/sockets.js';

describe('POST /conversations', () => {
  it('returns one conversation when both members open it in parallel', async () => {
    const { admin, resident } = await startServerWithBuilding();

    const [firstId, secondId] = await Promise.all([
      createTestConversation(admin, resident),
      createTestConversation(resident, admin),
    ]);

    expect(secondId).toBe(firstId);
  });

  it("returns 400 for the caller's own id", async () => {
    const { resident } = await startServerWithBuilding();

    const response = await resident.api.post('/conversations').send({ userId: resident.id });

    expect(response).toMatchObject(matchFieldError('userId'));
  });

  it('returns 404 for a resident of another building', async () => {
    const { server, resident } = await startServerWithBuilding();
    const otherBuilding = await createTestBuilding(server);

    await resident.api.post('/conversations').send({ userId: otherBuilding.admin.id }).expect(404);
  });

  it('returns 404 for an applicant', async () => {
    const { server, building, admin } = await startServerWithBuilding();
    const applicant = await createTestApplicant(server, building);

    await admin.api.post('/conversations').send({ userId: applicant.id }).expect(404);
  });

  it('returns 403 for a former resident', async () => {
    const { admin, resident } = await startServerWithBuilding();
    await leaveBuilding(resident);

    const response = await admin.api.post('/conversations').send({ userId: resident.id });

    expect(response).toMatchObject(matchError(403, 'cannot_message'));
  });
});

describe('GET /conversations', () => {
  it('omits a conversation without a message', async () => {
    const { admin } = await startServerWithConversation();

    const { body } = await admin.api.get('/conversations');

    expect(body.items).toEqual([]);
  });

  it('shows the neighbor and the last message', async () => {
    const { admin, resident, adminSocket, conversationId } = await startServerWithConversation();
    await sendTestMessage(adminSocket, conversationId);
    const { message } = await sendTestMessage(adminSocket, conversationId);

    const { body } = await resident.api.get('/conversations');

    expect(body.items).toMatchObject([{ neighbor: { userId: admin.id }, lastMessage: message }]);
  });

  it('anonymizes a neighbor who left', async () => {
    const { admin, resident, adminSocket, conversationId } = await startServerWithConversation();
    await sendTestMessage(adminSocket, conversationId);
    await leaveBuilding(resident);

    const { body } = await admin.api.get('/conversations');

    expect(body.items[0].neighbor).toEqual({ status: 'former' });
  });

  it('lists 50 conversations a page, most recent message first', async () => {
    const { server, building, admin, adminSocket } = await startServerWithConversation();
    const neighbors = await Promise.all(range(51).map(() => createTestResident(server, building)));
    const ids = await Promise.all(neighbors.map((user) => createTestConversation(admin, user)));
    for (const id of ids.toReversed()) {
      await sendTestMessage(adminSocket, id);
      server.clock.advance(SECOND_MS);
    }

    expect(await fetchAllPages(admin, '/conversations', 'id')).toEqual(chunk(ids, 50));
  });
});

describe.each(['/conversations/:id', '/conversations/:id/messages'])('GET %s', (path) => {
  it('returns 404 to an admin who is not a member', async () => {
    const { server, building, admin, resident } = await startServerWithBuilding();
    const id = await createTestConversation(resident, await createTestResident(server, building));

    const response = await admin.api.get(path.replace(':id', id));

    expect(response).toMatchObject(matchError(404, 'not_found'));
  });

  it('stays readable after the neighbor leaves', async () => {
    const { admin, resident, conversationId } = await startServerWithConversation();
    await leaveBuilding(resident);

    await admin.api.get(path.replace(':id', conversationId)).expect(200);
  });
});
