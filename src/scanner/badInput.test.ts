import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { createLine } from '../../dev/sampleCards/documentData';
import { createIdCardLines } from '../../dev/sampleCards/idCardLines';
import {
  deceasedCardData,
  deceasedIdCard,
  principalIdCard,
} from '../../dev/sampleCards/sampleCards';
import {
  createColumn,
  receiptLines,
  rotateLines,
} from '../../test/support/scanner/recognitionErrors';
import {
  healthCardLines,
  licenceLines,
  paperIdCardLines,
  parseLines,
  parseValues,
  passportLines,
} from '../../test/support/scanner/scanFixtures';
import { confidenceLevels, REVIEW_THRESHOLD } from './confidence';

const { frontLines } = deceasedIdCard;

describe('parseIdDocument with bad input', () => {
  const documents = {
    deceasedIdCard,
    passportLines,
    licenceLines,
    paperIdCardLines,
    healthCardLines,
  };

  it.each([
    ['no text', []],
    ['a blurred photo', [createLine('~ ii, Wm', 80, 200), createLine('CARTA', 300, 120)]],
    ['a receipt with a tax code', receiptLines],
    [
      'a municipal bill',
      createColumn(['COMUNE DI TRIESTE', 'SCADENZA 16/06/2027', 'BLLRSO31C54G778E']),
    ],
    [
      'a registry certificate',
      createColumn(['Cognome BELLINI', 'nata il 14/03/1931', 'atto n. 12', 'Stato civile VEDOVA']),
    ],
  ])('reads nothing from %s', (_description, lines) => {
    expect(parseLines({ frontLines: lines })).toEqual({ type: null, fields: {} });
  });

  it('takes nothing from a receipt in place of the back', () => {
    expect(parseLines({ frontLines, backLines: receiptLines })).toEqual(parseLines({ frontLines }));
  });

  it.each(Object.entries(documents))('reads the swapped sides of %s', (_name, lines) => {
    expect(parseLines({ frontLines: lines.backLines, backLines: lines.frontLines })).toEqual(
      parseLines(lines),
    );
  });

  it.each([7, -12, 90, 180, 266])('reads every document rotated by %i degrees', (degrees) => {
    for (const lines of Object.values(documents)) {
      expect(parseLines({ frontLines: rotateLines(lines.frontLines, degrees) })).toEqual(
        parseLines({ frontLines: lines.frontLines }),
      );
    }
  });

  it('does not let a side confirm itself', () => {
    expect(parseLines({ frontLines, backLines: frontLines })).toEqual(parseLines({ frontLines }));
  });

  describe('with the sides of two people', () => {
    const mixedLines = { frontLines, backLines: principalIdCard.backLines };

    it('takes no value from the second', () => {
      expect(parseValues(mixedLines)).toEqual(parseValues({ frontLines }));
    });

    it('asks for a review of every field', () => {
      const confidences = Object.values(parseLines(mixedLines).fields).map(
        ({ confidence }) => confidence,
      );
      expect(Math.max(...confidences)).toBeLessThan(REVIEW_THRESHOLD);
    });

    it('tells namesakes apart by their birth dates alone', () => {
      const namesakeCard = createIdCardLines({
        ...deceasedCardData,
        birthDate: '1988-11-02',
        documentNumber: '',
      });
      const values = parseValues({ ...deceasedIdCard, frontLines: namesakeCard.frontLines });
      expect(values.taxCode).toBeUndefined();
    });
  });

  // A hang fails by the test's timeout.
  it('returns well-formed fields for any text in any frame', () => {
    const sides = Object.values(documents).flatMap((lines) => [lines.frontLines, lines.backLines]);
    const token = fc.constantFrom(..."<«KCEO01M9(/.-*[\\' ", '<<', 'ITA', 'ß', 'NOME', '4a.');
    const text = fc.oneof(
      fc.string({ unit: 'binary' }),
      fc.string({ unit: token, maxLength: 60, size: 'max' }),
      fc.string({ unit: token, maxLength: 3 }).map((unit) => unit.repeat(5000)),
    );
    const coordinate = fc.oneof(fc.nat(1280), fc.double());
    const frame = fc.record({
      left: coordinate,
      top: coordinate,
      right: coordinate,
      bottom: coordinate,
    });
    const insertions = fc.dictionary(
      fc.nat(30).map(String),
      fc.record({ index: fc.nat(44), text }),
    );
    const side = fc
      .tuple(
        fc.constantFrom(...sides),
        insertions,
        fc.array(fc.record({ text, frame }), { maxLength: 3 }),
      )
      .map(([lines, insertionsByLine, extraLines]) => [
        ...lines.map((line, lineIndex) => {
          const { index = 0, text: inserted = '' } = insertionsByLine[lineIndex] ?? {};
          return { ...line, text: line.text.slice(0, index) + inserted + line.text.slice(index) };
        }),
        ...extraLines,
      ]);

    fc.assert(
      fc.property(fc.record({ frontLines: side, backLines: side }), (lines) => {
        for (const [name, { value, confidence }] of Object.entries(parseLines(lines).fields)) {
          expect(value).toMatch(name.endsWith('Date') ? /^\d{4}-\d\d-\d\d$/ : /\S/);
          expect(Object.values(confidenceLevels)).toContain(confidence);
        }
      }),
      { seed: 5, numRuns: 150 },
    );
  });
});
