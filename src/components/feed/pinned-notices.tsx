import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '@/components/ui/icon';
import { Chevron } from '@/components/ui/list-row';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { useFeedQuery } from '@/hooks/posts';
import { useTheme } from '@/theme/theme';
import { getPostSummary } from '@/utils/posts';
import { joinLabels } from '@/utils/text';

export function PinnedNotices() {
  const { t } = useTranslation();
  const { isLargeText } = useTheme();
  const posts = useFeedQuery('pinned').data ?? [];
  if (posts.length === 0) return null;
  return (
    <View className="gap-2 pb-3">
      {posts.map((post) => (
        <Touchable
          key={post.id}
          accessibilityLabel={joinLabels(t('pins.label'), getPostSummary(post))}
          onPress={() => router.navigate(`/posts/${post.id}`)}
          className="min-h-12 flex-row items-center gap-2 rounded-field bg-primary-container px-3.5 py-2"
        >
          <Icon name="pin" color="link" size={18} />
          <Text variant="label" numberOfLines={isLargeText ? 2 : 1} className="flex-1">
            {getPostSummary(post)}
          </Text>
          <Chevron />
        </Touchable>
      ))}
    </View>
  );
}
