import { clsx } from 'clsx';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '@/components/ui/icon';
import { LinkedText } from '@/components/ui/linked-text';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import type { ChatRow } from '@/utils/chat-rows';
import { formatDate } from '@/utils/dates';
import { getMessagePreview } from '@/utils/message-preview';
import { joinLabels } from '@/utils/text';
import { showMessageMenu } from './message-menu';

const STATUS_ICONS = {
  sending: 'time-outline',
  sent: 'checkmark',
  read: 'checkmark-done',
  failed: 'alert-circle',
} as const;

/** No-break spaces that keep the end of the last line free for the time and the status. */
const getTimeSpacer = (isOwn: boolean) => ` ${'\u00A0'.repeat(isOwn ? 13 : 9)}`;

export function ChatBubble({ row, neighborName }: { row: ChatRow; neighborName: string }) {
  const { t } = useTranslation();
  const { isOwn, status } = row;
  const time = formatDate(row.createdAt, 'time');
  return (
    <Touchable
      accessibilityLabel={joinLabels(
        isOwn ? t('people.you') : neighborName,
        getMessagePreview(row),
        time,
        isOwn && t(`chat.status.${status}`),
      )}
      onLongPress={() => showMessageMenu(row)}
      onPress={() => showMessageMenu(row)}
      className={clsx(
        'max-w-[82%] rounded-bubble px-3.5 py-2',
        isOwn ? 'self-end bg-primary' : 'self-start bg-input',
        row.continuesPrevious && (isOwn ? 'rounded-tr-md' : 'rounded-tl-md'),
        row.continuesInNext && (isOwn ? 'rounded-br-md' : 'rounded-bl-md'),
      )}
    >
      <LinkedText
        text={row.text ?? ''}
        color={isOwn ? 'on-primary' : 'foreground'}
        linkColor={isOwn ? 'on-primary' : 'link'}
      >
        {getTimeSpacer(isOwn)}
      </LinkedText>
      <View className="absolute bottom-2 right-3 flex-row items-center gap-1">
        <Text variant="micro" color={isOwn ? 'on-primary' : 'foreground-tertiary'}>
          {time}
        </Text>
        {isOwn && (
          <Icon
            name={STATUS_ICONS[status]}
            color={status === 'read' ? 'accent' : 'on-primary'}
            size={14}
          />
        )}
      </View>
    </Touchable>
  );
}
