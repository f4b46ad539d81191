import { randomUUID } from 'node:crypto';
import { describe, expect, it, vi } from 'vitest';
import { DAY_MS } from '../../src/clock.js';
import { writePhotoFiles } from '../../src/modules/media/files.js';
import { startServerWithConversation } from '../support/chat.js';
import { getConnection } from '../support/connection.js';
import { listFeedIds, publishPost, startServerWithPost } from '../support/content.js';
import { matchError } from '../support/errors.js';
import { startServerWithBuilding } from '../support/factories.js';
import { fetchAllPages } from '../support/pages.js';
import { createTestImage, uploadFile } from '../support/photos.js';
import { sendTestMessage } from '../support/sockets.js';
import type { TestServer } from '../support/test-server.js';
import { DISK_FULL_ERROR } from './support.js';

vi.mock('../../src/modules/media/files.js', { spy: true });

const STORAGE_UNAVAILABLE = matchError(503, 'storage_unavailable');
/** Exceeds one database page, so that storing it grows the file. */
const LONG_TEXT = '🏠'.repeat(2000);

/** Makes each write that grows the database fail with SQLITE_FULL, until freeSpace is called. */
async function fillDatabase(server: TestServer) {
  const connection = await getConnection(server);
  // SQLite raises a lower maximum to the current page count.
  connection.pragma('max_page_count=1');
  return { freeSpace: () => connection.pragma('max_page_count=1000000') };
}

describe('a full disk', () => {
  it('returns 503 for a post', async () => {
    const { server, resident } = await startServerWithBuilding();
    await fillDatabase(server);

    expect(await publishPost(resident, { text: LONG_TEXT })).toMatchObject(STORAGE_UNAVAILABLE);
  });

  it('refuses a message with storage_unavailable', async () => {
    const { server, adminSocket, conversationId } = await startServerWithConversation();
    await fillDatabase(server);

    const result = await sendTestMessage(adminSocket, conversationId, { text: LONG_TEXT });

    expect(result).toMatchObject(STORAGE_UNAVAILABLE.body);
  });

  it('serves a read although last_used_at cannot be written', async () => {
    const { server, resident } = await startServerWithBuilding();
    const connection = await getConnection(server);
    connection.function('throw_disk_full', () => {
      throw DISK_FULL_ERROR;
    });
    connection.exec(
      'CREATE TEMP TRIGGER fail_write BEFORE UPDATE ON main.sessions BEGIN SELECT throw_disk_full(); END',
    );
    server.clock.advance(DAY_MS);

    expect((await resident.api.get('/feed')).status).toBe(200);
  });

  it('returns 503 for an upload', async () => {
    const { resident } = await startServerWithBuilding();
    vi.mocked(writePhotoFiles).mockRejectedValueOnce(DISK_FULL_ERROR);

    const response = await uploadFile(resident, await createTestImage().jpeg().toBuffer());

    expect(response).toMatchObject(STORAGE_UNAVAILABLE);
  });

  it('serves the acknowledged posts after a failed write', async () => {
    const { server, resident, postId } = await startServerWithPost();
    await fillDatabase(server);
    await publishPost(resident, { text: LONG_TEXT }).expect(503);

    expect(await listFeedIds(resident)).toEqual([postId]);
  });

  it('stores a retried message once space is free, without a restart', async () => {
    const { server, resident, adminSocket, conversationId } = await startServerWithConversation();
    const message = { id: randomUUID(), text: LONG_TEXT };
    await sendTestMessage(adminSocket, conversationId, { text: 'First' });
    const { freeSpace } = await fillDatabase(server);
    await sendTestMessage(adminSocket, conversationId, message);

    freeSpace();
    await sendTestMessage(adminSocket, conversationId, message);

    const pages = await fetchAllPages(
      resident,
      `/conversations/${conversationId}/messages`,
      'text',
    );
    expect(pages).toEqual([[LONG_TEXT, 'First']]);
  });
});
