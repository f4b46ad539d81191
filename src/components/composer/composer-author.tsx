import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Avatar } from '@/components/ui/avatar';
import { Text } from '@/components/ui/text';
import { useBuilding, useOwnProfile } from '@/hooks/me';

export function ComposerAuthor() {
  const { t } = useTranslation();
  const profile = useOwnProfile();
  const building = useBuilding();
  return (
    <View accessible className="flex-row items-center gap-3">
      <Avatar profile={profile} />
      <View className="flex-1">
        <Text variant="name">{profile?.displayName}</Text>
        <Text variant="caption" color="foreground-tertiary">
          {t('composer.audience', { building: building?.name })}
        </Text>
      </View>
    </View>
  );
}
