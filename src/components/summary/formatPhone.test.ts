import { expect, it } from 'vitest';
import { formatPhone } from './formatPhone';

it.each([
  ['+393400000001', '+39 340 000 0001'],
  ['0405550199', '040 555 0199'],
  ['+40721000001', '+40 721 000 001'],
  ['340ask', '340ask'],
  ['', ''],
])('formats "%s" as "%s"', (phone, expectedText) => {
  expect(formatPhone(phone)).toBe(expectedText);
});
