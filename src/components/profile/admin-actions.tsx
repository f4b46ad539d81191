import { useTranslation } from 'react-i18next';
import type { Resident } from '@/api/schema';
import { ListRow } from '@/components/ui/list-row';
import { RowSection } from '@/components/ui/section';
import { showConfirmation } from '@/components/ui/sheets';
import { removeMember, setMemberRole } from '@/hooks/members';
import { useGoBack } from '@/hooks/use-app-stage';

export function AdminActions({ resident }: { resident: Resident }) {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const { membershipId, displayName: name } = resident;

  const confirmPromotion = () =>
    showConfirmation({
      title: t('members.promoteTitle', { name }),
      message: t('members.promoteMessage'),
      confirmLabel: t('members.promote'),
      variant: 'accent',
      onConfirm: () => setMemberRole(membershipId, 'admin'),
    });

  const confirmRemoval = () =>
    showConfirmation({
      title: t('members.removeTitle', { name }),
      message: t('members.removeMessage'),
      confirmLabel: t('members.remove'),
      onConfirm: () => removeMember(membershipId).then(goBack),
    });

  return (
    <RowSection title={t('members.adminActions')}>
      {resident.role !== 'admin' && (
        <ListRow icon="key" title={t('members.promote')} onPress={confirmPromotion} />
      )}
      <ListRow
        isDestructive
        icon="person-remove"
        title={t('members.remove')}
        onPress={confirmRemoval}
      />
    </RowSection>
  );
}
