import { router } from 'expo-router';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import type { Resident } from '@/api/schema';
import { Avatar } from '@/components/ui/avatar';
import { ListRow } from '@/components/ui/list-row';
import { Tag } from '@/components/ui/tag';
import { useUserId } from '@/state/session-store';

export const openProfile = (userId: string) => router.navigate(`/residents/${userId}`);

interface ResidentRowProps {
  resident: Resident;
  onSelect?: (userId: string) => unknown;
}

export const ResidentRow = memo(function ResidentRow({
  resident,
  onSelect = openProfile,
}: ResidentRowProps) {
  const { t } = useTranslation();
  const isSelf = useUserId() === resident.userId;
  const isAdmin = resident.role === 'admin';
  return (
    <ListRow
      leading={<Avatar profile={resident} />}
      title={isSelf ? t('people.self', { name: resident.displayName }) : resident.displayName}
      subtitle={resident.apartmentLabel}
      trailing={isAdmin ? <Tag label={t('people.admin')} /> : undefined}
      trailingLabel={isAdmin && t('people.admin')}
      onPress={() => onSelect(resident.userId)}
    />
  );
});
