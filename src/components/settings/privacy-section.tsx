import { useTranslation } from 'react-i18next';
import { RowSection } from '@/components/ui/section';
import { LinkRow } from './link-row';

export function PrivacySection() {
  const { t } = useTranslation();
  return (
    <RowSection title={t('settings.privacy')}>
      <LinkRow icon="ban" title={t('blocks.title')} href="/account/blocked" />
      <LinkRow icon="shield-checkmark" title={t('privacy.title')} href="/privacy" />
    </RowSection>
  );
}
