import { mkdir, readFile, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { hasErrorCode } from '../../error-code.js';
import type { PhotoSize } from './schemas.js';

export const PHOTO_SIZES: PhotoSize[] = ['full', 'small'];

/** mediaPath must come from the media table, never from a request. */
export function getPhotoFilePath(
  dataDirectory: string,
  mediaPath: string,
  size: PhotoSize,
): string {
  const fileName = size === 'full' ? mediaPath : mediaPath.replace(/\.jpg$/, '.small.jpg');
  return path.join(dataDirectory, 'media', fileName);
}

/** Resolves to undefined if the file does not exist: it is deleted, lost or not yet written. */
export async function readPhotoFile(
  dataDirectory: string,
  mediaPath: string,
  size: PhotoSize,
): Promise<Buffer | undefined> {
  try {
    return await readFile(getPhotoFilePath(dataDirectory, mediaPath, size));
  } catch (error) {
    if (hasErrorCode(error, /^ENOENT$/)) return undefined;
    throw error;
  }
}

export async function writePhotoFiles(
  dataDirectory: string,
  mediaPath: string,
  files: Record<PhotoSize, Buffer>,
): Promise<void> {
  for (const size of PHOTO_SIZES) {
    const filePath = getPhotoFilePath(dataDirectory, mediaPath, size);
    await mkdir(path.dirname(filePath), { recursive: true, mode: 0o700 });
    await writeFile(filePath, files[size], { mode: 0o600, flush: true });
  }
}

export async function deletePhotoFiles(dataDirectory: string, mediaPath: string): Promise<void> {
  for (const size of PHOTO_SIZES) {
    await rm(getPhotoFilePath(dataDirectory, mediaPath, size), { force: true });
  }
}
