import type { Post } from '@/api/schema';
import { PhotoPager } from '@/components/photos/photo-pager';
import { Card } from '@/components/ui/card';
import { LinkedText } from '@/components/ui/linked-text';
import { PostAuthor } from './post-author';

export function PostDetailCard({ post }: { post: Post }) {
  return (
    <Card role="article">
      <PostAuthor post={post} />
      {post.text !== '' && <LinkedText selectable text={post.text} />}
      <PhotoPager photos={post.photos} />
    </Card>
  );
}
