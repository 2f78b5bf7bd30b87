export { createStyles } from './createStyles';
export * from './metrics';
export { type ColorName, signatureColors, type Tone, toneColors } from './palettes';
export { ThemeProvider, usePalette, useThemeName } from './ThemeProvider';
export {
  getTextStyle,
  MAX_FONT_MULTIPLIER,
  REDUCED_FONT_MULTIPLIER,
  type TextVariant,
} from './typography';
export { useLayout } from './useLayout';
