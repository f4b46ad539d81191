import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from '@/components/ui/icon-button';
import { Text } from '@/components/ui/text';
import { useGoBack } from '@/hooks/use-app-stage';

interface StackHeaderProps extends PropsWithChildren {
  title?: string;
  /** Replaces the back button with a close button. */
  onClose?: () => void;
}

/** children follow the title. */
export function StackHeader({ title, onClose, children }: StackHeaderProps) {
  const { t } = useTranslation();
  const goBack = useGoBack();
  return (
    <View className="flex-row items-center gap-3 px-4 py-3">
      {onClose ? (
        <IconButton icon="close" label={t('common.close')} onPress={onClose} />
      ) : (
        <IconButton icon="chevron-back" label={t('common.back')} onPress={goBack} />
      )}
      {title !== undefined && (
        <Text accessibilityRole="header" variant="navigation" numberOfLines={2} className="flex-1">
          {title}
        </Text>
      )}
      {children}
    </View>
  );
}
