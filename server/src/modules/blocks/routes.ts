import { defineRoute } from '../../http/route.js';
import { pageQuerySchema } from '../../pagination.js';
import { userIdSchema } from '../../validation.js';
import { blockPageSchema } from './schemas.js';
import { blockUser, listBlocks, unblockUser } from './service.js';

export const blockRoutes = {
  listBlocks: defineRoute({
    method: 'get',
    path: '/blocks',
    summary: 'List the people whom the user has blocked',
    access: 'resident',
    query: pageQuerySchema,
    result: blockPageSchema,
    handle: ({ context, actor, query }) => listBlocks(context, actor.userId, query.cursor),
  }),
  blockUser: defineRoute({
    method: 'put',
    path: '/blocks/:userId',
    summary: 'Block a neighbor',
    access: 'resident',
    params: userIdSchema,
    handle: ({ context, actor, params }) => blockUser(context, actor.userId, params.userId),
  }),
  unblockUser: defineRoute({
    method: 'delete',
    path: '/blocks/:userId',
    summary: 'Unblock a neighbor',
    access: 'resident',
    params: userIdSchema,
    handle: ({ context, actor, params }) => unblockUser(context, actor.userId, params.userId),
  }),
};
