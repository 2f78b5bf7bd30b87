import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { computeCheckCharacter, decodeTaxCode, encodeFirstName, encodeLastName } from './taxCode';

const CURRENT_DATE = '2027-01-08';

function appendCheckCharacter(prefix: string) {
  return prefix + computeCheckCharacter(prefix);
}

describe('decodeTaxCode', () => {
  it('decodes the sex, birth date and birth place of a woman', () => {
    expect(decodeTaxCode('BLLRSO31C54G778E', CURRENT_DATE)).toEqual({
      sex: 'F',
      birthDates: ['1931-03-14'],
      birthPlaceCode: 'G778',
    });
  });

  it('ignores case and spaces', () => {
    expect(decodeTaxCode(' frr mrc 62l02 l424n ', CURRENT_DATE)).toEqual({
      sex: 'M',
      birthDates: ['1962-07-02'],
      birthPlaceCode: 'L424',
    });
  });

  it('decodes a code whose digits omocodia replaced', () => {
    expect(decodeTaxCode(appendCheckCharacter('BLLRSOPMCRQGTTU'), CURRENT_DATE)).toEqual(
      decodeTaxCode('BLLRSO31C54G778E', CURRENT_DATE),
    );
  });

  it('returns both centuries when both give an age of 120 or less', () => {
    expect(
      decodeTaxCode(appendCheckCharacter('BLLRSO25C54G778'), CURRENT_DATE)?.birthDates,
    ).toEqual(['1925-03-14', '2025-03-14']);
  });

  it('omits a birth date in the future', () => {
    expect(
      decodeTaxCode(appendCheckCharacter('BLLRSO27C54G778'), CURRENT_DATE)?.birthDates,
    ).toEqual(['1927-03-14']);
  });

  it('omits a birth date that gives an age over 120', () => {
    expect(
      decodeTaxCode(appendCheckCharacter('BLLRSO03C54G778'), CURRENT_DATE)?.birthDates,
    ).toEqual(['2003-03-14']);
  });

  it('returns null for a wrong check character', () => {
    expect(decodeTaxCode('BLLRSO31C54G778F', CURRENT_DATE)).toBeNull();
  });

  it.each(['BLLRSO31B70G778', 'BLLRSO31C00G778', 'BLLRSO31C35G778', 'BLLRSO31F14G778'])(
    'returns null for the impossible date in %s',
    (prefix) => {
      expect(decodeTaxCode(appendCheckCharacter(prefix), CURRENT_DATE)).toBeNull();
    },
  );

  it('returns null for arbitrary text', () => {
    fc.assert(
      fc.property(fc.string({ unit: 'binary' }), (text) => {
        expect(decodeTaxCode(text, CURRENT_DATE)).toBeNull();
      }),
      { seed: 1 },
    );
  });
});

describe('encodeLastName', () => {
  it.each([
    ['Bellini', 'BLL'],
    ["D'Angelo", 'DNG'],
    ['De Santis', 'DSN'],
    ['Rè', 'REX'],
    ["FO'", 'FOX'],
  ])('encodes %s as %s', (lastName, expectedCode) => {
    expect(encodeLastName(lastName)).toBe(expectedCode);
  });
});

describe('encodeFirstName', () => {
  it.each([
    ['Rosa', 'RSO'],
    ['Nicolò', 'NCL'],
    ['Ștefan', 'SFN'],
    ['Maria Grazia', 'MGR'],
  ])('encodes %s as %s', (firstName, expectedCode) => {
    expect(encodeFirstName(firstName)).toBe(expectedCode);
  });
});
