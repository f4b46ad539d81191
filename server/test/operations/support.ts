import { cp } from 'node:fs/promises';
import supertest from 'supertest';
import { createBackup, type Backup } from '../../src/backup/create-backup.js';
import { createTestPost, type TestUser } from '../support/factories.js';
import { uploadTestPhoto } from '../support/photos.js';
import { createTemporaryDirectory } from '../support/directories.js';
import { startTestServer, type TestServer } from '../support/test-server.js';

export const DISK_FULL_ERROR = Object.assign(new Error('no space left on device'), {
  code: 'ENOSPC',
});

export async function createPhotoPost(author: TestUser) {
  return createTestPost(author, { photoPaths: [await uploadTestPhoto(author)] });
}

export async function createTestBackup({ config, clock }: TestServer, outputDirectory?: string) {
  return createBackup(
    config.dataDirectory,
    outputDirectory ?? (await createTemporaryDirectory()),
    clock,
  );
}

/** Copies backup into an empty directory, starts a server on it, and points user at that server. */
export async function restoreBackup(backup: Backup, user: TestUser) {
  const dataDirectory = await createTemporaryDirectory();
  await cp(backup.directory, dataDirectory, { recursive: true });
  const server = await startTestServer({ DATA_DIRECTORY: dataDirectory });
  const api = supertest.agent(server.url).auth(user.sessionToken, { type: 'bearer' });
  return { server, user: { ...user, api, serverUrl: server.url } };
}
