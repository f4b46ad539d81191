import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { stopSpeech, useSpeechStore } from '@/state/speech-store';
import { Button } from './button';

/** Leaves the tab bar and the message input uncovered. */
const BOTTOM_BAR_CLEARANCE = 84;

/** Floats over every screen while a text is read aloud. */
export function StopSpeechButton() {
  const { t } = useTranslation();
  const bottom = useSafeAreaInsets().bottom + BOTTOM_BAR_CLEARANCE;
  if (!useSpeechStore((state) => state.utteranceId)) return null;
  return (
    <View className="absolute self-center" style={{ bottom }}>
      <Button
        isCompact
        variant="primary"
        icon="stop"
        label={t('speech.stop')}
        onPress={stopSpeech}
      />
    </View>
  );
}
