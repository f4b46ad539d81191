import type { PushPayload } from '@/api/schema';
import { t } from '@/i18n/i18n';
import type { LocalNotification } from '@/platform/adapters';

function getDestination({
  type,
  targetId,
}: PushPayload): Pick<LocalNotification, 'channel' | 'href'> {
  switch (type) {
    case 'message':
      return { channel: 'messages', href: `/chats/${targetId}` };
    case 'post':
    case 'comment':
    case 'eventReminder':
    case 'eventMoved':
    case 'eventCancelled':
      return { channel: 'posts', href: `/posts/${targetId}` };
    case 'joinRequest':
    case 'promoted':
      return { channel: 'building', href: '/building/members' };
    case 'report':
      return { channel: 'building', href: '/building/reports' };
    case 'approved':
      return { channel: 'building', href: '/' };
    case 'rejected':
      return { channel: 'building', href: '/join' };
  }
}

export function describePush(payload: PushPayload): LocalNotification {
  const preview = payload.preview || t('photos.photo');
  return {
    ...getDestination(payload),
    title: payload.subject,
    body: t(`push.${payload.type}`, { preview }),
  };
}
