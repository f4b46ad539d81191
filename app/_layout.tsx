import Ionicons from '@expo/vector-icons/Ionicons';
import { QueryClientProvider } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { queryClient } from '@/api/query-client';
import { RootNavigator } from '@/components/navigation/root-navigator';
import { SheetHost } from '@/components/ui/sheet-host';
import { StopSpeechButton } from '@/components/ui/stop-speech-button';
import { ToastHost } from '@/components/ui/toast-host';
import { useSessionStore } from '@/state/session-store';
import { ThemeProvider } from '@/theme/theme';
import { FONTS } from '@/theme/typography';

export { CrashScreen as ErrorBoundary } from '@/components/navigation/crash-screen';

export default function RootLayout() {
  const [areFontsLoaded, fontError] = useFonts({ ...FONTS, ...Ionicons.font });
  const isSessionRestored = useSessionStore((state) => state.isRestored);
  const isReady = isSessionRestored && (areFontsLoaded || fontError !== null);

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <GestureHandlerRootView>
      <KeyboardProvider>
        <QueryClientProvider client={queryClient}>
          <ThemeProvider>
            <SheetHost>
              <RootNavigator />
              <StopSpeechButton />
            </SheetHost>
            <ToastHost />
          </ThemeProvider>
        </QueryClientProvider>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
