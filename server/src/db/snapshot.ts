import { writeFile } from 'node:fs/promises';
import { openConnection } from './connection.js';
import type { MediaRow } from './rows.js';

/** Overwrites snapshotFilename with one committed state of the database. Blocks no writer. */
export async function writeSnapshot(filename: string, snapshotFilename: string): Promise<void> {
  await writeFile(snapshotFilename, '', { mode: 0o600 });
  const knex = openConnection(filename);
  try {
    await knex.raw('VACUUM INTO ?', [snapshotFilename]);
  } finally {
    await knex.destroy();
  }
}

/**
 * Deletes the rows of unattached and deleted photos, whose files can be incomplete, and resolves
 * to the paths of the remaining photos.
 */
export async function retainAttachedPhotos(snapshotFilename: string): Promise<string[]> {
  const knex = openConnection(snapshotFilename);
  try {
    await knex('media').whereNull('attached_at').orWhereNotNull('deleted_at').delete();
    return await knex<MediaRow>('media').pluck('path');
  } finally {
    await knex.destroy();
  }
}
