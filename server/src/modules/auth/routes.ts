import { getRequestLanguage } from '../../http/request-language.js';
import { defineRoute, getClientIp } from '../../http/route.js';
import { renderSignInPage } from './documents.js';
import {
  sessionSchema,
  signInLinkRequestSchema,
  tokenSchema,
  verifyRequestSchema,
} from './schemas.js';
import { deleteOtherSessions, deleteSession } from './sessions.js';
import { sendSignInLink } from './sign-in-links.js';
import { verifySignIn } from './verification.js';

export const authRoutes = {
  sendSignInLink: defineRoute({
    method: 'post',
    path: '/auth/link',
    summary: 'Mail a one-time sign-in link and code',
    access: 'public',
    body: signInLinkRequestSchema,
    handle: ({ context, body, request }) =>
      sendSignInLink(context, {
        email: body.email,
        language: getRequestLanguage(request),
        clientIp: getClientIp(request),
      }),
  }),
  getSignInPage: defineRoute({
    method: 'get',
    path: '/auth/open',
    summary: 'Show the page that opens the app, without consuming the token',
    access: 'public',
    query: tokenSchema,
    contentType: 'text/html',
    handle({ context, query, request, response }) {
      response.send(renderSignInPage(context.config, getRequestLanguage(request), query.token));
    },
  }),
  verifySignIn: defineRoute({
    method: 'post',
    path: '/auth/verify',
    summary: 'Exchange a link token, or an address and its code, for a session',
    access: 'public',
    body: verifyRequestSchema,
    result: sessionSchema,
    handle: ({ context, body, request }) =>
      verifySignIn(context, body, {
        language: getRequestLanguage(request),
        clientIp: getClientIp(request),
      }),
  }),
  deleteSession: defineRoute({
    method: 'delete',
    path: '/auth/session',
    summary: 'Sign out',
    access: 'user',
    handle: ({ context, actor }) => deleteSession(context, actor),
  }),
  deleteOtherSessions: defineRoute({
    method: 'delete',
    path: '/auth/other-sessions',
    summary: 'Sign out every other device',
    access: 'user',
    handle: ({ context, actor }) => deleteOtherSessions(context, actor),
  }),
};
