import { useTranslation } from 'react-i18next';
import { RowSection } from '@/components/ui/section';
import { LinkRow } from './link-row';

export function PreferencesSection() {
  const { t } = useTranslation();
  return (
    <RowSection title={t('settings.preferences')}>
      <LinkRow icon="language" title={t('language.title')} href="/preferences/language" />
      <LinkRow icon="accessibility" title={t('appearance.title')} href="/preferences/appearance" />
    </RowSection>
  );
}
