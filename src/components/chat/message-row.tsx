import { isEqual } from 'es-toolkit';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ProgressBar } from '@/components/ui/progress-bar';
import { SendFailure } from '@/components/ui/send-failure';
import { Text } from '@/components/ui/text';
import { useNow } from '@/hooks/use-now';
import { retryMessage } from '@/realtime/message-queue';
import { removeQueuedMessage } from '@/state/message-queue-store';
import { useUploadProgressStore } from '@/state/upload-progress-store';
import type { ChatRow } from '@/utils/chat-rows';
import { formatDay } from '@/utils/dates';
import { ChatBubble } from './chat-bubble';
import { isStoredMessage, startReply } from './message-menu';
import { ReplySwipe } from './reply-swipe';

function DayDivider({ date }: { date: string }) {
  const now = useNow();
  return (
    <Text
      accessibilityRole="header"
      variant="label"
      color="foreground-tertiary"
      className="pb-3 pt-2 text-center"
    >
      {formatDay(date, now)}
    </Text>
  );
}

function UnreadDivider() {
  const { t } = useTranslation();
  return (
    <View className="flex-row items-center gap-3 pb-3 pt-1">
      <View className="h-px flex-1 bg-divider" />
      <Text variant="badge" color="link">
        {t('chat.unreadDivider')}
      </Text>
      <View className="h-px flex-1 bg-divider" />
    </View>
  );
}

function DeliveryStatus({ row }: { row: ChatRow }) {
  const { t } = useTranslation();
  const uploadedFraction = useUploadProgressStore((fractions) => fractions[row.id]);
  if (row.status === 'sending' && uploadedFraction !== undefined) {
    return (
      <View className="w-60 max-w-[82%] self-end py-1">
        <ProgressBar label={t('photos.uploading')} fraction={uploadedFraction} />
      </View>
    );
  }
  if (row.errorCode) {
    return (
      <SendFailure
        errorCode={row.errorCode}
        onRetry={() => retryMessage(row)}
        onDiscard={() => removeQueuedMessage(row.id)}
      />
    );
  }
  if (!row.isOwn || !row.isLast || row.isDeleted) return null;
  return (
    <Text aria-hidden variant="caption" color="foreground-tertiary" className="self-end pt-1">
      {t(`chat.status.${row.status}`)}
    </Text>
  );
}

/**
 * The gap and the dividers above trailingItem. They depend on the previous message, so inside
 * MessageRow they would shift the bubble when an earlier page loads.
 */
export function MessageSeparator({ trailingItem: row }: { trailingItem: ChatRow }) {
  return (
    <View className={row.continuesPrevious ? 'px-4 pt-[3px]' : 'px-4 pt-3'}>
      {row.startsDay && <DayDivider date={row.createdAt} />}
      {row.startsUnread && <UnreadDivider />}
    </View>
  );
}

export const MessageRow = memo(function MessageRow({
  row,
  neighborName,
}: {
  row: ChatRow;
  neighborName: string;
}) {
  return (
    <View className="px-4">
      <ReplySwipe
        isOwn={row.isOwn}
        isEnabled={isStoredMessage(row)}
        onReply={() => startReply(row)}
      >
        <ChatBubble row={row} neighborName={neighborName} />
      </ReplySwipe>
      <DeliveryStatus row={row} />
    </View>
  );
}, isEqual);
