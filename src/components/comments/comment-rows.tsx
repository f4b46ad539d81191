import { isEqual } from 'es-toolkit';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import type { Comment } from '@/api/schema';
import { openProfile } from '@/components/directory/resident-row';
import { getReportItem } from '@/components/reports/report-sheet';
import { SendFailure } from '@/components/ui/send-failure';
import { showConfirmation, showMenu } from '@/components/ui/sheets';
import { getTextMenuItems } from '@/components/ui/text-menu-items';
import { deleteComment, discardPendingComment, sendPendingComment } from '@/hooks/comments';
import { useIsAdmin, useOwnProfile } from '@/hooks/me';
import { useIsSelf } from '@/hooks/use-is-self';
import { useNow } from '@/hooks/use-now';
import { useSendingCommentStore, type PendingComment } from '@/state/comment-stores';
import { formatAge } from '@/utils/dates';
import { getPersonName, getProfile } from '@/utils/people';
import { joinDetails } from '@/utils/text';
import { CommentBubble } from './comment-bubble';

export const CommentRow = memo(function CommentRow({ comment }: { comment: Comment }) {
  const { t } = useTranslation();
  const now = useNow();
  const isAuthor = useIsSelf(comment.author);
  const isAdmin = useIsAdmin();
  const profile = getProfile(comment.author);
  const name = getPersonName(comment.author);

  const confirmDeletion = () =>
    showConfirmation({
      title: t('comments.deleteTitle'),
      message: t('comments.deleteMessage'),
      confirmLabel: t('comments.delete'),
      onConfirm: () => deleteComment(comment),
    });

  const showCommentMenu = () =>
    showMenu(name, [
      profile && {
        icon: 'person',
        title: t('chat.viewProfile'),
        onPress: () => openProfile(profile.userId),
      },
      ...getTextMenuItems(comment.text),
      !isAuthor && getReportItem('comment', comment.id),
      (isAuthor || isAdmin) && {
        icon: 'trash',
        title: t('comments.delete'),
        isDestructive: true,
        onPress: confirmDeletion,
      },
    ]);

  return (
    <CommentBubble
      profile={profile}
      name={name}
      details={joinDetails(profile?.apartmentLabel, formatAge(comment.createdAt, now))}
      text={comment.text}
      onPress={showCommentMenu}
    />
  );
}, isEqual);

export function PendingCommentRow({ comment }: { comment: PendingComment }) {
  const { t } = useTranslation();
  const profile = useOwnProfile();
  const isSending = useSendingCommentStore((state) => state[comment.id]);
  const name = profile?.displayName ?? '';
  return (
    <CommentBubble
      profile={profile}
      name={name}
      details={t(isSending ? 'chat.status.sending' : 'chat.status.failed')}
      text={comment.text}
      onPress={() => showMenu(name, getTextMenuItems(comment.text))}
    >
      {!isSending && (
        <SendFailure
          errorCode={comment.errorCode}
          retryAfterSeconds={comment.retryAfterSeconds}
          onRetry={() => sendPendingComment(comment)}
          onDiscard={() => discardPendingComment(comment.id)}
        />
      )}
    </CommentBubble>
  );
}
