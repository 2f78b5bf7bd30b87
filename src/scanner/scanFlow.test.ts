import { describe, expect, it } from 'vitest';
import type { RecognizedLine } from '@/device/textRecognizer';
import { createIdCardLines } from '../../dev/sampleCards/idCardLines';
import {
  deceasedCardData,
  deceasedIdCard,
  principalIdCard,
} from '../../dev/sampleCards/sampleCards';
import {
  createColumn,
  receiptLines,
  replaceTexts,
} from '../../test/support/scanner/recognitionErrors';
import { licenceLines, passportLines, SCAN_DATE } from '../../test/support/scanner/scanFixtures';
import { advanceScan, finishScan } from './scanFlow';

const { frontLines, backLines } = deceasedIdCard;

function scanFirstSide(lines: RecognizedLine[]) {
  return advanceScan({ name: 'front' }, lines, SCAN_DATE);
}

function scanSecondSide(lines: RecognizedLine[], firstLines = frontLines) {
  return advanceScan({ name: 'back', frontLines: firstLines }, lines, SCAN_DATE);
}

describe('the first photo', () => {
  it('leads to the other side of a card', async () => {
    expect(await scanFirstSide(frontLines)).toEqual({ name: 'back', frontLines });
  });

  it.each([
    ['passport', passportLines],
    ['licence', licenceLines],
  ])('leads to the review of a %s', async (type, lines) => {
    expect(await scanFirstSide(lines.frontLines)).toMatchObject({
      name: 'review',
      type,
      hasBothSides: false,
    });
  });

  it.each([
    ['illegible', []],
    ['unknown_document', receiptLines],
  ])('is refused as %s', async (problem, lines) => {
    expect(await scanFirstSide(lines)).toEqual({ name: 'front', problem });
  });
});

describe('the second photo', () => {
  it.each([
    ['illegible', []],
    ['unknown_document', receiptLines],
    ['same_side', frontLines],
    ['different_people', principalIdCard.backLines],
  ])('is refused as %s, and the first is kept', async (problem, lines) => {
    expect(await scanSecondSide(lines)).toEqual({ name: 'back', frontLines, problem });
  });

  it('confirms a birth place that the tax code names', async () => {
    expect(await scanSecondSide(backLines)).toMatchObject({
      fields: { birthPlace: { value: 'POLA', confidence: 0.99 } },
    });
  });

  it('disputes a birth place that the tax code contradicts', async () => {
    const misreadLines = replaceTexts(frontLines, { 'POLA 14.03.1931': 'PISA 14.03.1931' });
    expect(await scanSecondSide(backLines, misreadLines)).toMatchObject({
      fields: { birthPlace: { value: 'PISA', confidence: 0.4 } },
    });
  });

  it('does not dispute a town abroad, where the tax code names the country', async () => {
    const card = createIdCardLines({
      ...deceasedCardData,
      birthPlace: 'BUENOS AIRES',
      taxCode: 'BLLRSO31C54Z600W',
    });
    expect(await scanSecondSide(card.backLines, card.frontLines)).toMatchObject({
      fields: { birthPlace: { value: 'BUENOS AIRES', confidence: 0.7 } },
    });
  });

  it('can be the front of a foreign card whose labels are unknown', async () => {
    const foreignLines = createColumn(['APELLIDOS', 'BELLINI', 'NOMBRE', 'ROSA']);
    expect(await scanSecondSide(foreignLines, backLines.slice(-3))).toMatchObject({
      fields: { lastName: { value: 'BELLINI', confidence: 0.99 } },
    });
  });
});

it('starts again when a skipped scan has no field', async () => {
  const step = await finishScan({
    frontLines: licenceLines.backLines,
    backLines: [],
    currentDate: SCAN_DATE,
  });
  expect(step).toEqual({ name: 'front', problem: 'illegible' });
});
