import { useTranslation } from 'react-i18next';
import { hasErrorCode } from '@/api/api-error';
import { PostThread } from '@/components/comments/post-thread';
import { PostMenuButton } from '@/components/feed/post-menu-button';
import { PostQueryContent, useRoutePostQuery } from '@/components/feed/post-query-content';
import { StackHeader } from '@/components/navigation/stack-header';
import { OfflineBanner } from '@/components/ui/banner';
import { KeyboardScreen } from '@/components/ui/screen';
import { useGoBack } from '@/hooks/use-app-stage';

export default function PostDetailScreen() {
  const { t } = useTranslation();
  const { data, error } = useRoutePostQuery();
  const existingPost = hasErrorCode(error, 'not_found') ? undefined : data;
  const goBack = useGoBack();
  return (
    <KeyboardScreen>
      <StackHeader title={t(`post.kind.${existingPost?.kind ?? 'post'}`)}>
        {existingPost && <PostMenuButton post={existingPost} onDeleted={goBack} />}
      </StackHeader>
      <OfflineBanner />
      <PostQueryContent>{(post) => <PostThread key={post.id} post={post} />}</PostQueryContent>
    </KeyboardScreen>
  );
}
