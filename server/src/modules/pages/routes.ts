import { renderDocument } from '../../html/document.js';
import { getRequestLanguage } from '../../http/request-language.js';
import { defineRoute } from '../../http/route.js';
import { getTranslator } from '../../i18n/translator.js';

export const pageRoutes = {
  getOpenAppPage: defineRoute({
    method: 'get',
    path: '/open',
    summary: 'Show the page that notification mails link to, which opens the app',
    access: 'public',
    contentType: 'text/html',
    handle({ context, request, response }) {
      const language = getRequestLanguage(request);
      const t = getTranslator(language);
      const action = { label: t('openApp'), url: context.config.appLinkBaseUrl };
      response.send(
        renderDocument({
          language,
          action,
          title: t('openPage.title'),
          paragraphs: [t('openPage.intro')],
        }),
      );
    },
  }),
};
