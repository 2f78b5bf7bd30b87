import { createContext, type ReactNode, use } from 'react';
import { useColorScheme } from 'react-native';
import { type ColorPalette, palettes, type ThemeName } from './palettes';
import type { ThemePreference } from './themePreference';

const ThemeContext = createContext<ThemeName>('light');

interface ThemeProviderProps {
  preference: ThemePreference;
  children: ReactNode;
}

/** Can be nested, to keep a part of the screen light or dark in either theme. */
export function ThemeProvider({ preference, children }: ThemeProviderProps): ReactNode {
  const systemThemeName = useColorScheme() === 'dark' ? 'dark' : 'light';
  return (
    <ThemeContext value={preference === 'system' ? systemThemeName : preference}>
      {children}
    </ThemeContext>
  );
}

export function useThemeName(): ThemeName {
  return use(ThemeContext);
}

export function usePalette(): ColorPalette {
  return palettes[useThemeName()];
}
