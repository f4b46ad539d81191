import { z } from 'zod';
import { createPageSchema } from '../../pagination.js';
import { createTextSchema, idSchema, timestampSchema } from '../../validation.js';
import { personSchema, searchQuerySchema } from '../directory/schemas.js';
import { eventRequestSchema, eventSchema } from '../events/schemas.js';
import { mediaPathSchema, photoSchema } from '../media/schemas.js';
import { pollRequestSchema, pollSchema } from '../polls/schemas.js';

const postTextSchema = createTextSchema(0, 2000);
const postKindSchema = z.enum(['post', 'event', 'helpRequest', 'helpOffer', 'poll']);

export const feedQuerySchema = searchQuerySchema.extend({
  filter: z
    .enum(['all', 'events', 'help', 'polls', 'pinned'])
    .meta({ id: 'FeedFilter' })
    .default('all'),
});

export const postRequestSchema = z
  .object({
    id: idSchema,
    kind: postKindSchema.default('post'),
    text: postTextSchema.default(''),
    photoPaths: z.array(mediaPathSchema).max(4).default([]),
    event: eventRequestSchema.optional(),
    poll: pollRequestSchema.optional(),
  })
  .superRefine((request, context) => {
    for (const kind of ['event', 'poll'] as const) {
      if ((request.kind === kind) === (request[kind] !== undefined)) continue;
      context.addIssue({
        code: 'custom',
        path: [kind],
        message: `must be given if and only if kind is ${kind}`,
      });
    }
  })
  .meta({ id: 'PostRequest' });

export const postUpdateSchema = z
  .object({ text: postTextSchema, event: eventRequestSchema.optional() })
  .meta({ id: 'PostUpdate' });

export const pinRequestSchema = z.object({ shouldMail: z.boolean().default(false) });
export const helpStatusSchema = z.object({ isResolved: z.boolean() });

export const postSchema = z
  .object({
    id: z.uuid(),
    kind: postKindSchema,
    author: personSchema,
    text: z.string(),
    photos: z.array(photoSchema),
    event: z.union([eventSchema, z.null()]),
    poll: z.union([pollSchema, z.null()]),
    commentCount: z.int(),
    reactionCount: z.int(),
    hasReacted: z.boolean(),
    createdAt: timestampSchema,
    editedAt: timestampSchema.nullable(),
    pinnedAt: timestampSchema.nullable(),
    resolvedAt: timestampSchema.nullable(),
    commentsClosedAt: timestampSchema.nullable(),
  })
  .meta({ id: 'Post' });

export const postPageSchema = createPageSchema(postSchema, 'PostPage');

export type FeedQuery = z.infer<typeof feedQuerySchema>;
export type PostRequest = z.infer<typeof postRequestSchema>;
export type PostUpdate = z.infer<typeof postUpdateSchema>;
export type Post = z.infer<typeof postSchema>;
