import type { ReactNode, Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type TextInput } from 'react-native';
import { countCharacters } from '@/utils/text';
import { CharacterCounter } from './character-counter';
import { IconButton } from './icon-button';
import { Input } from './input';

interface SendFieldProps {
  label: string;
  value: string;
  maxLength: number;
  onChangeText: (text: string) => void;
  onSend: () => void;
  /** Allows sending with no text. */
  hasAttachment?: boolean;
  leading?: ReactNode;
  ref?: Ref<TextInput>;
}

/** A growing input with a send button. */
export function SendField({
  maxLength,
  onSend,
  hasAttachment,
  leading,
  ...inputProps
}: SendFieldProps) {
  const { t } = useTranslation();
  const length = countCharacters(inputProps.value);
  const canSend = (length > 0 || hasAttachment) && length <= maxLength;
  return (
    <>
      <CharacterCounter text={inputProps.value} maxLength={maxLength} />
      <View className="flex-row items-end gap-2">
        {leading}
        <Input
          {...inputProps}
          multiline
          placeholder={inputProps.label}
          className="max-h-36 min-h-icon-button min-w-0 flex-1 rounded-card bg-input px-4 py-[11px]"
        />
        <IconButton
          icon="arrow-up"
          variant="accent"
          label={t('common.send')}
          isDisabled={!canSend}
          onPress={onSend}
        />
      </View>
    </>
  );
}
