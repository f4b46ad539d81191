import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { MAX_LENGTH } from '@/config/limits';
import { Icon } from './icon';
import { IconButton } from './icon-button';
import { Input } from './input';

interface SearchFieldProps {
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  autoFocus?: boolean;
}

export function SearchField(props: SearchFieldProps) {
  const { t } = useTranslation();
  return (
    <View className="mx-4 mb-3 flex-row items-center rounded-field bg-input pl-4">
      <Icon name="search" color="foreground-tertiary" size={20} />
      <Input
        {...props}
        variant="search"
        placeholder={props.label}
        autoCapitalize="none"
        autoCorrect={false}
        maxLength={MAX_LENGTH.searchQuery}
        returnKeyType="search"
        className="min-h-12 min-w-0 flex-1 px-2 py-2"
      />
      {props.value !== '' && (
        <IconButton
          icon="close-circle"
          variant="plain"
          label={t('common.clearSearch')}
          onPress={() => props.onChangeText('')}
        />
      )}
    </View>
  );
}
