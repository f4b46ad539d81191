import { useTranslation } from 'react-i18next';
import { StackHeader } from '@/components/navigation/stack-header';
import { RadioRows } from '@/components/ui/radio-rows';
import { Screen, ScrollContent } from '@/components/ui/screen';
import { RowSection, Section } from '@/components/ui/section';
import { SwitchRow } from '@/components/ui/switch-row';
import { usePreferencesStore, type Preferences } from '@/state/preferences-store';

const THEMES = ['system', 'light', 'dark'] as const;
const TEXT_SIZES = [
  { name: 'standard', value: 1 },
  { name: 'large', value: 1.25 },
  { name: 'larger', value: 1.5 },
  { name: 'largest', value: 2 },
] as const;

export default function AppearanceScreen() {
  const { t } = useTranslation();
  const preferences = usePreferencesStore();
  const bindPreference = <Key extends keyof Preferences>(key: Key) => ({
    value: preferences[key],
    onChange: (value: Preferences[Key]) => void usePreferencesStore.setState({ [key]: value }),
  });

  return (
    <Screen>
      <StackHeader title={t('appearance.title')} />
      <ScrollContent>
        <Section title={t('appearance.theme')}>
          <RadioRows
            label={t('appearance.theme')}
            options={THEMES.map((value) => ({ value, label: t(`appearance.themes.${value}`) }))}
            {...bindPreference('theme')}
          />
        </Section>
        <Section title={t('appearance.textSize')}>
          <RadioRows
            label={t('appearance.textSize')}
            options={TEXT_SIZES.map(({ name, value }) => ({
              value,
              label: t(`appearance.textSizes.${name}`),
            }))}
            {...bindPreference('textScale')}
          />
        </Section>
        <RowSection title={t('appearance.accessibility')}>
          <SwitchRow
            icon="contrast"
            title={t('appearance.highContrast')}
            {...bindPreference('isHighContrast')}
          />
          <SwitchRow
            icon="pause-circle"
            title={t('appearance.reduceMotion')}
            {...bindPreference('isMotionReduced')}
          />
          <SwitchRow
            icon="volume-high"
            title={t('speech.start')}
            subtitle={t('speech.hint')}
            {...bindPreference('canReadAloud')}
          />
        </RowSection>
      </ScrollContent>
    </Screen>
  );
}
