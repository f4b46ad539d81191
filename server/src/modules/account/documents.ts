import type { Config } from '../../config.js';
import { renderDocument } from '../../html/document.js';
import { formatDuration } from '../../i18n/format-duration.js';
import { getTranslator } from '../../i18n/translator.js';
import type { Mail } from '../../mail/mailer.js';
import { renderMail } from '../../mail/render-mail.js';
import { RETENTION_MS } from '../../retention.js';

/** Without a token, the mail says that the address has no account. */
export function renderDeletionMail(
  config: Config,
  language: string,
  { email, token }: { email: string; token: string | undefined },
): Mail {
  const t = getTranslator(language);
  const content = { language, title: t('deletion.title'), footer: t('signIn.footer') };
  if (!token) return renderMail(email, { ...content, paragraphs: [t('deletion.mailNoAccount')] });

  const duration = formatDuration(language, RETENTION_MS.signInLink);
  return renderMail(email, {
    ...content,
    paragraphs: [t('deletion.mailIntro', { duration })],
    action: {
      label: t('deletion.mailAction'),
      url: `${config.publicUrl}/account/delete/confirm?token=${token}`,
    },
  });
}

export function renderDeletionRequestPage(config: Config, language: string): string {
  const t = getTranslator(language);
  return renderDocument({
    language,
    title: t('deletion.title'),
    paragraphs: [t('deletion.consequences'), t('deletion.intro')],
    form: { emailLabel: t('deletion.emailLabel'), submitLabel: t('deletion.sendLink') },
    links: [{ label: t('privacy.title'), url: `${config.publicUrl}/privacy` }],
  });
}

export function renderDeletionLinkSentPage(language: string): string {
  const t = getTranslator(language);
  const duration = formatDuration(language, RETENTION_MS.signInLink);
  return renderDocument({
    language,
    title: t('deletion.sentTitle'),
    paragraphs: [t('deletion.sentIntro', { duration })],
  });
}

export function renderDeletionConfirmationPage(
  language: string,
  { email, token }: { email: string; token: string },
): string {
  const t = getTranslator(language);
  return renderDocument({
    language,
    title: t('deletion.confirmTitle'),
    paragraphs: [t('deletion.confirmIntro', { email }), t('deletion.consequences')],
    form: {
      token,
      checkbox: { name: 'content', value: 'delete', label: t('deletion.deleteContent') },
      submitLabel: t('deletion.confirm'),
    },
  });
}

export function renderAccountDeletedPage(language: string): string {
  const t = getTranslator(language);
  return renderDocument({
    language,
    title: t('deletion.doneTitle'),
    paragraphs: [t('deletion.doneIntro')],
  });
}
