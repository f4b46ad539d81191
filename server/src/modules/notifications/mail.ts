import type { TFunction } from 'i18next';
import type { Context } from '../../context.js';
import type { DocumentContent } from '../../html/document.js';
import { getTranslator } from '../../i18n/translator.js';
import { renderMail } from '../../mail/render-mail.js';
import { readNotificationPrefs } from './preferences.js';

/** Mails a user, unless they have turned mail off or deleted their account. */
export async function sendNotificationMail(
  { config, db, mailer }: Context,
  userId: string,
  getContent: (t: TFunction) => Pick<DocumentContent, 'title' | 'paragraphs'>,
): Promise<void> {
  const user = await db.runAsUser(userId, async (trx) => {
    const prefs = await readNotificationPrefs(trx);
    return prefs.mail ? trx.from('users').first() : undefined;
  });
  if (!user?.email) return;

  const { language } = user;
  const t = getTranslator(language);
  await mailer.send(
    renderMail(user.email, {
      ...getContent(t),
      language,
      action: { label: t('openApp'), url: `${config.publicUrl}/open` },
      footer: t('notifications.footer'),
    }),
  );
}
