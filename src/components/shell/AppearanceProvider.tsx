import { StatusBar } from 'expo-status-bar';
import { type ReactNode, useEffect } from 'react';
import { I18nextProvider } from 'react-i18next';
import { useStore } from 'zustand';
import { useRuntime } from '@/startup/runtimeHooks';
import { ThemeProvider, useThemeName } from '@/theme';

function ThemedStatusBar(): ReactNode {
  return <StatusBar style={useThemeName() === 'dark' ? 'light' : 'dark'} />;
}

/** Applies the user's language and theme. */
export function AppearanceProvider({ children }: { children: ReactNode }): ReactNode {
  const { dependencies, i18n, preferencesStore } = useRuntime();
  const theme = useStore(preferencesStore, (state) => state.preferences.theme);
  useEffect(() => dependencies.applyNativeTheme(theme), [dependencies, theme]);

  return (
    <I18nextProvider i18n={i18n}>
      <ThemeProvider preference={theme}>
        <ThemedStatusBar />
        {children}
      </ThemeProvider>
    </I18nextProvider>
  );
}
