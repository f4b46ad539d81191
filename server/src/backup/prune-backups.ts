import { readdir, rm } from 'node:fs/promises';
import path from 'node:path';
import type { Clock } from '../clock.js';
import { RETENTION_MS } from '../retention.js';
import { parseBackupTime } from './names.js';

/** Deletes the backups that are older than RETENTION_MS.backup, and no other entry. */
export async function pruneBackups(outputDirectory: string, clock: Clock): Promise<void> {
  const cutoffMs = clock.now() - RETENTION_MS.backup;
  for (const entry of await readdir(outputDirectory, { withFileTypes: true })) {
    const createdAtMs = parseBackupTime(entry.name);
    if (entry.isDirectory() && createdAtMs !== undefined && createdAtMs <= cutoffMs) {
      await rm(path.join(outputDirectory, entry.name), { recursive: true });
    }
  }
}
