import type { Config } from '../../config.js';
import { renderDocument } from '../../html/document.js';
import { formatDuration } from '../../i18n/format-duration.js';
import { getTranslator } from '../../i18n/translator.js';
import { RETENTION_MS } from '../../retention.js';
import type { PrivacyNotice } from './schemas.js';

export function getPrivacyNotice(
  { operatorName, operatorEmail, publicUrl }: Config,
  language: string,
): PrivacyNotice {
  const t = getTranslator(language);
  const records = Object.keys(RETENTION_MS) as (keyof typeof RETENTION_MS)[];
  const periods = records.map((record) =>
    t(`privacy.periods.${record}`, { duration: formatDuration(language, RETENTION_MS[record]) }),
  );
  const sections = [
    {
      title: t('privacy.operator.title'),
      paragraphs: [t('privacy.operator.contact', { operatorName, operatorEmail })],
    },
    {
      title: t('privacy.data.title'),
      paragraphs: [
        t('privacy.data.account'),
        t('privacy.data.content'),
        t('privacy.data.technical'),
      ],
    },
    {
      title: t('privacy.access.title'),
      paragraphs: [
        t('privacy.access.neighbors'),
        t('privacy.access.admins'),
        t('privacy.access.chats'),
        t('privacy.access.votes'),
        t('privacy.access.operator'),
      ],
    },
    {
      title: t('privacy.purposes.title'),
      paragraphs: [t('privacy.purposes.service'), t('privacy.purposes.security')],
    },
    {
      title: t('privacy.retention.title'),
      paragraphs: [t('privacy.retention.content'), t('privacy.retention.deletion'), ...periods],
    },
    {
      title: t('privacy.rights.title'),
      paragraphs: [
        t('privacy.rights.selfService', { deletionUrl: `${publicUrl}/account/delete` }),
        t('privacy.rights.requests', { operatorEmail }),
      ],
    },
  ];
  return { sections };
}

export function renderPrivacyPage(config: Config, language: string): string {
  const t = getTranslator(language);
  return renderDocument({
    ...getPrivacyNotice(config, language),
    language,
    title: t('privacy.title'),
    paragraphs: [],
    links: [{ label: t('deletion.title'), url: `${config.publicUrl}/account/delete` }],
  });
}
