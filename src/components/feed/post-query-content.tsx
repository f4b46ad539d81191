import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Post } from '@/api/schema';
import { QueryContent } from '@/components/ui/query-content';
import { CardsSkeleton } from '@/components/ui/skeleton';
import { usePostQuery } from '@/hooks/posts';

/** Queries the post that the route's postId parameter names. */
export function useRoutePostQuery() {
  return usePostQuery(useLocalSearchParams<{ postId: string }>().postId);
}

export function PostQueryContent({ children }: { children: (post: Post) => ReactNode }) {
  const { t } = useTranslation();
  return (
    <QueryContent
      query={useRoutePostQuery()}
      skeleton={<CardsSkeleton cardCount={1} />}
      notFoundTitle={t('post.notFound')}
    >
      {children}
    </QueryContent>
  );
}
