import { fileTypeFromBuffer } from 'file-type';
import pLimit from 'p-limit';
import sharp, { type Sharp } from 'sharp';
import { ApiError } from '../../errors.js';
import type { Upload } from './multipart.js';
import type { Photo, PhotoSize } from './schemas.js';

const ACCEPTED_TYPES = ['image/jpeg', 'image/png', 'image/webp'];
const MAX_PIXEL_COUNT = 65_000_000;
const JPEG_QUALITY = 80;
const MAX_SIDE = { full: 2048, small: 900, smallAvatar: 340 };

export interface EncodedPhoto extends Omit<Photo, 'path'> {
  files: Record<PhotoSize, Buffer>;
}

// One photo at a time, on one thread, leaves a core to the event loop.
const limitConcurrency = pLimit(1);
sharp.concurrency(1);
sharp.cache(false);

function resizeToJpeg(image: Sharp, maxSide: number) {
  return image
    .resize(maxSide, maxSide, { fit: 'inside', withoutEnlargement: true })
    .jpeg({ quality: JPEG_QUALITY })
    .toBuffer({ resolveWithObject: true });
}

async function encodeVariants({ bytes, isAvatar }: Upload): Promise<EncodedPhoto> {
  const image = sharp(bytes, { limitInputPixels: false, failOn: 'error' });
  const { width, height } = await image.metadata();
  if (width * height > MAX_PIXEL_COUNT) {
    const message = `file has ${width}×${height} pixels; the maximum is ${MAX_PIXEL_COUNT}`;
    throw new ApiError('photo_too_large', message, { field: 'file' });
  }

  const full = await resizeToJpeg(image.rotate().flatten({ background: 'white' }), MAX_SIDE.full);
  const small = await resizeToJpeg(
    sharp(full.data),
    isAvatar ? MAX_SIDE.smallAvatar : MAX_SIDE.small,
  );
  const averagePixel = await sharp(small.data).resize(1, 1).raw().toBuffer();
  return {
    files: { full: full.data, small: small.data },
    width: full.info.width,
    height: full.info.height,
    color: `#${averagePixel.toString('hex')}`,
  };
}

function createUnsupportedPhotoError(): ApiError {
  return new ApiError('unsupported_photo', 'file is not a complete JPEG, PNG or WebP image', {
    field: 'file',
  });
}

/** Re-encodes upload as upright JPEG files that carry no metadata. */
export async function encodePhoto(upload: Upload): Promise<EncodedPhoto> {
  try {
    const fileType = await fileTypeFromBuffer(upload.bytes);
    if (!fileType || !ACCEPTED_TYPES.includes(fileType.mime)) throw createUnsupportedPhotoError();
    return await limitConcurrency(encodeVariants, upload);
  } catch (error) {
    throw error instanceof ApiError ? error : createUnsupportedPhotoError();
  }
}
