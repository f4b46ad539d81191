import type { Config } from '../config.js';
import type { ApiError } from '../errors.js';
import { getTranslator } from '../i18n/translator.js';
import { renderDocument } from './document.js';

function getErrorKind({ code, status, details }: ApiError) {
  if (code === 'link_expired') return 'expiredLink';
  if (code === 'rate_limited') return 'rateLimited';
  if (code === 'mail_unavailable') return 'mailUnavailable';
  if (details.field === 'email') return 'invalidEmail';
  return status < 500 ? 'invalidLink' : 'unexpected';
}

export function renderErrorPage(
  { operatorName, operatorEmail }: Config,
  language: string,
  error: ApiError,
): string {
  const t = getTranslator(language);
  const kind = getErrorKind(error);
  return renderDocument({
    language,
    title: t(`errorPage.${kind}.title`),
    paragraphs: [t(`errorPage.${kind}.body`)],
    links: [{ label: t('errorPage.contact', { operatorName }), url: `mailto:${operatorEmail}` }],
  });
}
