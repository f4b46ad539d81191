import type { Ref } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';
import type { Post } from '@/api/schema';
import { SendField } from '@/components/ui/send-field';
import { Text } from '@/components/ui/text';
import { MAX_LENGTH } from '@/config/limits';
import { sendCommentDraft } from '@/hooks/comments';
import { useCommentDraftStore } from '@/state/comment-stores';
import { playSendHaptic } from '@/utils/haptics';

export function CommentInput({ post, ref }: { post: Post; ref: Ref<TextInput> }) {
  const { t } = useTranslation();
  const text = useCommentDraftStore((drafts) => drafts[post.id] ?? '');
  if (post.commentsClosedAt)
    return (
      <Text color="foreground-secondary" className="py-3 text-center">
        {t('errors.comments_closed')}
      </Text>
    );

  function sendComment(): void {
    sendCommentDraft(post.id);
    playSendHaptic();
  }

  return (
    <SendField
      ref={ref}
      label={t('comments.placeholder')}
      value={text}
      maxLength={MAX_LENGTH.commentText}
      onChangeText={(value) => useCommentDraftStore.setState({ [post.id]: value })}
      onSend={sendComment}
    />
  );
}
