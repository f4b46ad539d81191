import { readFile } from 'node:fs/promises';
import { describe, expect, it, vi } from 'vitest';
import { DAY_MS, MINUTE_MS } from '../../src/clock.js';
import { getDatabasePath } from '../../src/db/database.js';
import { runCleanup } from '../../src/jobs/cleanup.js';
import { PHOTO_SIZES } from '../../src/modules/media/files.js';
import { startServerWithConversation } from '../support/chat.js';
import {
  createTestPost,
  leaveBuilding,
  signIn,
  startServerWithBuilding,
} from '../support/factories.js';
import { reportPost } from '../support/moderation.js';
import { createTestAvatar, uploadTestPhoto } from '../support/photos.js';
import { sendTestMessage } from '../support/sockets.js';
import { listMediaFiles, listRows, readDataDirectory } from '../support/storage.js';
import { startTestServer, type TestServer } from '../support/test-server.js';

async function startServerWithDeletedAccount() {
  const { server, resident, residentSocket, conversationId } = await startServerWithConversation();
  await createTestAvatar(resident);
  await createTestPost(resident, { photoPaths: [await uploadTestPhoto(resident)] });
  await sendTestMessage(residentSocket, conversationId, {
    photoPath: await uploadTestPhoto(resident),
  });
  await resident.api.delete('/me').expect(204);
  return { server, email: resident.email };
}

/** Rejects one later runAsSystem call, after successCount calls have committed. */
function interruptTransactions({ db }: TestServer, successCount: number) {
  const { runAsSystem } = db;
  const spy = vi.spyOn(db, 'runAsSystem');
  for (let index = 0; index < successCount; index++) spy.mockImplementationOnce(runAsSystem);
  spy.mockRejectedValueOnce(new Error('Interrupted'));
}

describe('runCleanup', () => {
  it.each([
    ['sign_in_links', 30 * MINUTE_MS],
    ['sign_in_failures', DAY_MS],
    ['media', DAY_MS],
    ['sessions', 180 * DAY_MS],
  ] as const)('deletes a row of %s after exactly %i ms', async (table, retentionMs) => {
    const server = await startTestServer();
    const user = await signIn(server);
    await uploadTestPhoto(user, 'avatar');
    await server.api.post('/auth/verify').send({ email: user.email, code: '00000000' });

    server.clock.advance(retentionMs - 1);
    await runCleanup(server.context);
    expect(await listRows(server, table)).toHaveLength(1);

    server.clock.advance(1);
    await runCleanup(server.context);
    expect(await listRows(server, table)).toEqual([]);
  });

  it('deletes the files of unattached uploads only', async () => {
    const { server, resident } = await startServerWithBuilding();
    await createTestPost(resident, { photoPaths: [await uploadTestPhoto(resident)] });
    const expectedFiles = await listMediaFiles(server);
    await uploadTestPhoto(resident);
    server.clock.advance(DAY_MS);

    await runCleanup(server.context);

    expect(await listMediaFiles(server)).toEqual(expectedFiles);
  });

  it.each([
    [29, 1],
    [30, 0],
  ])(
    'after %i days, leaves %i archived building with its content',
    async (dayCount, expectedCount) => {
      const { server, admin, resident, residentSocket, conversationId } =
        await startServerWithConversation();
      await reportPost(admin, (await createTestPost(resident)).id);
      await sendTestMessage(residentSocket, conversationId, {
        photoPath: await uploadTestPhoto(resident),
      });
      await leaveBuilding(resident);
      await leaveBuilding(admin);
      server.clock.advance(dayCount * DAY_MS);

      await runCleanup(server.context);

      for (const table of ['buildings', 'posts', 'messages', 'reports', 'media'] as const) {
        expect(await listRows(server, table)).toHaveLength(expectedCount);
      }
      expect(await listMediaFiles(server)).toHaveLength(expectedCount * PHOTO_SIZES.length);
    },
  );

  it.each([0, 2, 3, 4, 6, 7])(
    'erases a deleted account after a run that stopped at transaction %i',
    async (successCount) => {
      const { server, email } = await startServerWithDeletedAccount();
      interruptTransactions(server, successCount);
      await expect(runCleanup(server.context)).rejects.toThrow('Interrupted');

      await runCleanup(server.context);

      expect(await listRows(server, 'media')).toEqual([]);
      expect(await listMediaFiles(server)).toEqual([]);
      expect((await readDataDirectory(server)).includes(email)).toBe(false);
    },
  );

  it('leaves the database file unchanged when repeated', async () => {
    const { server } = await startServerWithDeletedAccount();
    await runCleanup(server.context);
    const databasePath = getDatabasePath(server.config.dataDirectory);
    const expectedBytes = await readFile(databasePath);

    await runCleanup(server.context);

    expect((await readFile(databasePath)).equals(expectedBytes)).toBe(true);
  });

  it('rewrites the account tables once per deletion', async () => {
    const { server } = await startServerWithDeletedAccount();
    const rewriteTables = vi.spyOn(server.db, 'rewriteTables');

    await runCleanup(server.context);
    await runCleanup(server.context);

    expect(rewriteTables).toHaveBeenCalledOnce();
  });
});
