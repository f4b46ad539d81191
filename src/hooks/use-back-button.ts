import { useEffect } from 'react';
import { BackHandler, Platform } from 'react-native';

/** While mounted, makes Android's back button call onBack instead of navigating. */
export function useBackButton(onBack: () => void): void {
  useEffect(() => {
    if (Platform.OS !== 'android') return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onBack();
      return true;
    });
    return () => subscription.remove();
  }, [onBack]);
}
