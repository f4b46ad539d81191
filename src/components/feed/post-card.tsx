import { isEqual } from 'es-toolkit';
import { router } from 'expo-router';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Post } from '@/api/schema';
import { PhotoGrid } from '@/components/photos/photo-grid';
import { Card } from '@/components/ui/card';
import { LinkedText } from '@/components/ui/linked-text';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { PostAuthor } from './post-author';
import { PostBody } from './post-body';
import { PostFooter } from './post-footer';
import { PostMenuButton } from './post-menu-button';

const PREVIEW_LINE_COUNT = 6;
const LONG_TEXT_LENGTH = 400;

const isLongText = (text: string) =>
  text.length > LONG_TEXT_LENGTH || text.split('\n').length > PREVIEW_LINE_COUNT;

export const PostCard = memo(function PostCard({ post }: { post: Post }) {
  const { t } = useTranslation();
  const isTruncated = isLongText(post.text);
  const openPost = () => router.navigate(`/posts/${post.id}`);
  return (
    <Card role="article">
      <View className="-mr-2 flex-row items-center">
        <PostAuthor post={post} />
        <PostMenuButton post={post} variant="plain" />
      </View>
      <PostBody post={post} onPressEvent={openPost}>
        {post.text !== '' && (
          <Touchable accessibilityRole="link" onPress={openPost} className="gap-1">
            <LinkedText
              text={post.text}
              numberOfLines={isTruncated ? PREVIEW_LINE_COUNT : undefined}
            />
            {isTruncated && (
              <Text variant="label" color="link">
                {t('post.readMore')}
              </Text>
            )}
          </Touchable>
        )}
        <PhotoGrid photos={post.photos} />
      </PostBody>
      <PostFooter post={post} onPressComments={openPost} />
    </Card>
  );
}, isEqual);
