import { z } from 'zod';
import { createPageSchema } from '../../pagination.js';
import { createTextSchema, idSchema, timestampSchema } from '../../validation.js';
import { personSchema } from '../directory/schemas.js';
import { mediaPathSchema, photoSchema } from '../media/schemas.js';

const postTextSchema = createTextSchema(0, 2000);

export const postUpdateSchema = z.object({ text: postTextSchema }).meta({ id: 'PostUpdate' });

export const postRequestSchema = z
  .object({
    id: idSchema,
    text: postTextSchema.default(''),
    photoPaths: z.array(mediaPathSchema).max(4).default([]),
  })
  .meta({ id: 'PostRequest' });

export const postSchema = z
  .object({
    id: z.uuid(),
    author: personSchema,
    text: z.string(),
    photos: z.array(photoSchema),
    createdAt: timestampSchema,
    editedAt: timestampSchema.nullable(),
  })
  .meta({ id: 'Post' });

export const postPageSchema = createPageSchema(postSchema, 'PostPage');

export type PostRequest = z.infer<typeof postRequestSchema>;
export type PostUpdate = z.infer<typeof postUpdateSchema>;
export type Post = z.infer<typeof postSchema>;
