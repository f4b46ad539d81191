import Sqlite from 'better-sqlite3';
import { fdatasyncSync } from 'node:fs';
import { open } from 'node:fs/promises';
import { openConnection } from './connection.js';
import type { MediaRow } from './rows.js';

const PAGES_PER_STEP = 256;

/** Overwrites snapshotFilename with one committed state of the database. Blocks no writer. */
export async function writeSnapshot(filename: string, snapshotFilename: string): Promise<void> {
  const snapshotFile = await open(snapshotFilename, 'w', 0o600);
  const source = new Sqlite(filename, { fileMustExist: true });
  try {
    // Without an open read transaction, each write of the server would restart the copy.
    source.exec('BEGIN; SELECT count(*) FROM sqlite_schema');
    await source.backup(snapshotFilename, {
      // One large flush at the end would hold up the server's commits on the same disk.
      progress() {
        fdatasyncSync(snapshotFile.fd);
        return PAGES_PER_STEP;
      },
    });
  } finally {
    source.close();
    await snapshotFile.close();
  }
}

/**
 * Deletes the rows of unattached and deleted photos, whose files can be incomplete, and resolves
 * to the paths of the remaining photos.
 */
export async function retainAttachedPhotos(snapshotFilename: string): Promise<string[]> {
  const knex = openConnection(snapshotFilename);
  try {
    // In WAL mode, any reader of the backup would create -wal and -shm files beside it.
    await knex.raw('PRAGMA journal_mode=DELETE');
    await knex('media').whereNull('attached_at').orWhereNotNull('deleted_at').delete();
    return await knex<MediaRow>('media').pluck('path');
  } finally {
    await knex.destroy();
  }
}
