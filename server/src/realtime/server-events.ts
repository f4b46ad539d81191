import { z } from 'zod';
import { messageSchema, readReceiptSchema } from '../modules/chat/schemas.js';
import { postSchema } from '../modules/posts/schemas.js';

const emptyPayloadSchema = z.object({});

/** The payload of each event that the server emits, by event name. */
export const serverEventsSchema = z
  .object({
    'message:new': messageSchema,
    'message:read': readReceiptSchema,
    'post:new': postSchema,
    'me:changed': emptyPayloadSchema,
    'members:changed': emptyPayloadSchema,
  })
  .meta({ id: 'ServerEvents' });

export type ServerEvents = z.infer<typeof serverEventsSchema>;
