import { once } from 'es-toolkit';
import { mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { onTestFinished } from 'vitest';
import { getDatabasePath } from '../../src/db/database.js';
import { migrateDatabase } from '../../src/db/migrate.js';

/** Creates a directory that is deleted when the current test ends. */
export async function createTemporaryDirectory() {
  const directory = await mkdtemp(path.join(tmpdir(), 'palier-test-'));
  onTestFinished(() => rm(directory, { recursive: true, force: true }));
  return directory;
}

/** Runs the migrations once per worker, and resolves to the bytes of the database file. */
const getTemplateDatabase = once(async () => {
  const filename = getDatabasePath(await createTemporaryDirectory());
  await migrateDatabase(filename);
  return readFile(filename);
});

/** Creates a temporary directory that holds a migrated, empty database. */
export async function createDataDirectory() {
  const directory = await createTemporaryDirectory();
  await writeFile(getDatabasePath(directory), await getTemplateDatabase());
  return directory;
}
