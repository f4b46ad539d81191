import type { Post } from '@/api/schema';
import { PhotoPager } from '@/components/photos/photo-pager';
import { Card } from '@/components/ui/card';
import { LinkedText } from '@/components/ui/linked-text';
import { EventLinks, openAttendees } from './event-actions';
import { PostAuthor } from './post-author';
import { PostBody } from './post-body';
import { PostFooter } from './post-footer';

export function PostDetailCard({
  post,
  onPressComments,
}: {
  post: Post;
  onPressComments: () => void;
}) {
  return (
    <>
      <Card role="article">
        <PostAuthor post={post} />
        <PostBody post={post} onPressEvent={() => openAttendees(post.id)}>
          {post.text !== '' && <LinkedText selectable text={post.text} />}
          <PhotoPager photos={post.photos} />
        </PostBody>
        <PostFooter post={post} onPressComments={onPressComments} />
      </Card>
      {post.event && <EventLinks post={post} event={post.event} />}
    </>
  );
}
