import { useTranslation } from 'react-i18next';
import { confirmSignOut } from '@/components/account/account-sheets';
import { ListRow } from '@/components/ui/list-row';
import { RowSection } from '@/components/ui/section';

export function AccountSection() {
  const { t } = useTranslation();
  return (
    <RowSection title={t('account.title')}>
      <ListRow icon="log-out" title={t('account.signOut')} onPress={confirmSignOut} />
    </RowSection>
  );
}
