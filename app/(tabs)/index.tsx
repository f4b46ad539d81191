import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { PostList } from '@/components/feed/post-list';
import { TabScreen } from '@/components/navigation/tab-screen';
import { OfflineBanner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { IconButton } from '@/components/ui/icon-button';
import { QueryContent } from '@/components/ui/query-content';
import { CardsSkeleton } from '@/components/ui/skeleton';
import { refreshFeed, useFeedQuery } from '@/hooks/posts';

const openComposer = () => router.navigate('/posts/new');

export default function FeedScreen() {
  const { t } = useTranslation();
  const query = useFeedQuery();
  const emptyState = (
    <EmptyState title={t('feed.empty')}>
      <Button label={t('feed.write')} onPress={openComposer} />
      <Button
        variant="secondary"
        label={t('invite.title')}
        onPress={() => router.navigate('/building/invite')}
      />
    </EmptyState>
  );
  return (
    <TabScreen
      title={t('feed.title')}
      actions={
        <IconButton
          icon="add"
          variant="primary"
          label={t('composer.title')}
          onPress={openComposer}
        />
      }
    >
      <OfflineBanner />
      <QueryContent query={query} skeleton={<CardsSkeleton />} emptyState={emptyState}>
        {(posts) => <PostList posts={posts} query={query} onRefresh={refreshFeed} />}
      </QueryContent>
    </TabScreen>
  );
}
