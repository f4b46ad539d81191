import { clsx } from 'clsx';
import { sumBy } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Poll, Post } from '@/api/schema';
import { RadioMark } from '@/components/ui/radio-rows';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { setVote } from '@/hooks/post-mutations';
import { useNow } from '@/hooks/use-now';
import { useTheme } from '@/theme/theme';
import { formatDate } from '@/utils/dates';
import { joinDetails, joinLabels } from '@/utils/text';

export function PollOptions({ post, poll }: { post: Post; poll: Poll }) {
  const { t } = useTranslation();
  const { isLargeText } = useTheme();
  const now = useNow();
  const isClosed = poll.closesAt !== null && Date.parse(poll.closesAt) <= now;
  const totalCount = sumBy(poll.options, (option) => option.voteCount);
  const deadline =
    poll.closesAt && t('poll.closesOn', { date: formatDate(poll.closesAt, 'dateTime') });

  return (
    <View className="gap-2">
      <View
        accessibilityRole="radiogroup"
        accessibilityLabel={t('post.kind.poll')}
        className="gap-2"
      >
        {poll.options.map(({ label, voteCount }, index) => {
          const isSelected = index === poll.ownVote;
          const percent = totalCount === 0 ? 0 : Math.round((voteCount / totalCount) * 100);
          const percentLabel = (
            <Text variant="label" color="foreground-secondary">
              {t('common.percent', { percent })}
            </Text>
          );
          return (
            <Touchable
              key={index}
              accessibilityRole="radio"
              accessibilityLabel={joinLabels(label, t('poll.voteCount', { count: voteCount }))}
              aria-checked={isSelected}
              disabled={isClosed}
              onPress={() => setVote(post, index)}
              className={clsx(
                'gap-2 rounded-field px-3 py-2.5',
                isSelected ? 'bg-primary-container' : 'bg-background',
              )}
            >
              <View className="flex-row items-center gap-2">
                {(isSelected || !isClosed) && <RadioMark isSelected={isSelected} />}
                <Text variant={isSelected ? 'name' : 'body'} className="flex-1">
                  {label}
                </Text>
                {!isLargeText && percentLabel}
              </View>
              {isLargeText && percentLabel}
              <View className="h-1.5 rounded-full bg-divider">
                <View
                  className={clsx('h-1.5 rounded-full', isSelected ? 'bg-link' : 'bg-outline')}
                  style={{ width: `${percent}%` }}
                />
              </View>
            </Touchable>
          );
        })}
      </View>
      <Text variant="caption" color="foreground-tertiary">
        {joinDetails(
          t('poll.voteCount', { count: totalCount }),
          t('poll.anonymous'),
          isClosed ? t('poll.closed') : deadline,
        )}
      </Text>
    </View>
  );
}
