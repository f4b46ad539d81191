import { expect } from 'vitest';
import type { ErrorCode } from '../../src/errors.js';

/** Returns the toMatchObject pattern of an HTTP error response. */
export function matchError(status: number, code: ErrorCode, details = {}) {
  return { status, body: { error: { code, ...details } } };
}

/** Returns the pattern of a 400 response whose field and message both name field. */
export function matchFieldError(field: string) {
  return matchError(400, 'invalid_request', { field, message: expect.stringContaining(field) });
}
