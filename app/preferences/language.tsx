import { useTranslation } from 'react-i18next';
import { StackHeader } from '@/components/navigation/stack-header';
import { RadioRows } from '@/components/ui/radio-rows';
import { Screen, ScrollContent } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { chooseLanguage } from '@/hooks/language';
import { isLanguage, LANGUAGE_NAMES } from '@/i18n/languages';
import { usePreferencesStore } from '@/state/preferences-store';

const LANGUAGE_OPTIONS = Object.keys(LANGUAGE_NAMES)
  .filter(isLanguage)
  .map((value) => ({ value, label: LANGUAGE_NAMES[value] }));

export default function LanguageScreen() {
  const { t } = useTranslation();
  const language = usePreferencesStore((preferences) => preferences.language);
  return (
    <Screen>
      <StackHeader title={t('language.title')} />
      <ScrollContent>
        <RadioRows
          label={t('language.title')}
          options={[{ value: 'system', label: t('language.system') }, ...LANGUAGE_OPTIONS]}
          value={language}
          onChange={chooseLanguage}
        />
        <Text variant="caption" color="foreground-tertiary" className="px-1">
          {t('language.hint')}
        </Text>
      </ScrollContent>
    </Screen>
  );
}
