import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { formatNumericDate } from '@/shared/time/calendarDate';
import { parseDateInput } from './parseDateInput';

describe('parseDateInput', () => {
  it.each([
    '04/03/1931',
    '4/3/1931',
    '04.03.1931',
    '04-03-1931',
    '4 3 1931',
    '04,03,1931',
    ' 04 / 03 / 1931 ',
    '04031931',
    '1931-03-04',
    '1931/3/4',
    '19310304',
    '4 March 1931',
    '4th of March, 1931',
    'March 4, 1931',
    '4 marzo 1931',
    '4 MAR 1931',
    '4mar1931',
    '4 mar. 1931',
  ])('parses %j', (text) => {
    expect(parseDateInput(text)).toBe('1931-03-04');
  });

  it('parses the Italian ordinal for the first of the month', () => {
    expect(parseDateInput('1° maggio 1940')).toBe('1940-05-01');
  });

  it('accepts 29 February in a leap year', () => {
    expect(parseDateInput('29/02/2000')).toBe('2000-02-29');
  });

  it.each(['31/02/1931', '29/02/1900', '31/04/1950', '00/03/1931', '03/14/1931'])(
    'returns null for the impossible date %j',
    (text) => {
      expect(parseDateInput(text)).toBeNull();
    },
  );

  it.each([
    '',
    '14',
    '14/03',
    '14/03/31',
    '140331',
    '1131931',
    '14/03/193',
    'marzo 1931',
    '14 ma 1931',
  ])('returns null for the incomplete or ambiguous date %j', (text) => {
    expect(parseDateInput(text)).toBeNull();
  });

  it('parses every date that formatNumericDate writes', () => {
    const instants = fc.date({
      min: new Date('1900-01-01'),
      max: new Date('2099-12-31'),
      noInvalidDate: true,
    });
    fc.assert(
      fc.property(instants, (instant) => {
        const date = instant.toISOString().slice(0, 10);
        expect(parseDateInput(formatNumericDate(date))).toBe(date);
      }),
      { seed: 1 },
    );
  });
});
