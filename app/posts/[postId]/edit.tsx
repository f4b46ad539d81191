import { useTranslation } from 'react-i18next';
import { EditPostForm } from '@/components/composer/edit-post-form';
import { PostQueryContent } from '@/components/feed/post-query-content';
import { StackHeader } from '@/components/navigation/stack-header';
import { OfflineBanner } from '@/components/ui/banner';
import { Screen } from '@/components/ui/screen';

export default function EditPostScreen() {
  const { t } = useTranslation();
  return (
    <Screen>
      <StackHeader title={t('post.edit')} />
      <OfflineBanner message={t('offline.changes')} />
      <PostQueryContent>{(post) => <EditPostForm post={post} />}</PostQueryContent>
    </Screen>
  );
}
