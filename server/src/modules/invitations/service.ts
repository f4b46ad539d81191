import { compact } from 'es-toolkit';
import QRCode from 'qrcode';
import type { Config } from '../../config.js';
import type { Context } from '../../context.js';
import { renderDocument, renderTemplate } from '../../html/document.js';
import { getTranslator } from '../../i18n/translator.js';
import { createMembershipRequiredError } from '../auth/access.js';
import { POSTER_TEMPLATE } from './poster-template.js';

const LONG_NAME_LENGTH = 26;

const formatInviteCode = (code: string) => `${code.slice(0, 4)} ${code.slice(4)}`;

/** Does not look the code up, so the page reveals nothing to someone who guesses codes. */
export function renderInvitePage(config: Config, language: string, inviteCode: string): string {
  const t = getTranslator(language);
  const storeLinks = compact([
    config.iosAppUrl && { label: t('invite.getIosApp'), url: config.iosAppUrl },
    config.androidAppUrl && { label: t('invite.getAndroidApp'), url: config.androidAppUrl },
  ]);
  const operatorLink = {
    label: t('invite.askOperator', { operatorName: config.operatorName }),
    url: `mailto:${config.operatorEmail}`,
  };
  return renderDocument({
    language,
    title: t('invite.title'),
    paragraphs: [t('invite.intro')],
    action: {
      label: t('openApp'),
      url: `${config.appLinkBaseUrl}invite/${encodeURIComponent(inviteCode)}`,
    },
    code: { label: t('invite.codeHint'), value: formatInviteCode(inviteCode) },
    links: storeLinks.length > 0 ? storeLinks : [operatorLink],
    footer: t('invite.promise'),
  });
}

export async function renderPoster(
  { config, db }: Context,
  userId: string,
  language: string,
): Promise<string> {
  const building = await db.runAsUser(userId, (trx) => trx.from('buildings').first());
  if (!building?.invite_code) throw createMembershipRequiredError();

  const t = getTranslator(language);
  const inviteUrl = `${config.publicUrl}/invite/${building.invite_code}`;
  return renderTemplate(POSTER_TEMPLATE, {
    language,
    inviteUrl,
    buildingName: building.name,
    isLongName: building.name.length > LONG_NAME_LENGTH,
    tagline: t('poster.tagline'),
    qrCodeSvg: await QRCode.toString(inviteUrl, { type: 'svg', margin: 0 }),
    codeLabel: t('poster.code'),
    code: formatInviteCode(building.invite_code),
    steps: [t('poster.scanStep'), t('poster.signInStep'), t('poster.approvalStep')],
    footer: t('invite.promise'),
  });
}
