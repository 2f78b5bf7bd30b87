import { maxBy } from 'es-toolkit/array';
import type { RecognizedLine } from '@/device/textRecognizer';
import { sanitizeText } from '@/shared/text/sanitizeText';
import { joinWords, listRows } from './geometry/joinLines';
import { toLabelKey } from './geometry/labels';
import { straightenLines } from './geometry/straightenLines';
import { drivingLicenceBack, drivingLicenceFront } from './layouts/drivingLicence';
import { electronicIdCardBack, electronicIdCardFront } from './layouts/electronicIdCard';
import { healthCardBack, healthCardFront } from './layouts/healthCard';
import type { Layout, PrintedFields } from './layouts/layout';
import { paperIdCardInside, paperIdCardOutside } from './layouts/paperIdCard';
import { foreignCardFront, passport } from './layouts/passport';
import { isMrzRow } from './mrz/locateMrz';
import { type Mrz, readMrz } from './mrz/readMrz';
import type { ScannedDocumentType } from './scannedDocument';
import { findTaxCode, type PrintedTaxCode } from './text/printedCodes';

/** Everything that one photo says, source by source. */
export interface Side {
  /** Undefined when the photo shows no known document. */
  type: ScannedDocumentType | undefined;
  layout: Layout | undefined;
  printed: PrintedFields;
  mrz: Mrz | undefined;
  taxCode: PrintedTaxCode | undefined;
  /** Every line outside the MRZ. */
  texts: string[];
}

const LAYOUTS = [
  electronicIdCardFront,
  electronicIdCardBack,
  passport,
  foreignCardFront,
  drivingLicenceFront,
  drivingLicenceBack,
  paperIdCardInside,
  paperIdCardOutside,
  healthCardFront,
  healthCardBack,
];
/** One keyword can be on a receipt or a letter. */
const MIN_KEYWORD_COUNT = 2;
// No document comes near these limits. They bound the work on a photo of something else.
const MAX_LINE_COUNT = 150;
const MAX_LINE_LENGTH = 150;

function prepareLines(lines: RecognizedLine[]): RecognizedLine[] {
  const cleanLines = lines
    .slice(0, MAX_LINE_COUNT)
    .map(({ text, frame }) => ({ text: sanitizeText(text.slice(0, MAX_LINE_LENGTH)), frame }))
    .filter(({ text, frame }) => text !== '' && frame.bottom >= frame.top);
  return joinWords(straightenLines(cleanLines));
}

function detectLayout(texts: string[]): Layout | undefined {
  const labelKeys = texts.map(toLabelKey);
  const countKeywords = ({ keywords }: Layout): number =>
    keywords.filter((keyword) => labelKeys.some((labelKey) => keyword.test(labelKey))).length;
  const candidates = LAYOUTS.filter((layout) => countKeywords(layout) >= MIN_KEYWORD_COUNT);
  return maxBy(candidates, countKeywords);
}

export function readSide(recognizedLines: RecognizedLine[], currentDate: string): Side {
  const lines = prepareLines(recognizedLines);
  const printedLines = lines.filter(({ text }) => !isMrzRow(text));
  const texts = printedLines.map(({ text }) => text);
  const mrz = readMrz(listRows(lines));
  // Blur makes a passport's small labels illegible long before its values.
  const layout = detectLayout(texts) ?? (mrz?.type === 'passport' ? passport : undefined);
  return {
    type: mrz?.type ?? layout?.type,
    layout,
    printed: layout?.readFields(printedLines) ?? {},
    mrz,
    taxCode: layout || mrz ? findTaxCode(texts, currentDate) : undefined,
    texts,
  };
}
