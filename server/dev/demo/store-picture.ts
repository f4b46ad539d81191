import { readFile } from 'node:fs/promises';
import sharp from 'sharp';
import type { ResidentActor } from '../../src/modules/auth/access.js';
import { storePhoto } from '../../src/modules/media/service.js';
import type { SeedContext } from './context.js';

/** The name of a file in pictures/. */
export type PictureFileName = `${string}.svg`;

/** Rasterizes fileName, stores it as an upload of uploader, and returns the photo's path. */
export async function storePicture(
  context: SeedContext,
  uploader: ResidentActor,
  fileName: PictureFileName,
  { isAvatar = false } = {},
): Promise<string> {
  const svg = await readFile(new URL(`pictures/${fileName}`, import.meta.url));
  const bytes = await sharp(svg).png().toBuffer();
  const { path } = await storePhoto(context, uploader, { bytes, isAvatar });
  return path;
}
