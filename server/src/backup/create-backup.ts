import { existsSync } from 'node:fs';
import { mkdir, realpath, rename, rm } from 'node:fs/promises';
import path from 'node:path';
import type { Clock } from '../clock.js';
import { copyData } from './copy-data.js';
import { createBackupName, INCOMPLETE_PREFIX } from './names.js';
import { pruneBackups } from './prune-backups.js';

export interface Backup {
  /** Has the layout of a data directory. */
  directory: string;
  /** The photos that the database references and the data directory has lost. */
  missingPhotoPaths: string[];
}

/** Resolves the symbolic links of a directory that need not exist yet. */
async function resolveDirectory(directory: string): Promise<string> {
  if (existsSync(directory)) return realpath(directory);
  return path.join(await resolveDirectory(path.dirname(directory)), path.basename(directory));
}

async function assertOutsideDataDirectory(
  dataDirectory: string,
  outputDirectory: string,
): Promise<void> {
  const dataPrefix = path.join(await resolveDirectory(dataDirectory), path.sep);
  const outputPrefix = path.join(await resolveDirectory(outputDirectory), path.sep);
  if (outputPrefix.startsWith(dataPrefix)) {
    throw new Error(`${outputDirectory} must be outside DATA_DIRECTORY (${dataDirectory})`);
  }
}

/** Prunes the expired backups of outputDirectory, then adds one. The server can keep running. */
export async function createBackup(
  dataDirectory: string,
  outputDirectory: string,
  clock: Clock,
): Promise<Backup> {
  await assertOutsideDataDirectory(dataDirectory, outputDirectory);
  await mkdir(outputDirectory, { recursive: true, mode: 0o700 });
  // Pruning first frees space, and enforces the retention period even if the copy fails.
  await pruneBackups(outputDirectory, clock);

  const name = createBackupName(clock);
  const directory = path.join(outputDirectory, name);
  const incompleteDirectory = path.join(outputDirectory, INCOMPLETE_PREFIX + name);
  await mkdir(incompleteDirectory, { mode: 0o700 });
  try {
    const missingPhotoPaths = await copyData(dataDirectory, incompleteDirectory);
    await rename(incompleteDirectory, directory);
    return { directory, missingPhotoPaths };
  } catch (error) {
    await rm(incompleteDirectory, { recursive: true, force: true });
    throw error;
  }
}
