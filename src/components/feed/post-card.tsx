import { useRecyclingState } from '@shopify/flash-list';
import { isEqual } from 'es-toolkit';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Post } from '@/api/schema';
import { Card } from '@/components/ui/card';
import { LinkedText } from '@/components/ui/linked-text';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { PostAuthor } from './post-author';

const PREVIEW_LINE_COUNT = 6;
const LONG_TEXT_LENGTH = 400;

const isLongText = (text: string) =>
  text.length > LONG_TEXT_LENGTH || text.split('\n').length > PREVIEW_LINE_COUNT;

export const PostCard = memo(function PostCard({ post }: { post: Post }) {
  const { t } = useTranslation();
  const [isTruncated, setIsTruncated] = useRecyclingState(isLongText(post.text), [post.id]);
  return (
    <Card role="article">
      <View className="flex-row">
        <PostAuthor post={post} />
      </View>
      <LinkedText text={post.text} numberOfLines={isTruncated ? PREVIEW_LINE_COUNT : undefined} />
      {isTruncated && (
        <Touchable accessibilityRole="button" hitSlop={14} onPress={() => setIsTruncated(false)}>
          <Text variant="label" color="link">
            {t('post.readMore')}
          </Text>
        </Touchable>
      )}
    </Card>
  );
}, isEqual);
