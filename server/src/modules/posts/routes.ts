import { defineRoute } from '../../http/route.js';
import { pageQuerySchema } from '../../pagination.js';
import { listFeed } from './feed.js';
import { publishPost } from './publish.js';
import { postPageSchema, postRequestSchema, postSchema } from './schemas.js';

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
};
