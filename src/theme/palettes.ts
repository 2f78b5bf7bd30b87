const dark = {
  background: '#0A0D14',
  surface: '#111622',
  surfaceRaised: '#182033',
  border: '#252E45',
  inputBorder: '#5C688A',
  text: '#E6EBF5',
  textMuted: '#9AA6C2',
  accent: '#86A5FF',
  onAccent: '#0A0D14',
  accentSurface: '#1F2C52',
  success: '#6FD3A0',
  successSurface: '#1A2F30',
  warning: '#EFC66F',
  warningSurface: '#2D2A24',
  danger: '#FF9590',
  dangerSurface: '#33232C',
  scrim: '#05070BB8',
};

export type ColorPalette = typeof dark;
export type ColorName = keyof ColorPalette;
export type ThemeName = 'light' | 'dark';

const light: ColorPalette = {
  background: '#F5F7FB',
  surface: '#FFFFFF',
  surfaceRaised: '#E9EDF6',
  border: '#D9DFEC',
  inputBorder: '#808BA6',
  text: '#161C2C',
  textMuted: '#525E7A',
  accent: '#2F55C8',
  onAccent: '#FFFFFF',
  accentSurface: '#E0E8FD',
  success: '#146B45',
  successSurface: '#E1F1E9',
  warning: '#7A5600',
  warningSurface: '#F8EFD9',
  danger: '#B3261E',
  dangerSurface: '#FAE6E4',
  scrim: '#0A0D1499',
};

export const palettes: Record<ThemeName, ColorPalette> = { light, dark };

/** A signature is dark ink on white in both themes, as it is on the printed documents. */
export const signatureColors = { ink: light.text, background: light.surface };

export type Tone = 'neutral' | 'accent' | 'success' | 'warning' | 'danger';

export const toneColors: Record<Tone, { foreground: ColorName; background: ColorName }> = {
  neutral: { foreground: 'textMuted', background: 'surfaceRaised' },
  accent: { foreground: 'accent', background: 'accentSurface' },
  success: { foreground: 'success', background: 'successSurface' },
  warning: { foreground: 'warning', background: 'warningSurface' },
  danger: { foreground: 'danger', background: 'dangerSurface' },
};
