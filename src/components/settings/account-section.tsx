import { useTranslation } from 'react-i18next';
import {
  confirmOtherSignOut,
  confirmSignOut,
  downloadData,
} from '@/components/account/account-sheets';
import { ListRow } from '@/components/ui/list-row';
import { RowSection } from '@/components/ui/section';
import { showConfirmation } from '@/components/ui/sheets';
import { leaveBuilding } from '@/hooks/building';
import { useIsAdmin } from '@/hooks/me';
import { useResidentsQuery } from '@/hooks/members';
import { LinkRow } from './link-row';

function useLeaveConsequence() {
  const isAdmin = useIsAdmin();
  const residents = useResidentsQuery().data ?? [];
  if (residents.length === 1) return 'lastResident';
  const adminCount = residents.filter((resident) => resident.role === 'admin').length;
  return isAdmin && adminCount === 1 ? 'lastAdmin' : 'resident';
}

export function AccountSection() {
  const { t } = useTranslation();
  const consequence = useLeaveConsequence();

  const confirmLeaving = () =>
    showConfirmation({
      title: t('account.leaveTitle'),
      message: t(`account.leaveMessage.${consequence}`),
      confirmLabel: t('account.leave'),
      onConfirm: leaveBuilding,
    });

  return (
    <RowSection title={t('account.title')}>
      <ListRow icon="download" title={t('account.export')} onPress={downloadData} />
      <ListRow
        icon="phone-portrait"
        title={t('account.signOutOthers')}
        onPress={confirmOtherSignOut}
      />
      <ListRow icon="log-out" title={t('account.signOut')} onPress={confirmSignOut} />
      <ListRow isDestructive icon="walk" title={t('account.leave')} onPress={confirmLeaving} />
      <LinkRow isDestructive icon="trash" title={t('deleteAccount.title')} href="/account/delete" />
    </RowSection>
  );
}
