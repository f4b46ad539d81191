import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { matchError, matchFieldError } from '../support/errors.js';
import {
  createTestBuilding,
  createTestPost,
  startServerWithBuilding,
  updateMembershipRow,
} from '../support/factories.js';
import { connectSocket, getReceivedEvents, getReceivedPayloads } from '../support/sockets.js';

describe('POST /posts', () => {
  it('accepts 2,000 emoji', async () => {
    const { resident } = await startServerWithBuilding();
    const text = '😂'.repeat(2000);

    expect(await createTestPost(resident, { text })).toMatchObject({ text });
  });

  it('refuses 2,001 emoji', async () => {
    const { resident } = await startServerWithBuilding();

    const response = await resident.api
      .post('/posts')
      .send({ id: randomUUID(), text: '😂'.repeat(2001) });

    expect(response).toMatchObject(matchFieldError('text'));
  });

  it('returns the stored post for a repeated id', async () => {
    const { resident } = await startServerWithBuilding();
    const post = await createTestPost(resident);

    expect(await createTestPost(resident, { id: post.id, text: 'Retry' })).toEqual(post);
  });

  it("returns 409 for the id of another author's post", async () => {
    const { admin, resident } = await startServerWithBuilding();
    const { id } = await createTestPost(admin);

    const response = await resident.api.post('/posts').send({ id, text: 'Hello' });

    expect(response).toMatchObject(matchError(409, 'id_conflict', { field: 'id' }));
  });
});

describe('post:new', () => {
  it('reaches a neighbor once, even after a retry', async () => {
    const { admin, resident } = await startServerWithBuilding();
    const socket = await connectSocket(resident);

    const { id } = await createTestPost(admin);
    await createTestPost(admin, { id });

    expect(await getReceivedPayloads(socket, 'post:new')).toMatchObject([{ id }]);
  });

  it.each(['pending', 'rejected', 'removed', 'left'] as const)(
    'does not reach a connected user whose membership is %s',
    async (status) => {
      const { server, admin, resident } = await startServerWithBuilding();
      const socket = await connectSocket(resident);
      await updateMembershipRow(server, resident.membershipId, { status });

      await createTestPost(admin);

      expect(await getReceivedEvents(socket)).toEqual([]);
    },
  );

  it('does not reach another building', async () => {
    const { server, admin } = await startServerWithBuilding();
    const socket = await connectSocket((await createTestBuilding(server)).admin);

    await createTestPost(admin);

    expect(await getReceivedEvents(socket)).toEqual([]);
  });
});
