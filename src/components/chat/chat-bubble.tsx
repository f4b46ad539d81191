import { clsx } from 'clsx';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { LocalImage } from '@/components/photos/local-photo';
import { getListAspectRatio, PhotoTile } from '@/components/photos/photo-tile';
import { Icon } from '@/components/ui/icon';
import { LinkedText } from '@/components/ui/linked-text';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import type { ChatRow } from '@/utils/chat-rows';
import { formatDate } from '@/utils/dates';
import { getMessagePreview } from '@/utils/message-preview';
import { joinLabels } from '@/utils/text';
import { showMessageMenu } from './message-menu';
import { MessageQuote } from './message-quote';
import { MessageTime } from './message-time';

interface ChatBubbleProps {
  row: ChatRow;
  neighborName: string;
}

/** No-break spaces that keep the end of the last line free for MessageTime. */
const getTimeSpacer = (isOwn: boolean) => ` ${'\u00A0'.repeat(isOwn ? 12 : 8)}`;

function getBubbleShape({ isOwn, continuesPrevious, continuesInNext }: ChatRow): string {
  return clsx(
    'max-w-[82%] rounded-bubble',
    isOwn ? 'self-end' : 'self-start',
    continuesPrevious && (isOwn ? 'rounded-tr-md' : 'rounded-tl-md'),
    continuesInNext && (isOwn ? 'rounded-br-md' : 'rounded-bl-md'),
  );
}

function TextBubble({ row, neighborName }: ChatBubbleProps) {
  const { t } = useTranslation();
  const { isOwn, conversationId, replyToMessageId } = row;
  return (
    <Touchable
      accessibilityLabel={joinLabels(
        isOwn ? t('people.you') : neighborName,
        replyToMessageId && t('chat.reply'),
        getMessagePreview(row),
        formatDate(row.createdAt, 'time'),
        isOwn && t(`chat.status.${row.status}`),
      )}
      onLongPress={() => showMessageMenu(row)}
      onPress={() => showMessageMenu(row)}
      className={clsx(getBubbleShape(row), 'px-3.5 py-2', isOwn ? 'bg-primary' : 'bg-input')}
    >
      {replyToMessageId ? (
        <MessageQuote
          conversationId={conversationId}
          messageId={replyToMessageId}
          neighborName={neighborName}
          isOnPrimary={isOwn}
        />
      ) : null}
      <LinkedText
        isInsideButton
        text={row.text ?? ''}
        color={isOwn ? 'on-primary' : 'foreground'}
        linkColor={isOwn ? 'on-primary' : 'link'}
      >
        {getTimeSpacer(isOwn)}
      </LinkedText>
      <MessageTime message={row} />
    </Touchable>
  );
}

function PhotoBubble({ row, showsTime }: { row: ChatRow; showsTime: boolean }) {
  const { t } = useTranslation();
  const { photo, localPhoto } = row;
  return (
    <View
      className={clsx(getBubbleShape(row), 'w-60 overflow-hidden bg-input')}
      style={{ aspectRatio: photo ? getListAspectRatio(photo) : 4 / 3 }}
    >
      {photo && <PhotoTile photos={[photo]} index={0} onLongPress={() => showMessageMenu(row)} />}
      {localPhoto && (
        <View
          accessible
          role="img"
          accessibilityLabel={joinLabels(
            t('people.you'),
            t('photos.photo'),
            formatDate(row.createdAt, 'time'),
            t(`chat.status.${row.status}`),
          )}
          className="flex-1"
        >
          <LocalImage photo={localPhoto} />
        </View>
      )}
      {showsTime && <MessageTime isOnPhoto message={row} />}
    </View>
  );
}

export function ChatBubble({ row, neighborName }: ChatBubbleProps) {
  const { t } = useTranslation();
  if (row.isDeleted) {
    return (
      <View
        className={clsx(
          getBubbleShape(row),
          'flex-row items-center gap-1.5 border border-divider px-3.5 py-2.5',
        )}
      >
        <Icon name="ban-outline" color="foreground-tertiary" size={15} />
        <Text variant="caption" color="foreground-tertiary" className="shrink">
          {t('chat.deleted')}
        </Text>
      </View>
    );
  }

  const hasPhoto = Boolean(row.photo ?? row.localPhoto);
  const hasText = Boolean(row.text || row.replyToMessageId);
  return (
    <View className="gap-[3px]">
      {hasPhoto && (
        <PhotoBubble
          row={{ ...row, continuesInNext: hasText || row.continuesInNext }}
          showsTime={!hasText}
        />
      )}
      {hasText && (
        <TextBubble
          row={{ ...row, continuesPrevious: hasPhoto || row.continuesPrevious }}
          neighborName={neighborName}
        />
      )}
    </View>
  );
}
