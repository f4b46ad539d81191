import { defineRoute } from '../../http/route.js';
import { idParamsSchema } from '../../validation.js';
import { deletePost } from './delete.js';
import { editPost } from './edit.js';
import { getPost, listFeed } from './feed.js';
import { setHelpResolved } from './help-status.js';
import { pinPost, unpinPost } from './pins.js';
import { POST_CHANGE_ROUTE } from './post-change-route.js';
import { publishPost } from './publish.js';
import { setReaction } from './reactions.js';
import {
  feedQuerySchema,
  helpStatusSchema,
  pinRequestSchema,
  postPageSchema,
  postRequestSchema,
  postSchema,
  postUpdateSchema,
} from './schemas.js';

export const postRoutes = {
  listFeed: defineRoute({
    method: 'get',
    path: '/feed',
    summary: 'List or search posts, newest first; events are listed upcoming first',
    access: 'resident',
    query: feedQuerySchema,
    result: postPageSchema,
    handle: ({ context, actor, query }) => listFeed(context, actor.userId, query),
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
    ...POST_CHANGE_ROUTE,
    method: 'put',
    path: '/posts/:id',
    summary: 'Edit a post, as its author',
    body: postUpdateSchema,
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
  addReaction: defineRoute({
    ...POST_CHANGE_ROUTE,
    method: 'put',
    path: '/posts/:id/reaction',
    summary: 'Thank the author',
    handle: ({ context, actor, params }) => setReaction(context, actor.userId, params.id, true),
  }),
  removeReaction: defineRoute({
    ...POST_CHANGE_ROUTE,
    method: 'delete',
    path: '/posts/:id/reaction',
    summary: 'Withdraw the thanks',
    handle: ({ context, actor, params }) => setReaction(context, actor.userId, params.id, false),
  }),
  setHelpResolved: defineRoute({
    ...POST_CHANGE_ROUTE,
    method: 'put',
    path: '/posts/:id/help-status',
    summary: 'Resolve or reopen a help request or offer, as its author',
    body: helpStatusSchema,
    handle: ({ context, actor, params, body }) =>
      setHelpResolved(context, actor, params.id, body.isResolved),
  }),
  pinPost: defineRoute({
    ...POST_CHANGE_ROUTE,
    method: 'put',
    path: '/posts/:id/pin',
    summary: 'Pin a post, and optionally mail it to the residents',
    access: 'admin',
    body: pinRequestSchema,
    handle: ({ context, actor, params, body }) =>
      pinPost(context, actor, params.id, body.shouldMail),
  }),
  unpinPost: defineRoute({
    ...POST_CHANGE_ROUTE,
    method: 'delete',
    path: '/posts/:id/pin',
    summary: 'Unpin a post',
    access: 'admin',
    handle: ({ context, actor, params }) => unpinPost(context, actor.userId, params.id),
  }),
};
