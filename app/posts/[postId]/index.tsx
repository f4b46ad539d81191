import { useTranslation } from 'react-i18next';
import { PostDetailCard } from '@/components/feed/post-detail-card';
import { PostMenuButton } from '@/components/feed/post-menu-button';
import { PostQueryContent, useRoutePostQuery } from '@/components/feed/post-query-content';
import { StackHeader } from '@/components/navigation/stack-header';
import { OfflineBanner } from '@/components/ui/banner';
import { Screen, ScrollContent } from '@/components/ui/screen';
import { useGoBack } from '@/hooks/use-app-stage';

export default function PostDetailScreen() {
  const { t } = useTranslation();
  const { data: loadedPost, isSuccess } = useRoutePostQuery();
  const goBack = useGoBack();
  return (
    <Screen>
      <StackHeader title={t('post.title')}>
        {isSuccess && loadedPost && <PostMenuButton post={loadedPost} onDeleted={goBack} />}
      </StackHeader>
      <OfflineBanner />
      <PostQueryContent>
        {(post) => (
          <ScrollContent>
            <PostDetailCard post={post} />
          </ScrollContent>
        )}
      </PostQueryContent>
    </Screen>
  );
}
