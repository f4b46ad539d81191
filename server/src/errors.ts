import { z } from 'zod';

const STATUS_BY_CODE = {
  invalid_request: 400,
  unauthenticated: 401,
  membership_required: 403,
  admin_required: 403,
  forbidden: 403,
  cannot_message: 403,
  not_found: 404,
  invite_code_not_found: 404,
  media_not_found: 404,
  last_admin: 409,
  comments_closed: 409,
  event_closed: 409,
  poll_closed: 409,
  too_many_pins: 409,
  profile_required: 409,
  membership_exists: 409,
  already_decided: 409,
  id_conflict: 409,
  link_expired: 410,
  code_invalid: 410,
  payload_too_large: 413,
  photo_too_large: 413,
  unsupported_photo: 415,
  resend_too_soon: 429,
  too_many_code_attempts: 429,
  rate_limited: 429,
  internal_error: 500,
  mail_unavailable: 503,
  storage_unavailable: 503,
} as const;

export type ErrorCode = keyof typeof STATUS_BY_CODE;

export const errorResponseSchema = z
  .object({
    error: z.object({
      code: z.enum(Object.keys(STATUS_BY_CODE) as ErrorCode[]).meta({ id: 'ErrorCode' }),
      message: z.string(),
      field: z.string().optional(),
      retryAfterSeconds: z.int().optional(),
    }),
  })
  .meta({ id: 'ErrorResponse' });

export type ErrorResponse = z.infer<typeof errorResponseSchema>;
type ErrorDetails = Omit<ErrorResponse['error'], 'code' | 'message'>;

/** A refusal that is sent to the client, over HTTP or as a socket acknowledgement. */
export class ApiError extends Error {
  readonly status: number;

  constructor(
    readonly code: ErrorCode,
    message: string,
    readonly details: ErrorDetails = {},
  ) {
    super(message);
    this.status = STATUS_BY_CODE[code];
  }

  toResponse(): ErrorResponse {
    return { error: { code: this.code, message: this.message, ...this.details } };
  }
}

/** Returns row, or throws not_found. A row that the policies hide is also not found. */
export function requireRow<Row>(row: Row | undefined, description: string): Row {
  if (row === undefined) throw new ApiError('not_found', `${description} does not exist`);
  return row;
}
