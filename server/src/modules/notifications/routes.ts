import { defineRoute } from '../../http/route.js';
import { updateNotificationPrefs } from './preferences.js';
import {
  notificationPrefsSchema,
  notificationPrefsUpdateSchema,
  pushTokenRequestSchema,
} from './schemas.js';

export const notificationRoutes = {
  registerPushToken: defineRoute({
    method: 'put',
    path: '/me/push-token',
    summary: 'Receive pushes on the sockets of this session',
    access: 'user',
    body: pushTokenRequestSchema,
    handle: ({ context, actor: { userId, sessionId }, body }) =>
      context.pushSender.register({ ...body, userId, sessionId }),
  }),
  updateNotificationPrefs: defineRoute({
    method: 'put',
    path: '/me/notification-prefs',
    summary: 'Change notification toggles; an omitted one keeps its value',
    access: 'user',
    body: notificationPrefsUpdateSchema,
    result: notificationPrefsSchema,
    handle: ({ context, actor, body }) => updateNotificationPrefs(context, actor.userId, body),
  }),
};
