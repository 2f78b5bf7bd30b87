import { DefaultTheme, ThemeProvider as NavigationThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { type ReactNode, useEffect, useMemo } from 'react';
import { I18nextProvider } from 'react-i18next';
import { useStore } from 'zustand';
import { useRuntime } from '@/startup/runtimeHooks';
import { ThemeProvider, usePalette, useThemeName } from '@/theme';

/** Themes the status bar, and the background that shows during a screen transition. */
function NativeAppearance({ children }: { children: ReactNode }): ReactNode {
  const isDark = useThemeName() === 'dark';
  const { background } = usePalette();
  const navigationTheme = useMemo(
    () => ({ ...DefaultTheme, dark: isDark, colors: { ...DefaultTheme.colors, background } }),
    [background, isDark],
  );
  return (
    <NavigationThemeProvider value={navigationTheme}>
      <StatusBar style={isDark ? 'light' : 'dark'} />
      {children}
    </NavigationThemeProvider>
  );
}

/** Applies the user's language and theme. */
export function AppearanceProvider({ children }: { children: ReactNode }): ReactNode {
  const { dependencies, i18n, preferencesStore } = useRuntime();
  const theme = useStore(preferencesStore, (state) => state.preferences.theme);
  useEffect(() => dependencies.applyNativeTheme(theme), [dependencies, theme]);

  return (
    <I18nextProvider i18n={i18n}>
      <ThemeProvider preference={theme}>
        <NativeAppearance>{children}</NativeAppearance>
      </ThemeProvider>
    </I18nextProvider>
  );
}
