import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { useTheme, type ColorName } from '@/theme/theme';

export function Spinner({ color = 'link' }: { color?: ColorName }) {
  const { t } = useTranslation();
  return (
    <ActivityIndicator accessibilityLabel={t('common.loading')} color={useTheme().colors[color]} />
  );
}
