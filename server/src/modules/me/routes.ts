import { defineRoute } from '../../http/route.js';
import { meSchema, profileRequestSchema } from './schemas.js';
import { getMe, updateProfile } from './service.js';

export const meRoutes = {
  getMe: defineRoute({
    method: 'get',
    path: '/me',
    summary: 'Get the signed-in user, with their membership and building',
    access: 'user',
    result: meSchema,
    handle: ({ context, actor }) => getMe(context, actor.userId),
  }),
  updateProfile: defineRoute({
    method: 'put',
    path: '/me/profile',
    summary: 'Create or edit the profile',
    access: 'user',
    body: profileRequestSchema,
    result: meSchema,
    handle: ({ context, actor, body }) => updateProfile(context, actor.userId, body),
  }),
};
