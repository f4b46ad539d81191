import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Conversation } from '@/api/schema';
import { openProfile } from '@/components/directory/resident-row';
import { StackHeader } from '@/components/navigation/stack-header';
import { getBlockItem } from '@/components/profile/block-item';
import { PersonLink } from '@/components/profile/person-link';
import { getReportItem } from '@/components/reports/report-sheet';
import { IconButton } from '@/components/ui/icon-button';
import { showMenu } from '@/components/ui/sheets';
import { useIsBlocked } from '@/hooks/blocks';
import { getProfile } from '@/utils/people';

export function ChatHeader({ conversation }: { conversation: Conversation }) {
  const { t } = useTranslation();
  const profile = getProfile(conversation.neighbor);
  const isBlocked = useIsBlocked(profile?.userId);
  return (
    <View className="border-b border-divider">
      <StackHeader>
        <PersonLink
          person={conversation.neighbor}
          details={profile && t('people.apartment', { label: profile.apartmentLabel })}
          isCompact
        />
        {profile && (
          <IconButton
            icon="ellipsis-horizontal"
            label={t('common.options')}
            onPress={() =>
              showMenu(profile.displayName, [
                {
                  icon: 'person',
                  title: t('chat.viewProfile'),
                  onPress: () => openProfile(profile.userId),
                },
                getReportItem('user', profile.userId),
                getBlockItem(profile, isBlocked),
              ])
            }
          />
        )}
      </StackHeader>
    </View>
  );
}
