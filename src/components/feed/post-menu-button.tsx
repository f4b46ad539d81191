import { useTranslation } from 'react-i18next';
import type { Post } from '@/api/schema';
import { IconButton } from '@/components/ui/icon-button';
import { useIsAdmin } from '@/hooks/me';
import { useIsSelf } from '@/hooks/use-is-self';
import { showPostMenu } from './post-menu';

interface PostMenuButtonProps {
  post: Post;
  variant?: 'plain';
  onDeleted?: () => void;
}

export function PostMenuButton({ post, variant, onDeleted }: PostMenuButtonProps) {
  const { t } = useTranslation();
  const isAuthor = useIsSelf(post.author);
  const isAdmin = useIsAdmin();
  return (
    <IconButton
      icon="ellipsis-horizontal"
      variant={variant}
      label={t('post.options')}
      onPress={() => showPostMenu(post, { isAuthor, isAdmin, onDeleted })}
    />
  );
}
