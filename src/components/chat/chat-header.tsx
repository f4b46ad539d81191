import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Conversation } from '@/api/schema';
import { openProfile } from '@/components/directory/resident-row';
import { StackHeader } from '@/components/navigation/stack-header';
import { Avatar } from '@/components/ui/avatar';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { getPersonName, getProfile } from '@/utils/people';

export function ChatHeader({ conversation }: { conversation: Conversation }) {
  const { t } = useTranslation();
  const profile = getProfile(conversation.neighbor);
  return (
    <View className="border-b border-divider">
      <StackHeader>
        <Touchable
          accessibilityRole="button"
          disabled={!profile}
          onPress={() => profile && openProfile(profile.userId)}
          className="flex-1 flex-row items-center gap-3"
        >
          <Avatar profile={profile} />
          <View className="flex-1">
            <Text variant="name" numberOfLines={1}>
              {getPersonName(conversation.neighbor)}
            </Text>
            {profile && (
              <Text variant="caption" color="foreground-tertiary" numberOfLines={1}>
                {t('people.apartment', { label: profile.apartmentLabel })}
              </Text>
            )}
          </View>
        </Touchable>
      </StackHeader>
    </View>
  );
}
