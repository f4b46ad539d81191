import Sqlite from 'better-sqlite3';
import { mkdir, readdir, stat, symlink } from 'node:fs/promises';
import path from 'node:path';
import { describe, expect, it, vi } from 'vitest';
import { getDatabasePath } from '../../src/db/database.js';
import { retainAttachedPhotos } from '../../src/db/snapshot.js';
import { deletePhotoFiles } from '../../src/modules/media/files.js';
import { RETENTION_MS } from '../../src/retention.js';
import { startServerWithBuilding } from '../support/factories.js';
import { createTemporaryDirectory } from '../support/directories.js';
import { startTestServer } from '../support/test-server.js';
import { createPhotoPost, createTestBackup, DISK_FULL_ERROR } from './support.js';

vi.mock('../../src/db/snapshot.js', { spy: true });

describe('createBackup', () => {
  it.each(['.', 'backups/daily', '..backups'])('refuses %s in the data directory', async (name) => {
    const server = await startTestServer();

    const backup = createTestBackup(server, path.join(server.config.dataDirectory, name));

    await expect(backup).rejects.toThrow('must be outside DATA_DIRECTORY');
  });

  it('refuses a symbolic link into the data directory', async () => {
    const server = await startTestServer();
    const linkPath = path.join(await createTemporaryDirectory(), 'link');
    await symlink(server.config.dataDirectory, linkPath);

    const backup = createTestBackup(server, path.join(linkPath, 'backups'));

    await expect(backup).rejects.toThrow('must be outside DATA_DIRECTORY');
  });

  it('grants permissions to the owner only', async () => {
    const { server, resident } = await startServerWithBuilding();
    await createPhotoPost(resident);

    const { directory } = await createTestBackup(server);

    const names = ['.', ...(await readdir(directory, { recursive: true }))];
    const stats = await Promise.all(names.map((name) => stat(path.join(directory, name))));
    expect(new Set(stats.map(({ mode }) => mode & 0o777))).toEqual(new Set([0o700, 0o600]));
  });

  it('writes a database that a reader opens without -wal and -shm files', async () => {
    const { directory } = await createTestBackup(await startTestServer());

    new Sqlite(getDatabasePath(directory), { readonly: true }).exec('SELECT * FROM users').close();

    expect(await readdir(directory)).toEqual(['palier.sqlite']);
  });

  it('names the copy as incomplete until it has finished', async () => {
    const outputDirectory = await createTemporaryDirectory();
    let names: string[] = [];
    vi.mocked(retainAttachedPhotos).mockImplementationOnce(async () => {
      names = await readdir(outputDirectory);
      return [];
    });

    await createTestBackup(await startTestServer(), outputDirectory);

    expect(names).toEqual(['incomplete-palier-2027-01-11T09-00-00.000Z']);
  });

  it('deletes a copy that has failed', async () => {
    const outputDirectory = await createTemporaryDirectory();
    vi.mocked(retainAttachedPhotos).mockRejectedValueOnce(DISK_FULL_ERROR);

    const backup = createTestBackup(await startTestServer(), outputDirectory);

    await expect(backup).rejects.toBe(DISK_FULL_ERROR);
    expect(await readdir(outputDirectory)).toEqual([]);
  });

  it('reports a photo that the data directory has lost', async () => {
    const { server, resident } = await startServerWithBuilding();
    const [photo] = (await createPhotoPost(resident)).photos;
    await deletePhotoFiles(server.config.dataDirectory, photo.path);

    const backup = await createTestBackup(server);

    expect(backup.missingPhotoPaths).toEqual([photo.path]);
  });

  it.each([
    { name: 'palier-2027-01-11T09-00-00.000Z', isKept: false },
    { name: 'incomplete-palier-2027-01-11T09-00-00.000Z', isKept: false },
    { name: 'palier-2027-01-11T09-00-00.001Z', isKept: true },
    { name: 'palier-2027-01-11T09-00-00.000Z-copy', isKept: true },
    { name: 'other-2020-01-01T00-00-00.000Z', isKept: true },
  ])('prunes only its own expired copies: $name is kept: $isKept', async ({ name, isKept }) => {
    const server = await startTestServer();
    const outputDirectory = await createTemporaryDirectory();
    await mkdir(path.join(outputDirectory, name));
    server.clock.advance(RETENTION_MS.backup);

    await createTestBackup(server, outputDirectory);

    expect((await readdir(outputDirectory)).includes(name)).toBe(isKept);
  });
});
