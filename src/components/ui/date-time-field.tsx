import { clsx } from 'clsx';
import dayjs from 'dayjs';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';
import { getAdapters } from '@/config/runtime';
import { useNow } from '@/hooks/use-now';
import { formatDate } from '@/utils/dates';
import { joinLabels } from '@/utils/text';
import { ErrorText } from './error-text';
import { Icon } from './icon';
import { IconButton } from './icon-button';
import { Text } from './text';
import { Touchable } from './touchable';

interface DateTimeFieldProps {
  label: string;
  /** An ISO 8601 time, which the field shows in the phone's time zone. */
  value: string | null;
  /** The value that an empty field takes when it opens. */
  getSuggestion: () => dayjs.Dayjs;
  onChange: (value: string | null) => void;
  isOptional?: boolean;
  error?: string;
}

export function DateTimeField({
  label,
  value,
  getSuggestion,
  onChange,
  isOptional,
  error,
}: DateTimeFieldProps) {
  const { t } = useTranslation();
  const { DateTimePicker } = getAdapters();
  const now = useNow();
  const [isOpen, setIsOpen] = useState(false);
  const displayedValue = value ? formatDate(value, 'dateTime') : t('form.chooseDate');
  const restingBorder = isOpen ? 'border-link' : 'border-divider';

  function togglePicker(): void {
    Keyboard.dismiss();
    if (!value) onChange(getSuggestion().toISOString());
    setIsOpen(!isOpen);
  }

  function clearValue(): void {
    setIsOpen(false);
    onChange(null);
  }

  return (
    <View className="gap-1.5">
      <Text aria-hidden variant="label">
        {label}
      </Text>
      <View
        className={clsx(
          'flex-row items-center rounded-field border-2 bg-input',
          error ? 'border-error' : restingBorder,
        )}
      >
        <Touchable
          accessibilityLabel={joinLabels(label, displayedValue)}
          aria-expanded={isOpen}
          onPress={togglePicker}
          className="min-h-[50px] flex-1 flex-row items-center gap-2.5 px-4 py-2"
        >
          <Icon name="calendar-outline" color="link" size={20} />
          <Text color={value ? 'foreground' : 'foreground-tertiary'} className="flex-1">
            {displayedValue}
          </Text>
        </Touchable>
        {isOptional && value !== null && (
          <IconButton
            icon="close-circle"
            variant="plain"
            label={t('form.clearDate')}
            onPress={clearValue}
          />
        )}
      </View>
      {error ? <ErrorText>{error}</ErrorText> : null}
      {isOpen && value !== null && (
        <DateTimePicker
          label={label}
          value={new Date(value)}
          minimumDate={dayjs(now).startOf('day').toDate()}
          onChange={(date) => onChange(date.toISOString())}
          onClose={() => setIsOpen(false)}
        />
      )}
    </View>
  );
}
