import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { formatNumericDate } from '@/shared/time/calendarDate';
import { parseDateInput, safeParseDateInput } from './parseDateInput';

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
    'mar 4 1931',
    'il 4 marzo del 1931',
    'mercoledì 4 marzo 1931',
    'Wed, 04/03/1931',
    '0403 1931',
    '04/031931',
    '０４／０３／１９３１',
    '\u200E04\u201103\u20111931\u00A0',
    '1931-03-04T00:00:00.000Z',
    '04/03/1931 0:00',
  ])('parses %j', (text) => {
    expect(parseDateInput(text)).toBe('1931-03-04');
  });

  it.each(['1° maggio 1940', '1º maggio 1940'])('parses the Italian ordinal in %j', (text) => {
    expect(parseDateInput(text)).toBe('1940-05-01');
  });

  it('accepts 29 February in a leap year', () => {
    expect(parseDateInput('29/02/2000')).toBe('2000-02-29');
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

describe('safeParseDateInput', () => {
  describe.each(
    Object.entries({
      date_nonexistent: ['31/02/1931', '29/02/1900', '31041950', '00/03/1931', '03/14/1931'],
      year_incomplete: ['14/3/31', '14/03/193', '14 marzo 31'],
      weekday_mismatch: ['lunedì 12/01/2027'],
      invalid_date: [
        '',
        '14/03',
        '140331',
        '1131931',
        'marzo 1931',
        '14 ma 1931',
        '14/03/20 15',
        '1931-03-13T23:00:00Z',
      ],
    }),
  )('%s', (code, texts) => {
    it.each(texts)('is the error for %j', (text) => {
      expect(safeParseDateInput(text)).toEqual({ value: null, error: { code } });
    });
  });
});
