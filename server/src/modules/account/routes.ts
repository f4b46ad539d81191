import { defineRoute } from '../../http/route.js';
import { deleteAccount } from './delete-account.js';
import { deletionOptionsSchema } from './schemas.js';

export const accountRoutes = {
  deleteAccount: defineRoute({
    method: 'delete',
    path: '/me',
    summary: 'Delete the account',
    access: 'user',
    query: deletionOptionsSchema,
    handle: ({ context, actor, query }) => deleteAccount(context, actor.userId, query),
  }),
};
