import dayjs from 'dayjs';
import type { DateTimePickerProps } from '@/platform/adapters';
import { useTheme } from '@/theme/theme';

export function BrowserDateTimePicker({ label, value, onChange }: DateTimePickerProps) {
  const { scheme, colors } = useTheme();
  return (
    <input
      type="datetime-local"
      aria-label={label}
      value={dayjs(value).format('YYYY-MM-DDTHH:mm')}
      onChange={({ target }) => target.value && onChange(new Date(target.value))}
      style={{
        padding: 16,
        border: 0,
        borderRadius: 16,
        font: '16px Inter_400Regular',
        colorScheme: scheme,
        background: colors.card,
        color: colors.foreground,
      }}
    />
  );
}
