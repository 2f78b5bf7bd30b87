import { describe, expect, it } from 'vitest';
import { createLine } from '../../../dev/sampleCards/documentData';
import { createIdCardLines } from '../../../dev/sampleCards/idCardLines';
import {
  appendCheckDigit,
  createMrzLines,
  encodeCardMrz,
  encodePassportMrz,
} from '../../../dev/sampleCards/mrzLines';
import { deceasedCardData } from '../../../dev/sampleCards/sampleCards';
import { parseLines, parseValues } from '../../../test/support/scanner/scanFixtures';
import { REVIEW_THRESHOLD } from '../confidence';

const cardData = { ...deceasedCardData, documentNumber: 'CA00000AA' };
const [numberRow = '', dateRow = '', nameRow = ''] = encodeCardMrz(cardData);
const expectedValues = {
  type: 'id_card',
  lastName: 'BELLINI',
  firstName: 'ROSA',
  sex: 'F',
  birthDate: '1931-03-14',
  documentNumber: 'CA00000AA',
  expiryDate: '2033-03-14',
};

function parseRows(...rows: string[]) {
  return parseValues({ backLines: createMrzLines(rows) });
}

describe('recognition errors in the MRZ', () => {
  it.each([
    'BELLINI<<ROSA<<<K<<<S<<<KK<<<<',
    'BELLINI<<ROSA<C<<C<K<<<eeee<<<',
    'BELLINI«ROSA««<<<<<<<<<<<<<',
    'BELLINI<<ROSA<K<<<<<<<<<<<<<<<',
    'BELLINI<<ROSASSSSSSSLLLLLLLLLL',
    'BELL1NI<<R0SAKKKKKKKKKKKKKKKKK',
  ])('reads the names in %s', (row) => {
    expect(parseRows(numberRow, dateRow, row)).toEqual(expectedValues);
  });

  it('reads « as one filler in a row that has a separator', () => {
    expect(parseRows(numberRow, dateRow, 'DE«LUCA««ROSA«MARIA«««««««««««')).toMatchObject({
      lastName: 'DE LUCA',
      firstName: 'ROSA MARIA',
    });
  });

  it('keeps a K that belongs to a name', () => {
    expect(parseRows(numberRow, dateRow, 'NOVAK<<ERIK<<<<<<<<<<<<<<<<<<<')).toMatchObject({
      lastName: 'NOVAK',
      firstName: 'ERIK',
    });
  });

  describe('with a letter and a space among the names', () => {
    const backLines = createMrzLines([numberRow, dateRow, 'BELLINI<CROSA MARIA<<<<<<<<<<<']);

    it('confirms the names that the front agrees with', () => {
      const { frontLines } = createIdCardLines({ ...cardData, firstName: 'ROSA MARIA' });
      expect(parseLines({ frontLines, backLines }).fields).toMatchObject({
        lastName: { value: 'BELLINI', confidence: 0.99 },
        firstName: { value: 'ROSA MARIA', confidence: 0.99 },
      });
    });

    it('asks for a review without the front', () => {
      expect(parseLines({ backLines }).fields.lastName?.confidence).toBeLessThan(REVIEW_THRESHOLD);
    });
  });

  it('ignores added spaces', () => {
    expect(parseRows(numberRow, dateRow.replace(/F|ITA/g, ' $& '), nameRow)).toEqual(
      expectedValues,
    );
  });

  it('ignores a speck that is read as punctuation', () => {
    expect(parseRows(numberRow.replace('AA', 'A.A'), dateRow, nameRow)).toEqual(expectedValues);
  });

  it.each(['<<', ''])('reads rows whose padding shrank to %j', (padding) => {
    const shortRows = [numberRow, dateRow, nameRow].map((row) => row.replace(/<{4,}/, padding));
    expect(parseRows(...shortRows)).toEqual(expectedValues);
  });

  it('reads O as zero in the dates', () => {
    expect(parseRows(numberRow, dateRow.replaceAll('0', 'O'), nameRow)).toEqual(expectedValues);
  });

  it("repairs by the card's number shape what the check digit accepts", () => {
    expect(parseRows('C<ITACA0OO00AA4<<<<<<<<<<<<<<<', dateRow, nameRow)).toEqual(expectedValues);
  });

  it('keeps the other fields when a date is illegible', () => {
    expect(parseRows(numberRow, dateRow.replace('3103', '31HH'), nameRow)).toEqual({
      ...expectedValues,
      birthDate: undefined,
    });
  });

  it('leaves out a date that fails its check digit', () => {
    expect(
      parseRows(numberRow, dateRow.replace('330314', '380314'), nameRow).expiryDate,
    ).toBeUndefined();
  });

  it('finds the issuing state after an added letter', () => {
    expect(parseRows(numberRow.replace('C<', 'C<K'), dateRow, nameRow)).toEqual(expectedValues);
  });

  it.each([
    ['id_card', encodeCardMrz(cardData)],
    ['passport', encodePassportMrz(cardData)],
  ])('reads the rows of an upside-down %s', (type, rows) => {
    expect(parseRows(...[...rows].reverse())).toEqual({ ...expectedValues, type });
  });

  it('reads rows that all have the same frame', () => {
    const frame = { left: 0, top: 0, right: 1, bottom: 1 };
    const backLines = [numberRow, dateRow, nameRow].map((text) => ({ text, frame }));
    expect(parseValues({ backLines })).toEqual(expectedValues);
  });

  it('joins a row that was recognised in two pieces', () => {
    const backLines = [
      createLine(numberRow, 60, 600),
      createLine(dateRow.slice(11), 320, 650),
      createLine(dateRow.slice(0, 11), 60, 650),
      createLine(nameRow, 60, 700),
    ];
    expect(parseValues({ backLines })).toEqual(expectedValues);
  });
});

describe('valid MRZs', () => {
  it.each([
    ['leaves out', '592047318264'],
    ['counts', '592047318<264'],
  ])('reads a long number whose check digit %s the filler', (_description, checkedText) => {
    const row = `IDBEL592047318<264${appendCheckDigit(checkedText).slice(-1)}<<<<<<<<<<<`;
    expect(parseRows(row, dateRow, nameRow).documentNumber).toBe('592047318264');
  });

  it('reads a passport with a one-letter state and a filler as a check digit', () => {
    const [firstRow = '', secondRow = ''] = encodePassportMrz(
      { ...cardData, documentNumber: 'C4J7X2R91' },
      'D<<',
    );
    expect(parseRows(firstRow, secondRow.replace(/0(?=\d$)/, '<'))).toEqual({
      ...expectedValues,
      type: 'passport',
      documentNumber: 'C4J7X2R91',
    });
  });

  it('reads an identity card of two rows', () => {
    const secondRow = `${appendCheckDigit('TM482910<')}ROU${dateRow.slice(0, 15)}<<<<<<<0`;
    expect(parseRows('IDROUBELLINI<<ROSA<<<<<<<<<<<<<<<<<<', secondRow)).toEqual({
      ...expectedValues,
      documentNumber: 'TM482910',
    });
  });

  it('keeps a letter O in a foreign number', () => {
    const rows = encodePassportMrz({ ...cardData, documentNumber: 'OO4172958' }, 'POL');
    expect(parseRows(...rows).documentNumber).toBe('OO4172958');
  });

  it('reads a holder with no surname', () => {
    expect(parseRows(numberRow, dateRow, '<<ROSA<<<<<<<<<<<<<<<<<<<<<<<<')).toEqual({
      ...expectedValues,
      lastName: undefined,
    });
  });

  it('reads a full row with no separator as the surname', () => {
    expect(parseRows(numberRow, dateRow, 'BELLINI<ROSA<CLARA<MARGHERITAS')).toEqual({
      ...expectedValues,
      lastName: 'BELLINI ROSA CLARA MARGHERITAS',
      firstName: undefined,
    });
  });

  it('keeps a final initial in a clean row', () => {
    expect(parseRows(numberRow, dateRow, 'BELLINI<<ROSA<E<<<<<<<<<<<<<<<').firstName).toBe(
      'ROSA E',
    );
  });

  it.each(['<', 'X'])('reads the sex %s as X', (character) => {
    expect(parseRows(numberRow, dateRow.replace('F', character), nameRow).sex).toBe('X');
  });

  it("reads a card's expiry year 99 as 2099", () => {
    const rows = encodeCardMrz({ ...cardData, expiryDate: '2099-12-31' });
    expect(parseRows(...rows).expiryDate).toBe('2099-12-31');
  });

  it('reads a card with no expiry', () => {
    expect(parseRows(numberRow, dateRow.replace(/F\d{7}/, 'F<<<<<<0'), nameRow)).toEqual({
      ...expectedValues,
      expiryDate: undefined,
    });
  });

  it('leaves out a birth date with an unknown day and month', () => {
    expect(parseRows(numberRow, appendCheckDigit('31<<<<') + dateRow.slice(7), nameRow)).toEqual({
      ...expectedValues,
      birthDate: undefined,
    });
  });
});
