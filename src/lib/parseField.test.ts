import { describe, expect, it } from 'vitest';
import type { FieldPath } from '@/shared/model/fields';
import { parseField } from './parseField';

function parseValue(path: FieldPath, text: string) {
  return parseField(path, text, 'Europe/Rome').value;
}

describe('parseField', () => {
  it.each([
    ['040/555.01.23', '0405550123'],
    ['(0039) 040 555 0123', '+390405550123'],
    ['+39 (0)40 555 0123', '+390405550123'],
    ['+44 (0)20 7946 0123', '+442079460123'],
    ['tel:+39-040-5550123', '+390405550123'],
    ['\u200E\u2066+39\u00A0040\u2011555\u20110123\u2069', '+390405550123'],
  ])('normalises the phone number %j', (text, expectedValue) => {
    expect(parseValue('principal.phone', text)).toBe(expectedValue);
  });

  it.each([
    'Marco.Neri@Example.com ',
    'marco. neri @example. com. ',
    'mailto:marco.neri@example.com',
    'Marco Neri <marco.neri@example.com>',
    'marco.neri\u200B@example.com',
  ])('normalises the email address %j', (text) => {
    expect(parseValue('principal.email', text)).toBe('marco.neri@example.com');
  });

  it.each(['marco neri@example.com', 'nicolò@example.com'])(
    'leaves the invalid email address %j to the format rule',
    (text) => {
      expect(parseValue('principal.email', text)).toBe(text);
    },
  );

  it('normalises a pasted tax code', () => {
    expect(parseValue('deceased.taxCode', '\u202Abll rso–３１c54\u200Bg778e')).toBe(
      'BLLRSO31C54G778E',
    );
  });

  it('gives a name the same apostrophe and accent from every keyboard', () => {
    expect(parseValue('deceased.lastName', 'D’Alo\u0300')).toBe("D'Alò");
  });
});
