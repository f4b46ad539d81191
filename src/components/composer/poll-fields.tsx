import dayjs from 'dayjs';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/button';
import { DateTimeField } from '@/components/ui/date-time-field';
import { ErrorText } from '@/components/ui/error-text';
import { IconButton } from '@/components/ui/icon-button';
import { TextField } from '@/components/ui/text-field';
import { MAX_LENGTH, MAX_POLL_OPTIONS, MIN_POLL_OPTIONS } from '@/config/limits';
import { useNow } from '@/hooks/use-now';
import type { PollDraft } from '@/state/draft-stores';
import { getPastTimeError, hasDuplicateOptions } from '@/utils/post-draft-rules';

export function PollFields({
  poll,
  onChange,
}: {
  poll: PollDraft;
  onChange: (poll: PollDraft) => void;
}) {
  const { t } = useTranslation();
  const now = useNow();
  const { options } = poll;
  const setOptions = (newOptions: string[]) => onChange({ ...poll, options: newOptions });
  return (
    <>
      {options.map((option, index) => (
        <View key={index} className="flex-row items-end">
          <View className="flex-1">
            <TextField
              label={t('poll.option', { position: index + 1 })}
              maxLength={MAX_LENGTH.pollOption}
              returnKeyType="done"
              value={option}
              onChangeText={(text) =>
                setOptions(
                  options.map((other, otherIndex) => (otherIndex === index ? text : other)),
                )
              }
            />
          </View>
          {options.length > MIN_POLL_OPTIONS && (
            <IconButton
              icon="remove-circle-outline"
              variant="plain"
              className="mb-1"
              label={t('poll.removeOption', { position: index + 1 })}
              onPress={() => setOptions(options.filter((_, otherIndex) => otherIndex !== index))}
            />
          )}
        </View>
      ))}
      {hasDuplicateOptions(poll) && <ErrorText>{t('poll.duplicateOptions')}</ErrorText>}
      {options.length < MAX_POLL_OPTIONS && (
        <Button
          isCompact
          variant="secondary"
          icon="add"
          className="self-start"
          label={t('poll.addOption')}
          onPress={() => setOptions([...options, ''])}
        />
      )}
      <DateTimeField
        isOptional
        label={t('poll.closingDate')}
        value={poll.closesAt}
        error={getPastTimeError(poll.closesAt, now)}
        getSuggestion={() => dayjs().add(1, 'week').hour(20).startOf('hour')}
        onChange={(closesAt) => onChange({ ...poll, closesAt })}
      />
    </>
  );
}
