import { defineRoute } from '../../http/route.js';
import { pageQuerySchema } from '../../pagination.js';
import { idParamsSchema } from '../../validation.js';
import { POST_CHANGE_ROUTE } from '../posts/post-change-route.js';
import {
  commentPageSchema,
  commentRequestSchema,
  commentSchema,
  commentStatusSchema,
} from './schemas.js';
import { createComment, deleteComment, listComments, setCommentsClosed } from './service.js';

export const commentRoutes = {
  listComments: defineRoute({
    method: 'get',
    path: '/posts/:id/comments',
    summary: 'List the comments of a post, newest first',
    access: 'resident',
    params: idParamsSchema,
    query: pageQuerySchema,
    result: commentPageSchema,
    handle: ({ context, actor, params, query }) =>
      listComments(context, actor.userId, params.id, query.cursor),
  }),
  createComment: defineRoute({
    method: 'post',
    path: '/posts/:id/comments',
    summary: 'Add a comment; a repeated id returns the stored comment',
    access: 'resident',
    params: idParamsSchema,
    body: commentRequestSchema,
    result: commentSchema,
    handle: ({ context, actor, params, body }) =>
      createComment(context, actor.userId, params.id, body),
  }),
  deleteComment: defineRoute({
    method: 'delete',
    path: '/comments/:id',
    summary: 'Delete a comment, as its author or an admin',
    access: 'resident',
    params: idParamsSchema,
    handle: ({ context, actor, params }) => deleteComment(context, actor, params.id),
  }),
  setCommentsClosed: defineRoute({
    ...POST_CHANGE_ROUTE,
    method: 'put',
    path: '/posts/:id/comment-status',
    summary: "Close or reopen comments, as the post's author or an admin",
    body: commentStatusSchema,
    handle: ({ context, actor, params, body }) =>
      setCommentsClosed(context, actor, params.id, body.isClosed),
  }),
};
