import { getRequestLanguage } from '../../http/request-language.js';
import { defineRoute } from '../../http/route.js';
import { privacyNoticeSchema } from './schemas.js';
import { getPrivacyNotice, renderPrivacyPage } from './service.js';

export const privacyRoutes = {
  getPrivacyNotice: defineRoute({
    method: 'get',
    path: '/privacy/notice',
    summary: 'Get the privacy notice in the language of Accept-Language',
    access: 'public',
    result: privacyNoticeSchema,
    handle: ({ context, request }) => getPrivacyNotice(context.config, getRequestLanguage(request)),
  }),
  getPrivacyPage: defineRoute({
    method: 'get',
    path: '/privacy',
    summary: 'Show the privacy notice',
    access: 'public',
    contentType: 'text/html',
    handle({ context, request, response }) {
      response.send(renderPrivacyPage(context.config, getRequestLanguage(request)));
    },
  }),
};
