import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Post } from '@/api/schema';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { toggleReaction } from '@/hooks/post-mutations';

const ACTION_CLASSES = 'min-h-12 max-w-full flex-row items-center gap-1.5';

export function PostFooter({ post, onPressComments }: { post: Post; onPressComments: () => void }) {
  const { t } = useTranslation();
  const { hasReacted, reactionCount, commentCount } = post;
  const reactionColor = hasReacted ? 'link' : 'foreground-secondary';
  const reactionLabel =
    reactionCount > 0 ? t('post.thanksCount', { count: reactionCount }) : t('post.thank');
  const commentLabel =
    commentCount > 0 || post.commentsClosedAt
      ? t('comments.count', { count: commentCount })
      : t('comments.add');
  return (
    <View className="-mb-3 flex-row flex-wrap gap-x-6 border-t border-divider">
      <Touchable
        accessibilityRole="checkbox"
        accessibilityLabel={reactionLabel}
        aria-checked={hasReacted}
        onPress={() => toggleReaction(post)}
        className={ACTION_CLASSES}
      >
        <Icon name={hasReacted ? 'heart' : 'heart-outline'} color={reactionColor} size={20} />
        <Text variant="label" color={reactionColor}>
          {reactionLabel}
        </Text>
      </Touchable>
      <Touchable
        accessibilityLabel={commentLabel}
        onPress={onPressComments}
        className={ACTION_CLASSES}
      >
        <Icon name="chatbubble-outline" color="foreground-secondary" size={19} />
        <Text variant="label" color="foreground-secondary">
          {commentLabel}
        </Text>
      </Touchable>
    </View>
  );
}
