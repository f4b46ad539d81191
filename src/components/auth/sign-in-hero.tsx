import { useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { BuildingIllustration } from '@/components/ui/building-illustration';
import { Gradient } from '@/components/ui/gradient';
import { Text } from '@/components/ui/text';
import { HERO_GRADIENT } from '@/theme/artwork';

const SHORT_WINDOW_HEIGHT = 720;

export function SignInHero() {
  const { t } = useTranslation();
  const { top } = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const isShort = useWindowDimensions().height < SHORT_WINDOW_HEIGHT;
  return (
    <Gradient
      colors={HERO_GRADIENT}
      className="items-center rounded-b-[36px]"
      style={{ paddingTop: Math.max(top + 8, isShort ? 16 : 60), gap: isShort ? 4 : 28 }}
    >
      {isFocused && <StatusBar style="light" />}
      <Text variant="wordmark" color="on-primary">
        {t('common.wordmark')}
      </Text>
      <BuildingIllustration
        isOnGradient
        width={isShort ? 150 : 300}
        litWindowIndexes={[1, 4, 7, 10, 12]}
      />
    </Gradient>
  );
}
