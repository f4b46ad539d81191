import { clsx } from 'clsx';
import { View } from 'react-native';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import type { ChatMessage } from '@/utils/chat-rows';
import { formatDate } from '@/utils/dates';

const STATUS_ICONS = {
  sending: 'time-outline',
  sent: 'checkmark',
  read: 'checkmark-done',
  failed: 'alert-circle',
} as const;

/** The time and the status ticks, in the bottom right corner of a bubble or a photo. */
export function MessageTime({ message, isOnPhoto }: { message: ChatMessage; isOnPhoto?: boolean }) {
  const { isOwn, status, createdAt } = message;
  return (
    <View
      className={clsx(
        'absolute bottom-2 flex-row items-center gap-1',
        isOnPhoto ? 'right-2 rounded-full bg-scrim px-2 py-0.5' : 'right-3',
      )}
    >
      <Text variant="micro" color={isOwn || isOnPhoto ? 'on-primary' : 'foreground-tertiary'}>
        {formatDate(createdAt, 'time')}
      </Text>
      {isOwn && (
        <Icon
          name={STATUS_ICONS[status]}
          color={status === 'read' ? 'accent' : 'on-primary'}
          size={14}
        />
      )}
    </View>
  );
}
