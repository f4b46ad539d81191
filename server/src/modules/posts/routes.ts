import { defineRoute } from '../../http/route.js';
import { pageQuerySchema } from '../../pagination.js';
import { idParamsSchema } from '../../validation.js';
import { deletePost } from './delete.js';
import { editPost } from './edit.js';
import { getPost, listFeed } from './feed.js';
import { publishPost } from './publish.js';
import { postPageSchema, postRequestSchema, postSchema, postUpdateSchema } from './schemas.js';

export const postRoutes = {
  listFeed: defineRoute({
    method: 'get',
    path: '/feed',
    summary: 'List the posts of the building, newest first',
    access: 'resident',
    query: pageQuerySchema,
    result: postPageSchema,
    handle: ({ context, actor, query }) => listFeed(context, actor.userId, query.cursor),
  }),
  publishPost: defineRoute({
    method: 'post',
    path: '/posts',
    summary: 'Publish a post; a repeated id returns the stored post',
    access: 'resident',
    body: postRequestSchema,
    result: postSchema,
    handle: ({ context, actor, body }) => publishPost(context, actor, body),
  }),
  getPost: defineRoute({
    method: 'get',
    path: '/posts/:id',
    summary: 'Get a post',
    access: 'resident',
    params: idParamsSchema,
    result: postSchema,
    handle: ({ context, actor, params }) => getPost(context, actor.userId, params.id),
  }),
  editPost: defineRoute({
    method: 'put',
    path: '/posts/:id',
    summary: 'Edit a post, as its author',
    access: 'resident',
    params: idParamsSchema,
    body: postUpdateSchema,
    result: postSchema,
    handle: ({ context, actor, params, body }) => editPost(context, actor, params.id, body),
  }),
  deletePost: defineRoute({
    method: 'delete',
    path: '/posts/:id',
    summary: 'Delete a post, as its author or an admin',
    access: 'resident',
    params: idParamsSchema,
    handle: ({ context, actor, params }) => deletePost(context, actor, params.id),
  }),
};
