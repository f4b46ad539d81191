import type { Request, Response } from 'express';
import multer from 'multer';
import { promisify } from 'node:util';
import { ApiError } from '../../errors.js';
import { createFieldError, parseInput } from '../../validation.js';
import { uploadFieldsSchema } from './schemas.js';

const MAX_PHOTO_BYTES = 10 * 1024 * 1024;

// Held in memory, so that a refused or interrupted upload leaves nothing on disk.
const parseMultipart = promisify(
  multer({
    storage: multer.memoryStorage(),
    limits: { fileSize: MAX_PHOTO_BYTES, files: 1, fields: 5, fieldSize: 100 },
  }).single('file'),
);

export interface Upload {
  bytes: Buffer;
  isAvatar: boolean;
}

/** Otherwise a fast connection delivers megabytes per event loop turn, which delays chat. */
function readOneChunkPerTurn(request: Request): void {
  request.on('data', () => {
    request.pause();
    setImmediate(() => request.resume());
  });
}

export async function readUpload(request: Request, response: Response): Promise<Upload> {
  try {
    const parsing = parseMultipart(request, response);
    readOneChunkPerTurn(request);
    await parsing;
  } catch (error) {
    if (error instanceof multer.MulterError && error.code === 'LIMIT_FILE_SIZE') {
      throw new ApiError('photo_too_large', `file exceeds ${MAX_PHOTO_BYTES} bytes`, {
        field: 'file',
      });
    }
    throw createFieldError('file', 'must be the only file of a complete multipart body');
  }
  if (!request.file) throw createFieldError('file', 'is missing from the multipart body');
  const { purpose } = parseInput(uploadFieldsSchema, request.body);
  return { bytes: request.file.buffer, isAvatar: purpose === 'avatar' };
}
