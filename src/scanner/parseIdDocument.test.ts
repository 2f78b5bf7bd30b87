import { describe, expect, it } from 'vitest';
import { createLine, type DocumentData } from '../../dev/sampleCards/documentData';
import { createIdCardLines } from '../../dev/sampleCards/idCardLines';
import { createLicenceLines } from '../../dev/sampleCards/licenceLines';
import { createMrzLines, encodePassportMrz } from '../../dev/sampleCards/mrzLines';
import { createPassportLines } from '../../dev/sampleCards/passportLines';
import { deceasedCardData, deceasedIdCard } from '../../dev/sampleCards/sampleCards';
import { replaceTexts } from '../../test/support/scanner/recognitionErrors';
import {
  ambiguousCenturyLines,
  licenceData,
  parseLines,
  parseValues,
  passportData,
} from '../../test/support/scanner/scanFixtures';
import { confidenceLevels } from './confidence';

const { confirmed, checked, unverified, disputed } = confidenceLevels;
const { frontLines, backLines } = deceasedIdCard;
const [mrzNumberRow = '', , mrzNameRow = ''] = backLines.slice(-3).map(({ text }) => text);

function parseMisreadCard(front: Record<string, string>, back: Record<string, string> = {}) {
  return parseLines({
    frontLines: replaceTexts(frontLines, front),
    backLines: replaceTexts(backLines, back),
  }).fields;
}

function parsePassport(overrides: Partial<DocumentData>) {
  return parseLines(createPassportLines({ ...passportData, ...overrides })).fields;
}

describe('confidence', () => {
  it('confirms what two sources agree on', () => {
    const { lastName, firstName, sex, birthDate, taxCode, documentNumber, expiryDate } =
      parseLines(deceasedIdCard).fields;
    const fields = [lastName, firstName, sex, birthDate, taxCode, documentNumber, expiryDate];
    expect(fields.map((field) => field?.confidence)).toEqual(fields.map(() => confirmed));
  });

  it('leaves what only the print says unverified', () => {
    expect(parseLines({ frontLines }).fields.documentNumber?.confidence).toBe(unverified);
  });

  it('leaves an MRZ name unverified even when the tax code agrees', () => {
    expect(parseLines({ backLines }).fields.lastName?.confidence).toBe(unverified);
  });

  it('disputes a printed name that the MRZ spells differently', () => {
    expect(parseMisreadCard({ BELLINI: 'BELLIN' }).lastName?.confidence).toBe(disputed);
  });

  it('prefers the spelling that the tax code supports', () => {
    expect(parseMisreadCard({ ROSA: 'POSA' }).firstName).toEqual({
      value: 'ROSA',
      confidence: disputed,
    });
  });

  it('disputes a name that the tax code contradicts, though print and MRZ agree', () => {
    const fields = parseMisreadCard(
      { ROSA: 'POSA' },
      { [mrzNameRow]: mrzNameRow.replace('ROSA', 'POSA') },
    );
    expect(fields.firstName?.confidence).toBe(disputed);
  });

  it('lets the MRZ and the tax code outvote a misread birth date', () => {
    expect(parseMisreadCard({ 'POLA 14.03.1931': 'POLA 14.08.1931' }).birthDate).toEqual({
      value: '1931-03-14',
      confidence: confirmed,
    });
  });

  it("takes the MRZ's number, disputed, when the print differs", () => {
    expect(parseMisreadCard({ CA73095RB: 'CA78095RB' }).documentNumber).toEqual({
      value: 'CA73095RB',
      confidence: disputed,
    });
  });

  it.each([
    ['CA73095RB', checked],
    ['CA78095RB', unverified],
  ])(
    'tests the printed number %s against the check digit of an illegible MRZ number',
    (value, confidence) => {
      const fields = parseMisreadCard(
        { CA73095RB: value },
        { [mrzNumberRow]: mrzNumberRow.replace('730', '?&0') },
      );
      expect(fields.documentNumber).toEqual({ value, confidence });
    },
  );

  it.each([
    ['printed', [createLine('No. 058213467', 900, 60)], confirmed],
    ['not printed', [], unverified],
  ])(
    'rates a foreign number that is %s outside the MRZ',
    (_description, printedLines, confidence) => {
      const mrzLines = createMrzLines(
        encodePassportMrz({ ...passportData, documentNumber: '058213467' }, 'ROU'),
      );
      expect(
        parseLines({ frontLines: [...printedLines, ...mrzLines] }).fields.documentNumber,
      ).toEqual({ value: '058213467', confidence });
    },
  );

  it.each([
    ['2023-10-09', checked],
    ['2023-10-03', unverified],
  ])("tests the issue date %s against a passport's ten years", (issueDate, confidence) => {
    expect(parsePassport({ issueDate }).issueDate).toEqual({ value: issueDate, confidence });
  });

  it.each([
    ['UDINE', checked],
    ['UDIME', unverified],
  ])('tests the birth place %s against the provincial capitals', (birthPlace, confidence) => {
    expect(parsePassport({ birthPlace, birthProvince: 'UD' }).birthPlace).toEqual({
      value: birthPlace,
      confidence,
    });
  });

  it('does not take the start of a longer name for a provincial capital', () => {
    expect(parsePassport({ birthPlace: 'MASSA', birthProvince: '' }).birthPlace?.confidence).toBe(
      unverified,
    );
  });

  it('checks an issuer against the town of residence', () => {
    const card = createIdCardLines({
      ...deceasedCardData,
      issuer: 'MUGGIA',
      address: 'VIA ROMA, N. 2 MUGGIA (TS)',
    });
    expect(parseLines(card).fields.issuer?.confidence).toBe(checked);
  });
});

describe('names', () => {
  it.each(["D'ANGELO", "FO'", 'DE LUCA-NERI', 'DELLA VALLE', "DELL'ACQUA"])(
    'confirms %s with its punctuation',
    (lastName) => {
      expect(parsePassport({ lastName }).lastName).toEqual({
        value: lastName,
        confidence: confirmed,
      });
    },
  );

  it('accepts a filler for an apostrophe', () => {
    const lines = createPassportLines({ ...passportData, lastName: 'D ANGELO' }).frontLines;
    expect(
      parseLines({ frontLines: replaceTexts(lines, { 'D ANGELO': 'D’ANGELO' }) }).fields.lastName,
    ).toEqual({ value: "D'ANGELO", confidence: confirmed });
  });

  it.each(['NICOLÒ', 'NICOLÓ', 'NICOLO'])(
    'keeps %s as printed, with its accent unverified',
    (firstName) => {
      expect(parsePassport({ firstName }).firstName).toEqual({
        value: firstName,
        confidence: unverified,
      });
    },
  );

  it.each(['DANGELO', 'DISANTO', 'DALLOGLIO', 'CANTU'])(
    'leaves %s unverified, as it may have lost a mark',
    (lastName) => {
      expect(parsePassport({ lastName }).lastName?.confidence).toBe(unverified);
    },
  );

  it('does not confirm a misread MRZ name with the text of another field', () => {
    const lines = createPassportLines({ ...passportData, lastName: 'POLAK' }).frontLines.map(
      (line) => ({ ...line, text: line.text.replace('POLAK<', 'POLA<<') }),
    );
    expect(parseLines({ frontLines: lines }).fields.lastName).toEqual({
      value: 'POLAK',
      confidence: disputed,
    });
  });

  it.each([
    ['ROSA', confirmed],
    ['ERI', disputed],
  ])('rates %s when the MRZ has a K after it', (firstName, confidence) => {
    const fields = parseMisreadCard(
      { ROSA: firstName },
      { [mrzNameRow]: `BELLINI<<${firstName}K<<K<<<<`, BLLRSO31C54G778E: '' },
    );
    expect(fields.firstName?.confidence).toBe(confidence);
  });

  it('leaves given names that fill the MRZ unverified', () => {
    const card = createIdCardLines({
      ...deceasedCardData,
      firstName: 'ROSA MARIA ANTONIETTA',
      taxCode: '',
    });
    expect(parseLines(card).fields.firstName?.confidence).toBe(unverified);
  });

  it('joins given names that were recognised apart', () => {
    expect(
      parseValues({ frontLines: [...frontLines, createLine('MARIA', 525, 374)] }).firstName,
    ).toBe('ROSA MARIA');
  });
});

describe('tax code', () => {
  it.each(['BLLRS031C54G778E', '8LLRSO3IC546778E', 'BLL RSO 31C54 G778E'])('reads %s', (text) => {
    expect(parseMisreadCard({}, { BLLRSO31C54G778E: text }).taxCode).toEqual({
      value: 'BLLRSO31C54G778E',
      confidence: confirmed,
    });
  });

  it.each([')', '3'])('reads the check character J recognised as %s', (character) => {
    const fields = parseMisreadCard({}, { BLLRSO31C54G778E: `BLLRSO31C54G702${character}` });
    expect(fields.taxCode?.value).toBe('BLLRSO31C54G702J');
  });

  it('corrects a misread letter from the names', () => {
    expect(parseMisreadCard({}, { BLLRSO31C54G778E: 'BLLASO31C54G778E' }).taxCode).toEqual({
      value: 'BLLRSO31C54G778E',
      confidence: disputed,
    });
  });

  it('disputes a code that fails its check character', () => {
    expect(parseMisreadCard({}, { BLLRSO31C54G778E: 'BLLRSO31C54G773E' }).taxCode?.confidence).toBe(
      disputed,
    );
  });
});

describe('birth century', () => {
  it('takes a printed four-digit year', () => {
    expect(parsePassport({ birthDate: '1925-03-14' }).birthDate).toEqual({
      value: '1925-03-14',
      confidence: confirmed,
    });
  });

  it('takes a printed year for an infant', () => {
    const fields = parsePassport({ birthDate: '2023-03-14' });
    expect(fields.birthDate).toEqual({ value: '2023-03-14', confidence: confirmed });
  });

  it('disputes a printed year that gives an age above 120', () => {
    const fields = parsePassport({ birthDate: '1903-03-14' });
    expect(fields.birthDate).toEqual({ value: '1903-03-14', confidence: disputed });
  });

  it('does not take an expiry on the hundredth birthday for the birth', () => {
    const licence = createLicenceLines({
      ...licenceData,
      birthDate: '1925-03-14',
      expiryDate: '2025-03-14',
    });
    expect(parseValues(licence).birthDate).toBe('1925-03-14');
  });

  it('offers both centuries without one', () => {
    expect(parseLines({ frontLines: ambiguousCenturyLines }).fields.birthDate).toEqual({
      value: '1925-03-14',
      alternativeValue: '2025-03-14',
      confidence: disputed,
    });
  });
});
