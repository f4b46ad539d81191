import { defineRoute } from '../../http/route.js';
import { languageRequestSchema, meSchema, profileRequestSchema } from './schemas.js';
import { getMe, setLanguage } from './service.js';
import { updateProfile } from './update-profile.js';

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
  setLanguage: defineRoute({
    method: 'put',
    path: '/me/language',
    summary: 'Set the language of notification mails',
    access: 'user',
    body: languageRequestSchema,
    handle: ({ context, actor, body }) => setLanguage(context, actor.userId, body.language),
  }),
};
