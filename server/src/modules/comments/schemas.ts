import { z } from 'zod';
import { createPageSchema } from '../../pagination.js';
import { createTextSchema, idSchema, timestampSchema } from '../../validation.js';
import { personSchema } from '../directory/schemas.js';

export const commentRequestSchema = z
  .object({ id: idSchema, text: createTextSchema(1, 1000) })
  .meta({ id: 'CommentRequest' });

export const commentStatusSchema = z.object({ isClosed: z.boolean() });

export const commentSchema = z
  .object({
    id: z.uuid(),
    postId: z.uuid(),
    author: personSchema,
    text: z.string(),
    createdAt: timestampSchema,
  })
  .meta({ id: 'Comment' });

export const commentPageSchema = createPageSchema(commentSchema, 'CommentPage');

export type CommentRequest = z.infer<typeof commentRequestSchema>;
export type Comment = z.infer<typeof commentSchema>;
