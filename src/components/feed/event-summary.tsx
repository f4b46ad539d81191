import { clsx } from 'clsx';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { PostEvent } from '@/api/schema';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { useNow } from '@/hooks/use-now';
import { useTheme } from '@/theme/theme';
import { formatDate, formatTimeRange } from '@/utils/dates';
import { getEventStatus } from '@/utils/posts';
import { joinDetails, joinLabels } from '@/utils/text';

export function EventSummary({ event, onPress }: { event: PostEvent; onPress: () => void }) {
  const { t } = useTranslation();
  const { isLargeText } = useTheme();
  const status = getEventStatus(event, useNow());
  const isUpcoming = status === 'upcoming';
  const dateColor = isUpcoming ? 'on-primary' : 'foreground-secondary';
  const details = joinDetails(
    formatTimeRange(event.startsAt, event.endsAt),
    isUpcoming ? t('event.goingCount', { count: event.goingCount }) : t(`event.status.${status}`),
  );
  return (
    <Touchable
      accessibilityLabel={joinLabels(
        event.title,
        formatDate(event.startsAt, 'longDay'),
        details,
        event.location,
      )}
      onPress={onPress}
      className={clsx(
        'gap-3 rounded-field p-2.5',
        isLargeText ? 'items-start' : 'flex-row items-center',
        isUpcoming ? 'bg-primary-container' : 'bg-input',
      )}
    >
      <View
        className={clsx(
          'min-w-[52px] items-center rounded-xl px-1.5 pb-0.5 pt-1.5',
          isUpcoming ? 'bg-primary' : 'bg-card',
        )}
      >
        <Text variant="badge" color={dateColor} className="uppercase">
          {formatDate(event.startsAt, 'month')}
        </Text>
        <Text variant="subtitle" color={dateColor}>
          {new Date(event.startsAt).getDate()}
        </Text>
      </View>
      <View className={isLargeText ? 'self-stretch' : 'flex-1'}>
        <Text variant="name" className={clsx(status === 'cancelled' && 'line-through')}>
          {event.title}
        </Text>
        <Text variant="caption" color={status === 'cancelled' ? 'error' : 'foreground-tertiary'}>
          {details}
        </Text>
        {event.location ? (
          <Text variant="caption" color="foreground-tertiary">
            {event.location}
          </Text>
        ) : null}
      </View>
    </Touchable>
  );
}
