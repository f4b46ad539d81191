import NativePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { useTheme } from '@/theme/theme';
import type { DateTimePickerProps } from '../adapters';

function IosPicker({ label, value, minimumDate, onChange }: DateTimePickerProps) {
  const { i18n } = useTranslation();
  const { scheme } = useTheme();
  return (
    <NativePicker
      accessibilityLabel={label}
      mode="datetime"
      display="spinner"
      minuteInterval={5}
      locale={i18n.language}
      themeVariant={scheme}
      value={value}
      minimumDate={minimumDate}
      onValueChange={(_, date) => onChange(date)}
      style={{ alignSelf: 'center' }}
    />
  );
}

/** Android has no combined picker, so the time dialog follows the date dialog. */
function AndroidPicker({ value, minimumDate, onChange, onClose }: DateTimePickerProps) {
  const confirmValue = useEffectEvent((_: unknown, date: Date) => {
    onChange(date);
    onClose();
  });
  const openDialogs = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode: 'date',
      value,
      minimumDate,
      onDismiss: onClose,
      onError: onClose,
      onValueChange: (_, date) =>
        DateTimePickerAndroid.open({
          mode: 'time',
          value: date,
          is24Hour: true,
          onDismiss: onClose,
          onError: onClose,
          onValueChange: (event, time) => confirmValue(event, time),
        }),
    }),
  );
  useEffect(() => openDialogs(), []);
  return null;
}

export const DateTimePicker = Platform.OS === 'android' ? AndroidPicker : IosPicker;
