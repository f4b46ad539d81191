import { mapKeys } from 'es-toolkit';
import { DefaultTheme, ThemeProvider as NavigationThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { vars } from 'nativewind';
import { createContext, use, useMemo, type PropsWithChildren } from 'react';
import { useColorScheme, useWindowDimensions, View } from 'react-native';
import { ReducedMotionConfig, ReduceMotion, useReducedMotion } from 'react-native-reanimated';
import { usePreferencesStore } from '@/state/preferences-store';
import palettes from './palettes.json';

export const MOTION_DURATION_MS = 200;
/** Below this window width divided by textScale, a long word no longer fits beside an avatar. */
const MIN_SCALED_WIDTH = 240;

export type ColorName = keyof typeof palettes.shared | keyof typeof palettes.dark;

interface Theme {
  scheme: 'dark' | 'light';
  colors: Record<ColorName, string>;
  textScale: number;
  /** True if text needs the whole width, so that layouts stack and omit decoration. */
  isLargeText: boolean;
  isMotionReduced: boolean;
}

const ThemeContext = createContext<Theme>({
  scheme: 'dark',
  colors: { ...palettes.shared, ...palettes.dark },
  textScale: 1,
  isLargeText: false,
  isMotionReduced: false,
});

export const useTheme = () => use(ThemeContext);

/** Combines the system's settings with the user's preferences. */
function useResolvedTheme(): Theme {
  const preferences = usePreferencesStore();
  const systemScheme = useColorScheme() === 'light' ? 'light' : 'dark';
  const isSystemMotionReduced = useReducedMotion();
  const { fontScale, width } = useWindowDimensions();

  return useMemo(() => {
    const scheme = preferences.theme === 'system' ? systemScheme : preferences.theme;
    const palette = preferences.isHighContrast
      ? palettes[`${scheme}-high-contrast`]
      : palettes[scheme];
    const textScale = fontScale * preferences.textScale;
    return {
      scheme,
      colors: { ...palettes.shared, ...palette },
      textScale,
      isLargeText: width / textScale < MIN_SCALED_WIDTH,
      isMotionReduced: isSystemMotionReduced || preferences.isMotionReduced,
    };
  }, [preferences, systemScheme, isSystemMotionReduced, fontScale, width]);
}

/** Provides the colors as NativeWind variables, as the navigation theme and through useTheme. */
export function ThemeProvider({ children }: PropsWithChildren) {
  const theme = useResolvedTheme();
  const prefersReducedMotion = usePreferencesStore((preferences) => preferences.isMotionReduced);
  const { background, card, primary } = theme.colors;
  const isDark = theme.scheme === 'dark';

  return (
    <ThemeContext value={theme}>
      <NavigationThemeProvider
        value={{
          ...DefaultTheme,
          dark: isDark,
          colors: { ...DefaultTheme.colors, background, card, primary },
        }}
      >
        <StatusBar style={isDark ? 'light' : 'dark'} />
        {/* Reanimated follows the system's setting by itself. */}
        {prefersReducedMotion && <ReducedMotionConfig mode={ReduceMotion.Always} />}
        <View
          className="flex-1 bg-background"
          style={vars(mapKeys(theme.colors, (_, name) => `--color-${name}`))}
        >
          {children}
        </View>
      </NavigationThemeProvider>
    </ThemeContext>
  );
}
