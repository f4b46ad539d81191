import { mapKeys } from 'es-toolkit';
import { DefaultTheme, ThemeProvider as NavigationThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { vars } from 'nativewind';
import { createContext, use, useMemo, type PropsWithChildren } from 'react';
import { useColorScheme, useWindowDimensions, View } from 'react-native';
import palettes from './palettes.json';

export const MOTION_DURATION_MS = 200;

export type ColorName = keyof typeof palettes.shared | keyof typeof palettes.dark;

interface Theme {
  scheme: 'dark' | 'light';
  colors: Record<ColorName, string>;
  textScale: number;
}

function createTheme(scheme: Theme['scheme'], textScale: number): Theme {
  return { scheme, textScale, colors: { ...palettes.shared, ...palettes[scheme] } };
}

const ThemeContext = createContext(createTheme('dark', 1));

export const useTheme = () => use(ThemeContext);

/** Provides the colors as NativeWind variables, as the navigation theme and through useTheme. */
export function ThemeProvider({ children }: PropsWithChildren) {
  const scheme = useColorScheme() === 'light' ? 'light' : 'dark';
  const { fontScale } = useWindowDimensions();
  const theme = useMemo(() => createTheme(scheme, fontScale), [scheme, fontScale]);
  const { background, card, primary } = theme.colors;

  return (
    <ThemeContext value={theme}>
      <NavigationThemeProvider
        value={{
          ...DefaultTheme,
          dark: scheme === 'dark',
          colors: { ...DefaultTheme.colors, background, card, primary },
        }}
      >
        <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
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
