import { useTranslation } from 'react-i18next';
import type { Post } from '@/api/schema';
import { PersonLink } from '@/components/profile/person-link';
import { useNow } from '@/hooks/use-now';
import { formatAge } from '@/utils/dates';
import { getProfile } from '@/utils/people';
import { joinDetails } from '@/utils/text';

export function PostAuthor({ post }: { post: Post }) {
  const { t } = useTranslation();
  const now = useNow();
  const details = joinDetails(
    getProfile(post.author)?.apartmentLabel,
    formatAge(post.createdAt, now),
    post.editedAt && t('post.edited'),
  );
  return <PersonLink person={post.author} details={details} />;
}
