import type { Config } from '../../config.js';
import { renderDocument } from '../../html/document.js';
import { getTranslator } from '../../i18n/translator.js';
import type { Mail } from '../../mail/mailer.js';
import { renderMail } from '../../mail/render-mail.js';

export function renderSignInMail(
  config: Config,
  language: string,
  { email, token, code }: { email: string; token: string; code: string },
): Mail {
  const t = getTranslator(language);
  return renderMail(email, {
    language,
    title: t('signIn.title'),
    paragraphs: [t('signIn.intro')],
    action: { label: t('signIn.action'), url: `${config.publicUrl}/auth/open?token=${token}` },
    code: { label: t('signIn.codeLabel'), value: code },
    footer: t('signIn.footer'),
  });
}

/** Mail clients strip custom schemes, so the mail links to this page, which links to the app. */
export function renderSignInPage(config: Config, language: string, token: string): string {
  const t = getTranslator(language);
  return renderDocument({
    language,
    title: t('signIn.title'),
    paragraphs: [t('signIn.pageIntro')],
    action: {
      label: t('openApp'),
      url: `${config.appLinkBaseUrl}auth/verify?token=${encodeURIComponent(token)}`,
    },
    footer: t('signIn.pageFooter'),
  });
}
