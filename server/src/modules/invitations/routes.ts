import { z } from 'zod';
import { getRequestLanguage } from '../../http/request-language.js';
import { defineRoute } from '../../http/route.js';
import { inviteCodeSchema } from '../buildings/invite-code.js';
import { renderInvitePage, renderPoster } from './service.js';

export const invitationRoutes = {
  getInvitePage: defineRoute({
    method: 'get',
    path: '/invite/:code',
    summary: 'Show an invite code, and how to get the app',
    access: 'public',
    params: z.object({ code: inviteCodeSchema }),
    contentType: 'text/html',
    handle({ context, params, request, response }) {
      response.send(renderInvitePage(context.config, getRequestLanguage(request), params.code));
    },
  }),
  getPoster: defineRoute({
    method: 'get',
    path: '/building/poster',
    summary: 'Get the A4 invitation poster',
    access: 'resident',
    contentType: 'text/html',
    async handle({ context, actor, request, response }) {
      response.send(await renderPoster(context, actor.userId, getRequestLanguage(request)));
    },
  }),
};
