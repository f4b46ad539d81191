import { z } from 'zod';
import { messageSchema, readReceiptSchema } from '../modules/chat/schemas.js';
import { commentSchema } from '../modules/comments/schemas.js';
import { postSchema } from '../modules/posts/schemas.js';
import { pushPayloadSchema } from '../push/push-sender.js';

const emptyPayloadSchema = z.object({});
const postIdSchema = z.object({ postId: z.uuid() });

/** The payload of each event that the server emits, by event name. */
export const serverEventsSchema = z
  .object({
    'message:new': messageSchema,
    'message:read': readReceiptSchema,
    'message:deleted': messageSchema,
    'post:new': postSchema,
    'post:updated': postIdSchema.extend({ isPinned: z.boolean() }),
    'post:deleted': postIdSchema,
    'comment:new': commentSchema,
    'comment:deleted': postIdSchema.extend({ commentId: z.uuid() }),
    'info:changed': emptyPayloadSchema,
    'reports:changed': emptyPayloadSchema,
    push: pushPayloadSchema,
    'me:changed': emptyPayloadSchema,
    'members:changed': emptyPayloadSchema,
  })
  .meta({ id: 'ServerEvents' });

export type ServerEvents = z.infer<typeof serverEventsSchema>;
