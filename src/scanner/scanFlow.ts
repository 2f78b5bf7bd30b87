import type { RecognizedLine } from '@/device/textRecognizer';
import { areDifferentPeople, isSameSide } from './compareSides';
import { drivingLicenceFront } from './layouts/drivingLicence';
import { parseIdDocument } from './parseIdDocument';
import { readSide, type Side } from './readSide';
import type { ScanInput, ScannedDocumentType, ScannedFields } from './scannedDocument';
import { verifyBirthPlace } from './verifyBirthPlace';

/** A photo with fewer lines is blurred, dark or empty. */
const MIN_LEGIBLE_LINE_COUNT = 4;

type ScanProblem = 'illegible' | 'unknown_document' | 'same_side' | 'different_people';

export type CaptureStep =
  | { name: 'front'; problem?: ScanProblem }
  | { name: 'back'; problem?: ScanProblem; frontLines: RecognizedLine[] };

export interface ReviewStep {
  name: 'review';
  type: ScannedDocumentType;
  fields: ScannedFields;
  hasBothSides: boolean;
}

export type ScanStep = CaptureStep | ReviewStep;

function findSideProblem({ type, texts }: Side): ScanProblem | undefined {
  if (type) return undefined;
  const legibleLines = texts.filter((text) => /\p{L}{4}/u.test(text));
  return legibleLines.length < MIN_LEGIBLE_LINE_COUNT ? 'illegible' : 'unknown_document';
}

function findBackProblem(front: Side, back: Side): ScanProblem | undefined {
  if (areDifferentPeople(front, back)) return 'different_people';
  if (isSameSide(front, back)) return 'same_side';
  const problem = findSideProblem(back);
  // A foreign card is known by its MRZ alone. The print overleaf still confirms its values.
  return problem === 'unknown_document' && !front.layout ? undefined : problem;
}

/** Returns the review of `input`, or starts again when no field was read. */
export async function finishScan(input: ScanInput): Promise<ScanStep> {
  const { type, fields } = parseIdDocument(input);
  if (!type || Object.keys(fields).length === 0) return { name: 'front', problem: 'illegible' };
  return {
    name: 'review',
    type,
    fields: await verifyBirthPlace(fields, input.currentDate),
    hasBothSides: input.backLines.length > 0,
  };
}

/** Returns the step that follows a photo with these `lines`: the same step, if it has a problem. */
export async function advanceScan(
  step: CaptureStep,
  lines: RecognizedLine[],
  currentDate: string,
): Promise<ScanStep> {
  const side = readSide(lines, currentDate);
  if (step.name === 'back') {
    const { frontLines } = step;
    const problem = findBackProblem(readSide(frontLines, currentDate), side);
    return problem
      ? { ...step, problem }
      : finishScan({ frontLines, backLines: lines, currentDate });
  }

  const problem = findSideProblem(side);
  if (problem) return { ...step, problem };
  const hasNothingOverleaf = side.type === 'passport' || side.layout === drivingLicenceFront;
  return hasNothingOverleaf
    ? finishScan({ frontLines: lines, backLines: [], currentDate })
    : { name: 'back', frontLines: lines };
}
