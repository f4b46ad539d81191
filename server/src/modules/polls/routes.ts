import { defineRoute } from '../../http/route.js';
import { POST_CHANGE_ROUTE } from '../posts/post-change-route.js';
import { voteRequestSchema } from './schemas.js';
import { setVote } from './service.js';

export const pollRoutes = {
  setVote: defineRoute({
    ...POST_CHANGE_ROUTE,
    method: 'put',
    path: '/posts/:id/vote',
    summary: 'Vote in a poll, or change the vote',
    body: voteRequestSchema,
    handle: ({ context, actor, params, body }) =>
      setVote(context, actor.userId, params.id, body.optionIndex),
  }),
};
