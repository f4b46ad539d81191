import { useTranslation } from 'react-i18next';
import { ResidentRow } from '@/components/directory/resident-row';
import { ListRow } from '@/components/ui/list-row';
import { RowSection } from '@/components/ui/section';
import { showConfirmation } from '@/components/ui/sheets';
import { Text } from '@/components/ui/text';
import { setMemberRole, useResidentsQuery } from '@/hooks/members';

export function AdminList({ ownMembershipId }: { ownMembershipId: string }) {
  const { t } = useTranslation();
  const admins = useResidentsQuery().data?.filter((resident) => resident.role === 'admin');
  if (!admins) return null;

  const confirmStepDown = () =>
    showConfirmation({
      title: t('building.stepDownTitle'),
      message: t('building.stepDownMessage'),
      confirmLabel: t('building.stepDown'),
      onConfirm: () => setMemberRole(ownMembershipId, 'resident'),
    });

  return (
    <RowSection title={t('building.admins')}>
      {admins.map((admin) => (
        <ResidentRow key={admin.userId} resident={admin} />
      ))}
      {admins.length > 1 ? (
        <ListRow
          isDestructive
          icon="arrow-down-circle"
          title={t('building.stepDown')}
          onPress={confirmStepDown}
        />
      ) : (
        <Text variant="caption" color="foreground-tertiary" className="px-4 py-3">
          {t('building.soleAdminHint')}
        </Text>
      )}
    </RowSection>
  );
}
