import * as Speech from 'expo-speech';
import { create } from 'zustand';
import { i18n, t } from '@/i18n/i18n';
import { showToast } from './overlay-store';

/** utteranceId identifies the text being read; it is null while silent. */
export const useSpeechStore = create<{ utteranceId: symbol | null }>(() => ({ utteranceId: null }));

export async function stopSpeech(): Promise<void> {
  useSpeechStore.setState({ utteranceId: null });
  await Speech.stop();
}

export async function speakText(text: string): Promise<void> {
  await stopSpeech();
  const utteranceId = Symbol();
  // The stop callback of the previous utterance can arrive after this one has started.
  const handleEnd = () =>
    useSpeechStore.setState((state) =>
      state.utteranceId === utteranceId ? { utteranceId: null } : state,
    );

  useSpeechStore.setState({ utteranceId });
  Speech.speak(text.slice(0, Speech.maxSpeechInputLength), {
    language: i18n.language,
    // Gives speech its own audio session on iOS.
    useApplicationAudioSession: false,
    onDone: handleEnd,
    onStopped: handleEnd,
    onError() {
      if (useSpeechStore.getState().utteranceId === utteranceId)
        showToast(t('speech.failed'), 'error');
      handleEnd();
    },
  });
}
