import { z } from 'zod';
import { createPageSchema } from '../../pagination.js';
import { createTextSchema, idSchema, timestampSchema } from '../../validation.js';
import { personSchema } from '../directory/schemas.js';

export const postRequestSchema = z
  .object({ id: idSchema, text: createTextSchema(1, 2000) })
  .meta({ id: 'PostRequest' });

export const postSchema = z
  .object({
    id: z.uuid(),
    author: personSchema,
    text: z.string(),
    createdAt: timestampSchema,
    editedAt: timestampSchema.nullable(),
  })
  .meta({ id: 'Post' });

export const postPageSchema = createPageSchema(postSchema, 'PostPage');

export type PostRequest = z.infer<typeof postRequestSchema>;
export type Post = z.infer<typeof postSchema>;
