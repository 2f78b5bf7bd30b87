import type { TextStyle } from 'react-native';
import type { FontFamily } from './fontAssets';

/** The system's font scale is followed up to this factor. */
export const MAX_FONT_MULTIPLIER = 2;
/** The limit for a title, which is large already, and for a caption in an area of fixed size. */
export const REDUCED_FONT_MULTIPLIER = 1.3;

// Line heights are explicit because their defaults differ between Android manufacturers.
const variantStyles = {
  title: { fontFamily: 'Inter_700Bold', fontSize: 32, lineHeight: 40, letterSpacing: -0.6 },
  heading: { fontFamily: 'Inter_600SemiBold', fontSize: 22, lineHeight: 28, letterSpacing: -0.2 },
  lead: { fontFamily: 'Inter_400Regular', fontSize: 19, lineHeight: 28 },
  leadStrong: { fontFamily: 'Inter_600SemiBold', fontSize: 19, lineHeight: 28 },
  body: { fontFamily: 'Inter_400Regular', fontSize: 16, lineHeight: 22 },
  bodyStrong: { fontFamily: 'Inter_600SemiBold', fontSize: 16, lineHeight: 22 },
  label: { fontFamily: 'Inter_500Medium', fontSize: 14, lineHeight: 19 },
  labelStrong: { fontFamily: 'Inter_600SemiBold', fontSize: 14, lineHeight: 19 },
  caption: { fontFamily: 'Inter_400Regular', fontSize: 14, lineHeight: 19 },
  badge: { fontFamily: 'Inter_600SemiBold', fontSize: 13, lineHeight: 18 },
  mono: { fontFamily: 'JetBrainsMono_400Regular', fontSize: 16, lineHeight: 22 },
  monoSmall: { fontFamily: 'JetBrainsMono_400Regular', fontSize: 14, lineHeight: 19 },
  eyebrow: {
    fontFamily: 'JetBrainsMono_400Regular',
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 1.2,
    textTransform: 'uppercase',
  },
} as const satisfies Record<string, TextStyle & { fontFamily: FontFamily }>;

export type TextVariant = keyof typeof variantStyles;

const fontWeights: Record<FontFamily, TextStyle['fontWeight']> = {
  Inter_400Regular: '400',
  Inter_500Medium: '500',
  Inter_600SemiBold: '600',
  Inter_700Bold: '700',
  JetBrainsMono_400Regular: '400',
};

/** Matches anything but Latin, Greek, Cyrillic, punctuation and currency signs. */
const UNBUNDLED_SCRIPT_PATTERN = /[^\u0000-\u052F\u1E00-\u20CF]/;

/**
 * Returns the style of `variant` for `text`. Some devices draw nothing for a script that the
 * bundled fonts lack, so such a text, a name in Arabic or Chinese for example, uses the system font.
 */
export function getTextStyle(variant: TextVariant, text = ''): TextStyle {
  const style = variantStyles[variant];
  if (!UNBUNDLED_SCRIPT_PATTERN.test(text)) return style;
  // Named and not left out, or a nested text would inherit the bundled font.
  return { ...style, fontFamily: 'System', fontWeight: fontWeights[style.fontFamily] };
}
