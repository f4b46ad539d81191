import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from './text';

export function ProgressBar({ label, fraction }: { label: string; fraction: number }) {
  const { t } = useTranslation();
  const percent = Math.round(fraction * 100);
  return (
    <View
      accessible
      accessibilityRole="progressbar"
      accessibilityLabel={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      className="w-full gap-1.5"
    >
      <View className="flex-row justify-between gap-2">
        <Text variant="caption" color="foreground-tertiary" className="shrink">
          {label}
        </Text>
        <Text variant="caption" color="foreground-tertiary">
          {t('common.percent', { percent })}
        </Text>
      </View>
      <View className="h-1.5 rounded-full bg-input">
        <View className="h-1.5 rounded-full bg-link" style={{ width: `${percent}%` }} />
      </View>
    </View>
  );
}
