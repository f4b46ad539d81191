import { router } from 'expo-router';
import type { Post } from '@/api/schema';
import { getReportItem } from '@/components/reports/report-sheet';
import { showConfirmation, showMenu, type MenuItem } from '@/components/ui/sheets';
import { getTextMenuItems } from '@/components/ui/text-menu-items';
import {
  cancelEvent,
  deletePost,
  pinPost,
  setCommentsClosed,
  setHelpResolved,
  unpinPost,
} from '@/hooks/post-mutations';
import { t } from '@/i18n/i18n';
import { showToast } from '@/state/overlay-store';
import { getEventStatus, getFullText } from '@/utils/posts';

function getPinItem({ id, pinnedAt }: Post): MenuItem {
  if (pinnedAt) return { icon: 'pin', title: t('pins.unpin'), onPress: () => unpinPost(id) };
  const pinAndConfirm = (shouldMail: boolean) =>
    pinPost(id, shouldMail).then(() => showToast(t('pins.done')));
  const choices: MenuItem[] = [
    { icon: 'pin', title: t('pins.pinOnly'), onPress: () => pinAndConfirm(false) },
    {
      icon: 'mail',
      title: t('pins.pinAndMail'),
      subtitle: t('pins.mailHint'),
      onPress: () => pinAndConfirm(true),
    },
  ];
  return { icon: 'pin', title: t('pins.pin'), onPress: () => showMenu(t('pins.pin'), choices) };
}

function getCommentStatusItem({ id, commentsClosedAt }: Post): MenuItem {
  return commentsClosedAt
    ? {
        icon: 'lock-open',
        title: t('comments.reopen'),
        onPress: () => setCommentsClosed(id, false),
      }
    : {
        icon: 'lock-closed',
        title: t('comments.close'),
        onPress: () => setCommentsClosed(id, true),
      };
}

function confirmCancellation(postId: string): void {
  showConfirmation({
    title: t('event.cancelTitle'),
    message: t('event.cancelMessage'),
    confirmLabel: t('event.cancel'),
    onConfirm: () => cancelEvent(postId),
  });
}

function confirmDeletion(postId: string, onDeleted?: () => void): void {
  showConfirmation({
    title: t('post.deleteTitle'),
    message: t('post.deleteMessage'),
    confirmLabel: t('post.delete'),
    onConfirm: () => deletePost(postId).then(onDeleted),
  });
}

interface PostMenuOptions {
  isAuthor: boolean;
  isAdmin: boolean;
  onDeleted?: () => void;
}

export function showPostMenu(post: Post, { isAuthor, isAdmin, onDeleted }: PostMenuOptions): void {
  const { id, event } = post;
  const canModerate = isAuthor || isAdmin;
  const isUpcomingEvent = event !== null && getEventStatus(event, Date.now()) === 'upcoming';
  showMenu(t('post.options'), [
    isAuthor && {
      icon: 'create',
      title: t('post.edit'),
      onPress: () => router.navigate(`/posts/${id}/edit`),
    },
    isAuthor &&
      post.resolvedAt !== null && {
        icon: 'refresh',
        title: t('help.reopen'),
        onPress: () => setHelpResolved(id, false),
      },
    ...getTextMenuItems(getFullText(post)),
    isAdmin && getPinItem(post),
    canModerate && getCommentStatusItem(post),
    !isAuthor && getReportItem('post', id),
    isAuthor &&
      isUpcomingEvent && {
        icon: 'close-circle',
        title: t('event.cancel'),
        isDestructive: true,
        onPress: () => confirmCancellation(id),
      },
    canModerate && {
      icon: 'trash',
      title: t('post.delete'),
      isDestructive: true,
      onPress: () => confirmDeletion(id, onDeleted),
    },
  ]);
}
