import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { createTestInfoEntry, saveInfoEntry } from '../support/content.js';
import { matchFieldError } from '../support/errors.js';
import { startServerWithBuilding, type TestUser } from '../support/factories.js';
import { fetchAllPages } from '../support/pages.js';
import { connectSocket, getReceivedPayloads } from '../support/sockets.js';

async function listTitles(user: TestUser) {
  return (await fetchAllPages(user, '/building/info', 'title')).flat();
}

describe('building info', () => {
  it('replaces the entry of a repeated id, at the same position', async () => {
    const { admin, resident } = await startServerWithBuilding();
    const id = await createTestInfoEntry(admin);
    await createTestInfoEntry(admin, { title: 'Caretaker' });

    await saveInfoEntry(admin, id, { title: 'Recycling' }).expect(200);

    expect(await listTitles(resident)).toEqual(['Recycling', 'Caretaker']);
  });

  it('omits a deleted entry', async () => {
    const { admin, resident } = await startServerWithBuilding();
    const id = await createTestInfoEntry(admin);

    await admin.api.delete(`/building/info/${id}`).expect(204);

    expect(await listTitles(resident)).toEqual([]);
  });

  it('emits info:changed', async () => {
    const { admin, resident } = await startServerWithBuilding();
    const socket = await connectSocket(resident);

    await createTestInfoEntry(admin);

    expect(await getReceivedPayloads(socket, 'info:changed')).toEqual([{}]);
  });

  it.each(['title', 'text'])('returns 400 for a blank %s', async (field) => {
    const { admin } = await startServerWithBuilding();

    expect(await saveInfoEntry(admin, randomUUID(), { [field]: ' ' })).toMatchObject(
      matchFieldError(field),
    );
  });
});
