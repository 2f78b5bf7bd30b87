import type { StyleSheet } from 'react-native';
import { type ColorPalette, palettes } from './palettes';
import { useThemeName } from './ThemeProvider';

/** Builds the styles once for each theme, and returns a hook that selects the current ones. */
export function createStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (colors: ColorPalette) => Styles,
): () => Styles {
  const stylesByTheme = { light: buildStyles(palettes.light), dark: buildStyles(palettes.dark) };
  return function useStyles(): Styles {
    return stylesByTheme[useThemeName()];
  };
}
