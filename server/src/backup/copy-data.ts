import { difference, isSubset } from 'es-toolkit';
import { getDatabasePath } from '../db/database.js';
import { retainAttachedPhotos, writeSnapshot } from '../db/snapshot.js';
import { deletePhotoFiles, readPhotoFile, writePhotoFiles } from '../modules/media/files.js';

const MAX_SNAPSHOT_COUNT = 20;

/** Resolves to false if a file of the photo does not exist in dataDirectory. */
async function copyPhoto(
  dataDirectory: string,
  targetDirectory: string,
  mediaPath: string,
): Promise<boolean> {
  const full = await readPhotoFile(dataDirectory, mediaPath, 'full');
  const small = await readPhotoFile(dataDirectory, mediaPath, 'small');
  if (!full || !small) return false;
  await writePhotoFiles(targetDirectory, mediaPath, { full, small });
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

    // A deletion is committed before its files are removed, so a photo missing twice is lost.
    if (isSubset(previousMissingPaths, missingPaths)) return missingPaths;
    copiedPaths = difference(mediaPaths, missingPaths);
    previousMissingPaths = missingPaths;
  }
  throw new Error(`Photos were deleted after each of ${MAX_SNAPSHOT_COUNT} snapshots; try again`);
}
