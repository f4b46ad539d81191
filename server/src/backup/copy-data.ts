import { difference, isSubset } from 'es-toolkit';
import { existsSync } from 'node:fs';
import { mkdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { getDatabasePath } from '../db/database.js';
import { retainAttachedPhotos, writeSnapshot } from '../db/snapshot.js';
import { deletePhotoFiles, getPhotoFilePath, PHOTO_SIZES } from '../modules/media/files.js';

const MAX_SNAPSHOT_COUNT = 20;

/** Resolves to false if a file of the photo does not exist in dataDirectory. */
async function copyPhoto(
  dataDirectory: string,
  targetDirectory: string,
  mediaPath: string,
): Promise<boolean> {
  for (const size of PHOTO_SIZES) {
    const sourcePath = getPhotoFilePath(dataDirectory, mediaPath, size);
    const targetPath = getPhotoFilePath(targetDirectory, mediaPath, size);
    await mkdir(path.dirname(targetPath), { recursive: true, mode: 0o700 });
    try {
      await writeFile(targetPath, await readFile(sourcePath), { mode: 0o600, flush: true });
    } catch (error) {
      if (existsSync(sourcePath)) throw error;
      return false;
    }
  }
  return true;
}

/**
 * Copies a snapshot of the database, then the photos that it references. If the server deletes
 * one of them meanwhile, takes a new snapshot and copies only the difference. Resolves to the
 * paths of the photos that the data directory itself has lost.
 */
export async function copyData(dataDirectory: string, targetDirectory: string): Promise<string[]> {
  const snapshotFilename = getDatabasePath(targetDirectory);
  let copiedPaths: string[] = [];
  let previousMissingPaths: string[] = [];

  for (let snapshotCount = 0; snapshotCount < MAX_SNAPSHOT_COUNT; snapshotCount++) {
    await writeSnapshot(getDatabasePath(dataDirectory), snapshotFilename);
    const mediaPaths = await retainAttachedPhotos(snapshotFilename);

    const missingPaths: string[] = [];
    for (const mediaPath of difference(mediaPaths, copiedPaths)) {
      const isCopied = await copyPhoto(dataDirectory, targetDirectory, mediaPath);
      if (!isCopied) missingPaths.push(mediaPath);
    }
    for (const mediaPath of difference([...copiedPaths, ...previousMissingPaths], mediaPaths)) {
      await deletePhotoFiles(targetDirectory, mediaPath);
    }

    // A deletion is committed before the files go, so a photo that is missing twice is lost.
    if (isSubset(previousMissingPaths, missingPaths)) return missingPaths;
    copiedPaths = difference(mediaPaths, missingPaths);
    previousMissingPaths = missingPaths;
  }
  throw new Error(`Photos were deleted after each of ${MAX_SNAPSHOT_COUNT} snapshots; try again`);
}
