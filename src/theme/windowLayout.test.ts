import { expect, it } from 'vitest';
import { computeWindowLayout } from './windowLayout';

it.each([
  [767, false],
  [768, true],
])('at a width of %i dp, isWide is %s', (width, expected) => {
  expect(computeWindowLayout({ width, height: 1024, fontScale: 1 }).isWide).toBe(expected);
});

it.each([
  [844, 390, false],
  [1180, 820, true],
])('at %i by %i dp, isTablet is %s', (width, height, expected) => {
  expect(computeWindowLayout({ width, height, fontScale: 1 }).isTablet).toBe(expected);
});

it.each([
  [320, 1, true],
  [390, 1, false],
  [390, 2, true],
])('at a width of %i dp and a font scale of %i, isCompact is %s', (width, fontScale, expected) => {
  expect(computeWindowLayout({ width, height: 844, fontScale }).isCompact).toBe(expected);
});
