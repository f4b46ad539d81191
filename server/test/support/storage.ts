import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';
import type { Tables } from '../../src/db/rows.js';
import type { TestServer } from './test-server.js';

async function listDataFiles({ config }: TestServer) {
  const entries = await readdir(config.dataDirectory, { recursive: true, withFileTypes: true });
  return entries
    .filter((entry) => entry.isFile())
    .map((entry) => path.join(entry.parentPath, entry.name));
}

/** Lists every file of the data directory other than those of SQLite. */
export async function listMediaFiles(server: TestServer) {
  return (await listDataFiles(server)).filter((filePath) => !filePath.includes('.sqlite'));
}

/** Returns the bytes of every file of the data directory, as one string. */
export async function readDataDirectory(server: TestServer) {
  const filePaths = await listDataFiles(server);
  return (await Promise.all(filePaths.map((filePath) => readFile(filePath, 'latin1')))).join('\n');
}

export function listRows<Name extends keyof Tables>({ db }: TestServer, table: Name) {
  return db.runAsSystem(async (system) => (await system.table(table)) as Tables[Name][]);
}
