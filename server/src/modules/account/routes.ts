import { defineRoute } from '../../http/route.js';
import { deleteAccount } from './delete-account.js';

export const accountRoutes = {
  deleteAccount: defineRoute({
    method: 'delete',
    path: '/me',
    summary: 'Delete the account',
    access: 'user',
    handle: ({ context, actor }) => deleteAccount(context, actor.userId),
  }),
};
