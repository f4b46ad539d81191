import { useTranslation } from 'react-i18next';
import { countCharacters } from '@/utils/text';
import { Text } from './text';

const VISIBLE_FROM_RATIO = 0.8;

/** Appears near maxLength. Inputs never truncate, so that pasted text is not lost. */
export function CharacterCounter({ text, maxLength }: { text: string; maxLength: number }) {
  const { t } = useTranslation();
  const length = countCharacters(text);
  if (length < maxLength * VISIBLE_FROM_RATIO) return null;
  const isTooLong = length > maxLength;
  return (
    <Text variant="caption" color={isTooLong ? 'error' : 'foreground-tertiary'} className="ml-auto">
      {t(isTooLong ? 'form.counterExceeded' : 'form.counter', { length, maxLength })}
    </Text>
  );
}
