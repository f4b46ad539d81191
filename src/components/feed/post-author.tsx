import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Post } from '@/api/schema';
import { openProfile } from '@/components/directory/resident-row';
import { Avatar } from '@/components/ui/avatar';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { useNow } from '@/hooks/use-now';
import { formatAge } from '@/utils/dates';
import { getPersonName, getProfile } from '@/utils/people';
import { joinDetails, joinLabels } from '@/utils/text';

export function PostAuthor({ post }: { post: Post }) {
  const { t } = useTranslation();
  const now = useNow();
  const profile = getProfile(post.author);
  const name = getPersonName(post.author);
  const details = joinDetails(
    profile?.apartmentLabel,
    formatAge(post.createdAt, now),
    post.editedAt && t('post.edited'),
  );
  return (
    <Touchable
      accessibilityLabel={joinLabels(name, details)}
      disabled={!profile}
      hitSlop={2}
      onPress={() => profile && openProfile(profile.userId)}
      className="flex-1 flex-row items-center gap-3"
    >
      <Avatar profile={profile} />
      <View className="flex-1">
        <Text
          variant="name"
          color={profile ? 'foreground' : 'foreground-secondary'}
          numberOfLines={2}
        >
          {name}
        </Text>
        <Text variant="caption" color="foreground-tertiary">
          {details}
        </Text>
      </View>
    </Touchable>
  );
}
