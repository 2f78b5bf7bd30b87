import { describe, expect, it } from 'vitest';
import { createLabel, createLine } from '../../../dev/sampleCards/documentData';
import { createIdCardLines } from '../../../dev/sampleCards/idCardLines';
import { createLicenceLines } from '../../../dev/sampleCards/licenceLines';
import { createMrzLines, encodePassportMrz } from '../../../dev/sampleCards/mrzLines';
import { deceasedCardData, deceasedIdCard } from '../../../dev/sampleCards/sampleCards';
import { replaceTexts } from '../../../test/support/scanner/recognitionErrors';
import {
  healthCardLines,
  licenceData,
  licenceLines,
  paperIdCardLines,
  parseLines,
  parseValues,
  passportData,
  passportLines,
} from '../../../test/support/scanner/scanFixtures';

const holder = {
  lastName: 'BELLINI',
  firstName: 'ROSA',
  birthDate: '1931-03-14',
  birthPlace: 'POLA',
};

describe('electronic identity card', () => {
  const { frontLines, backLines } = deceasedIdCard;

  it('gives every field', () => {
    expect(parseValues(deceasedIdCard)).toEqual({
      ...holder,
      type: 'id_card',
      sex: 'F',
      taxCode: 'BLLRSO31C54G778E',
      address: 'VIA DEL MONTE 7, TRIESTE',
      documentNumber: 'CA73095RB',
      issuer: 'TRIESTE',
      issueDate: '2023-10-09',
      expiryDate: '2033-03-14',
    });
  });

  it('pairs labels and values by position, not by order', () => {
    const unorderedLines = [
      createLine('NOME / NAME', 200, 150, 10),
      createLine('COGNOME / SURNAME', 200, 118, 10),
      createLine('BIANCA', 200, 162, 10),
      createLine('ROSSI', 200, 130, 10),
    ];
    expect(parseValues({ frontLines: unorderedLines })).toEqual({
      type: 'id_card',
      lastName: 'ROSSI',
      firstName: 'BIANCA',
    });
  });

  it('does not take the next label for an unread value', () => {
    expect(
      parseValues({ frontLines: replaceTexts(frontLines, { BELLINI: '' }) }).lastName,
    ).toBeUndefined();
  });

  it.each(['NOMELLINI', 'DAL NOME', 'SEXTON'])('does not take %s for a label', (lastName) => {
    const card = createIdCardLines({ ...deceasedCardData, lastName });
    expect(parseValues({ frontLines: card.frontLines })).toMatchObject({
      lastName,
      firstName: 'ROSA',
    });
  });

  it('reads a bilingual card', () => {
    const bilingualLines = replaceTexts(frontLines, {
      'NOME / NAME': 'NOME / IME / NAME',
      TRIESTE: 'SGONICO/ZGONIK',
    });
    expect(parseValues({ frontLines: bilingualLines })).toMatchObject({
      firstName: 'ROSA',
      issuer: 'SGONICO',
    });
  });

  it("ignores the parents' names on the back", () => {
    const parentsLine = createLine('VIDALI ETTORE, ZORZI ANNA', 60, 80);
    expect(parseValues({ backLines: [...backLines, parentsLine] })).toMatchObject({
      lastName: 'BELLINI',
      firstName: 'ROSA',
    });
  });

  it('joins an address that wraps', () => {
    const wrappedLines = [
      ...replaceTexts(backLines, { [deceasedCardData.address]: 'STRADA DEL FRIULI, N. 112/B' }),
      createLine('DUINO AURISINA (TS)', 60, 320),
    ];
    expect(parseValues({ backLines: wrappedLines }).address).toBe(
      'STRADA DEL FRIULI 112/B, DUINO AURISINA',
    );
  });
});

describe('passport', () => {
  it('gives every field of its data page', () => {
    expect(parseValues(passportLines)).toEqual({
      ...holder,
      type: 'passport',
      sex: 'F',
      documentNumber: 'YB4170952',
      issuer: 'MINISTRO AFFARI ESTERI E COOPERAZIONE INTERNAZIONALE',
      issueDate: '2023-10-09',
      expiryDate: '2033-10-08',
    });
  });

  it.each(['09 OTTIOCT 2023', 'O9 0TT/0CT 2O23', '09 QTI/OCT 2023'])(
    'reads the date %s',
    (text) => {
      const frontLines = replaceTexts(passportLines.frontLines, { '09 OTT/OCT 2023': text });
      expect(parseValues({ frontLines }).issueDate).toBe('2023-10-09');
    },
  );

  it('reads the issue date when every label is illegible', () => {
    const frontLines = passportLines.frontLines.filter(({ text }) => !/[a-z]/.test(text));
    expect(parseValues({ frontLines }).issueDate).toBe('2023-10-09');
  });

  it("reads a foreign passport's English labels", () => {
    const mrzRows = encodePassportMrz(
      { ...passportData, lastName: 'MUREȘAN', firstName: 'IOANA', documentNumber: '058213467' },
      'ROU',
    );
    const frontLines = [
      createLine('PAȘAPORT / PASSPORT', 400, 40),
      createLabel('1. Numele / Surname / Nom', 400, 110),
      createLine('MUREȘAN', 400, 135),
      createLabel('2. Prenumele / Given names / Prénoms', 400, 190),
      createLine('IOANA', 400, 215),
      createLabel('7. Locul nașterii / Place of birth', 400, 270),
      createLine('CLUJ-NAPOCA', 400, 295),
      ...createMrzLines(mrzRows),
    ];
    expect(parseValues({ frontLines })).toMatchObject({
      type: 'passport',
      lastName: 'MUREȘAN',
      birthPlace: 'CLUJ-NAPOCA',
      documentNumber: '058213467',
    });
  });
});

describe('driving licence', () => {
  const expectedValues = {
    ...holder,
    type: 'licence',
    documentNumber: 'TS5120874H',
    issuer: 'MIT-UCO',
    issueDate: '2023-10-09',
    expiryDate: '2033-03-14',
  };

  it('gives the fields of its front, and none of the dates and numbers of its back', () => {
    expect(parseValues(licenceLines)).toEqual(expectedValues);
  });

  it.each([
    ['4b. 14/03/2033', '40. 14/03/2033'],
    ['4b. 14/03/2033', 'G0. 14/0312033'],
    ['1. BELLINI', 'I_BELLINI'],
    ['2. ROSA', 'ROSA'],
    ['3. 14/03/31 POLA', '8 14/03/31 POLA'],
    ['5. TS5120874H', '5.T55I2O874H'],
  ])('reads "%s" recognised as "%s"', (text, misreadText) => {
    const frontLines = replaceTexts(licenceLines.frontLines, { [text]: misreadText });
    expect(parseValues({ frontLines })).toEqual(expectedValues);
  });

  it('does not take the surname DI GUIDA for the heading', () => {
    const lines = createLicenceLines({ ...licenceData, lastName: 'DI GUIDA' });
    expect(parseValues(lines).lastName).toBe('DI GUIDA');
  });

  it("reads a duplicate's number", () => {
    const lines = createLicenceLines({ ...licenceData, documentNumber: 'U1G47K209P' });
    expect(parseValues(lines).documentNumber).toBe('U1G47K209P');
  });

  it('rules out a birth century in which the holder is too young to drive', () => {
    const lines = createLicenceLines({ ...licenceData, birthDate: '1921-03-14' });
    expect(parseLines(lines).fields.birthDate).toEqual({ value: '1921-03-14', confidence: 0.7 });
  });
});

describe('paper identity card', () => {
  it('gives the fields of its inside and outside pages', () => {
    expect(parseValues(paperIdCardLines)).toEqual({
      ...holder,
      type: 'id_card',
      address: 'VIA DEI FABBRI 12, TRIESTE',
      documentNumber: 'AU4410276',
      issuer: 'TRIESTE',
      issueDate: '2013-10-09',
      expiryDate: '2024-03-14',
    });
  });

  it('confirms a name with the front cover', () => {
    expect(parseLines(paperIdCardLines).fields.lastName?.confidence).toBe(0.99);
  });

  it('does not take a line of the back cover for the municipality', () => {
    const backLines = [
      ...paperIdCardLines.backLines,
      createLine('DIRITTI DI SEGRETERIA', 100, 325),
    ];
    expect(parseValues({ backLines }).issuer).toBe('TRIESTE');
  });

  it('reads a value that is recognised apart from its label', () => {
    const frontLines = [
      ...replaceTexts(paperIdCardLines.frontLines, { 'Cognome.....BELLINI.......': 'Cognome....' }),
      createLine('Bellini', 320, 34),
    ];
    expect(parseValues({ frontLines }).lastName).toBe('BELLINI');
  });

  it.each(['14.03.1931', '14-3-1931', '14 marzo 1931'])('reads the birth date %s', (text) => {
    const frontLines = replaceTexts(paperIdCardLines.frontLines, {
      'nato il.....14/03/1931': `nata il ${text}`,
    });
    expect(parseValues({ frontLines }).birthDate).toBe('1931-03-14');
  });
});

describe('health card', () => {
  it('gives personal details only', () => {
    expect(parseValues(healthCardLines)).toEqual({
      ...holder,
      type: 'health_card',
      sex: 'F',
      taxCode: 'BLLRSO31C54G778E',
    });
  });

  it.each([
    ['a German label', { Nome: 'Nome/Vorname' }],
    ['the sex on its line', { ROSA: 'ROSA Sesso F' }],
  ])('reads a name with %s', (_description, replacements) => {
    const frontLines = replaceTexts(healthCardLines.frontLines, replacements);
    expect(parseValues({ frontLines }).firstName).toBe('ROSA');
  });

  it("adds its tax code to the same person's paper identity card", () => {
    const values = parseValues({
      frontLines: paperIdCardLines.frontLines,
      backLines: healthCardLines.frontLines,
    });
    expect(values).toMatchObject({ type: 'id_card', taxCode: 'BLLRSO31C54G778E' });
  });
});
