import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import type { Post } from '@/api/schema';
import { showReportSheet } from '@/components/reports/report-sheet';
import { IconButton } from '@/components/ui/icon-button';
import { showConfirmation, showMenu } from '@/components/ui/sheets';
import { useIsAdmin } from '@/hooks/me';
import { deletePost } from '@/hooks/posts';
import { useIsSelf } from '@/hooks/use-is-self';
import { copyText } from '@/utils/clipboard';

interface PostMenuButtonProps {
  post: Post;
  variant?: 'plain';
  onDeleted?: () => void;
}

export function PostMenuButton({ post, variant, onDeleted }: PostMenuButtonProps) {
  const { t } = useTranslation();
  const isAuthor = useIsSelf(post.author);
  const isAdmin = useIsAdmin();

  const confirmDeletion = () =>
    showConfirmation({
      title: t('post.deleteTitle'),
      message: t('post.deleteMessage'),
      confirmLabel: t('post.delete'),
      onConfirm: () => deletePost(post.id).then(onDeleted),
    });

  const showPostMenu = () =>
    showMenu(t('post.options'), [
      isAuthor && {
        icon: 'create',
        title: t('post.edit'),
        onPress: () => router.navigate(`/posts/${post.id}/edit`),
      },
      post.text !== '' && {
        icon: 'copy',
        title: t('common.copy'),
        onPress: () => copyText(post.text),
      },
      !isAuthor && {
        icon: 'flag',
        title: t('reports.report'),
        onPress: () => showReportSheet('post', post.id),
      },
      (isAuthor || isAdmin) && {
        icon: 'trash',
        title: t('post.delete'),
        isDestructive: true,
        onPress: confirmDeletion,
      },
    ]);

  return (
    <IconButton
      icon="ellipsis-horizontal"
      variant={variant}
      label={t('post.options')}
      onPress={showPostMenu}
    />
  );
}
