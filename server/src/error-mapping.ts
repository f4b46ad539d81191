import type { Logger } from 'pino';
import { z } from 'zod';
import { isRowPolicyViolation, isStorageFailure, isUniqueViolation } from './db/errors.js';
import { ApiError } from './errors.js';

/** The shape of the errors that Express and body-parser throw for a malformed request. */
const clientErrorSchema = z.object({ status: z.int().min(400).max(499) });

/** Converts any thrown value to the error that the client receives, and logs unexpected ones. */
export function toApiError(error: unknown, logger: Logger): ApiError {
  if (error instanceof ApiError) return error;
  if (isRowPolicyViolation(error))
    return new ApiError('forbidden', 'A row policy denied the write');
  if (isUniqueViolation(error)) {
    return new ApiError('id_conflict', 'id belongs to another record', { field: 'id' });
  }
  if (isStorageFailure(error)) {
    logger.error({ error }, 'Storage is unavailable');
    return new ApiError('storage_unavailable', 'The data directory is full or cannot be written');
  }

  const clientError = clientErrorSchema.safeParse(error).data;
  if (clientError?.status === 413) {
    return new ApiError('payload_too_large', 'body exceeds the size limit');
  }
  if (clientError) return new ApiError('invalid_request', 'body or path cannot be decoded');

  logger.error({ error }, 'Unexpected error');
  return new ApiError('internal_error', 'The server failed to process the request');
}
