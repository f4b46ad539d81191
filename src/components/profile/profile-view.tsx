import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import type { Resident } from '@/api/schema';
import { openChat } from '@/components/chat/open-chat';
import { getReportItem } from '@/components/reports/report-sheet';
import { Button } from '@/components/ui/button';
import { RowGroup } from '@/components/ui/card';
import { ListRow } from '@/components/ui/list-row';
import { ScrollContent } from '@/components/ui/screen';
import { useIsBlocked } from '@/hooks/blocks';
import { useIsAdmin } from '@/hooks/me';
import { useUserId } from '@/state/session-store';
import { openUrl } from '@/utils/links';
import { AdminActions } from './admin-actions';
import { getBlockItem } from './block-item';
import { ProfileCard } from './profile-card';

export function ProfileView({ resident }: { resident: Resident }) {
  const { t } = useTranslation();
  const isSelf = useUserId() === resident.userId;
  const isAdmin = useIsAdmin();
  const isBlocked = useIsBlocked(resident.userId);
  return (
    <ScrollContent>
      <ProfileCard resident={resident} />
      {isSelf ? (
        <Button
          variant="secondary"
          icon="create-outline"
          label={t('profile.edit')}
          onPress={() => router.navigate('/account/profile')}
        />
      ) : (
        <Button
          icon="chatbubble"
          label={t('profile.message')}
          onPress={() => openChat(resident.userId)}
        />
      )}
      {resident.email !== null && (
        <RowGroup>
          <ListRow
            icon="mail"
            title={resident.email}
            onPress={() => openUrl(`mailto:${resident.email}`)}
          />
        </RowGroup>
      )}
      {!isSelf && (
        <RowGroup>
          <ListRow {...getReportItem('user', resident.userId)} />
          <ListRow {...getBlockItem(resident, isBlocked)} />
        </RowGroup>
      )}
      {!isSelf && isAdmin && <AdminActions resident={resident} />}
    </ScrollContent>
  );
}
