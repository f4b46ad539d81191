import { getRequestLanguage } from '../../http/request-language.js';
import { defineRoute, getClientIp } from '../../http/route.js';
import { tokenSchema } from '../auth/schemas.js';
import { deleteAccount } from './delete-account.js';
import { sendDeletionLink, verifyDeletionLink } from './deletion-links.js';
import {
  renderAccountDeletedPage,
  renderDeletionConfirmationPage,
  renderDeletionLinkSentPage,
  renderDeletionRequestPage,
} from './documents.js';
import {
  deletionConfirmationSchema,
  deletionLinkRequestSchema,
  deletionOptionsSchema,
} from './schemas.js';

export const accountRoutes = {
  deleteAccount: defineRoute({
    method: 'delete',
    path: '/me',
    summary: 'Delete the account',
    access: 'user',
    query: deletionOptionsSchema,
    handle: ({ context, actor, query }) => deleteAccount(context, actor.userId, query),
  }),
  getDeletionRequestPage: defineRoute({
    method: 'get',
    path: '/account/delete',
    summary: 'Show the form that requests a deletion link',
    access: 'public',
    contentType: 'text/html',
    handle({ context, request, response }) {
      response.send(renderDeletionRequestPage(context.config, getRequestLanguage(request)));
    },
  }),
  sendDeletionLink: defineRoute({
    method: 'post',
    path: '/account/delete',
    summary: 'Mail a one-time link that deletes the account',
    access: 'public',
    body: deletionLinkRequestSchema,
    isForm: true,
    contentType: 'text/html',
    async handle({ context, body, request, response }) {
      const language = getRequestLanguage(request);
      await sendDeletionLink(context, {
        email: body.email,
        language,
        clientIp: getClientIp(request),
      });
      response.send(renderDeletionLinkSentPage(language));
    },
  }),
  getDeletionConfirmationPage: defineRoute({
    method: 'get',
    path: '/account/delete/confirm',
    summary: 'Show the form that confirms the deletion, without consuming the token',
    access: 'public',
    query: tokenSchema,
    contentType: 'text/html',
    async handle({ context, query: { token }, request, response }) {
      const { email } = await verifyDeletionLink(context, token);
      response.send(renderDeletionConfirmationPage(getRequestLanguage(request), { email, token }));
    },
  }),
  confirmDeletion: defineRoute({
    method: 'post',
    path: '/account/delete/confirm',
    summary: 'Delete the account of a deletion link',
    access: 'public',
    body: deletionConfirmationSchema,
    isForm: true,
    contentType: 'text/html',
    async handle({ context, body: { token, content }, request, response }) {
      await context.rateLimiter.consume('verificationPerIp', getClientIp(request));
      const { userId } = await verifyDeletionLink(context, token);
      await deleteAccount(context, userId, { content });
      response.send(renderAccountDeletedPage(getRequestLanguage(request)));
    },
  }),
};
