import { z } from 'zod';
import { ApiError } from './errors.js';
import { normalizeLine, normalizeText } from './normalize-text.js';

export const idSchema = z.uuid().toLowerCase();
export const idParamsSchema = z.object({ id: idSchema });
export const userIdSchema = z.object({ userId: idSchema });
export const timestampSchema = z.iso.datetime();

/** Accepts any UTC offset, and converts the time to UTC. */
export const timestampInputSchema = z.iso
  .datetime({ offset: true, abort: true })
  .overwrite((time) => new Date(time).toISOString());

/** minLength and maxLength count the Unicode code points of the normalized text. */
export function createTextSchema(minLength: number, maxLength: number) {
  return z.string().overwrite(normalizeText).min(minLength).max(maxLength);
}

/** Like createTextSchema, for a single line. */
export function createLineSchema(minLength: number, maxLength: number) {
  return z.string().overwrite(normalizeLine).min(minLength).max(maxLength);
}

/** Returns the parsed input, or throws invalid_request for its first invalid field. */
export function parseInput<Output>(schema: z.ZodType<Output>, input: unknown): Output {
  const result = schema.safeParse(input);
  if (result.success) return result.data;
  const [issue] = result.error.issues;
  throw createFieldError(issue?.path.join('.') || 'body', issue?.message ?? 'is invalid');
}

export function createFieldError(field: string, reason: string): ApiError {
  return new ApiError('invalid_request', `${field}: ${reason}`, { field });
}
