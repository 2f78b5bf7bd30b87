import { describe, expect, it } from 'vitest';
import { type ColorName, palettes, signatureColors, toneColors } from './palettes';

const MIN_TEXT_CONTRAST = 4.5;
const MIN_CONTROL_CONTRAST = 3;

/** Relative luminance, as WCAG 2 defines it. */
function computeLuminance(hexColor: string) {
  const getChannel = (offset: number) => {
    const value = parseInt(hexColor.slice(offset, offset + 2), 16) / 255;
    return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
  };
  return 0.2126 * getChannel(1) + 0.7152 * getChannel(3) + 0.0722 * getChannel(5);
}

function computeContrast(firstColor: string, secondColor: string) {
  const luminances = [firstColor, secondColor].map(computeLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

const tones = Object.values(toneColors);
const neutralBackgrounds: ColorName[] = ['background', 'surface', 'surfaceRaised'];
const commonForegrounds: ColorName[] = ['text', 'textMuted', 'accent'];

const textPairs: { foreground: ColorName; background: ColorName }[] = [
  ...neutralBackgrounds.flatMap((background) => [
    { foreground: 'text' as const, background },
    ...tones.map(({ foreground }) => ({ foreground, background })),
  ]),
  // Badges and tonal buttons, then the message and the action of a notice.
  ...tones,
  ...tones.flatMap(({ background }) =>
    commonForegrounds.map((foreground) => ({ foreground, background })),
  ),
  { foreground: 'onAccent', background: 'accent' },
  { foreground: 'onAccent', background: 'danger' },
];

it('computes the contrast of black on white as 21', () => {
  expect(computeContrast('#000000', '#FFFFFF')).toBeCloseTo(21);
});

it('draws a signature with the contrast of text', () => {
  expect(computeContrast(signatureColors.ink, signatureColors.background)).toBeGreaterThanOrEqual(
    MIN_TEXT_CONTRAST,
  );
});

describe.each(Object.entries(palettes))('%s palette', (_name, colors) => {
  it('gives every text colour 4.5:1 on each background that it is used on', () => {
    const failingPairs = textPairs.filter(
      ({ foreground, background }) =>
        computeContrast(colors[foreground], colors[background]) < MIN_TEXT_CONTRAST,
    );
    expect(failingPairs).toEqual([]);
  });

  it.each(['background', 'surface'] as const)('gives an input border 3:1 on %s', (background) => {
    expect(computeContrast(colors.inputBorder, colors[background])).toBeGreaterThanOrEqual(
      MIN_CONTROL_CONTRAST,
    );
  });
});
