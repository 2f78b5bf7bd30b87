import { maxBy } from 'es-toolkit/array';
import type { ScannedField } from './scannedDocument';

/** A field below this confidence is highlighted for review. */
export const REVIEW_THRESHOLD = 0.8;

/** The recogniser reports no confidence, so each level stands for a kind of evidence. */
export const confidenceLevels = {
  /** Two independent sources agree. */
  confirmed: 0.99,
  /** One source, which passes a check of its own. */
  checked: 0.9,
  /** One source, and nothing that verifies all of it. */
  unverified: 0.7,
  /** The sources disagree, or a check fails. */
  disputed: 0.4,
} as const;

/** What one source (the print on a side, the MRZ or the tax code) gives for a field. */
export interface Reading {
  value: string | undefined;
  isChecked?: boolean;
}

/** Picks the best-supported value. A checked reading with a second source outvotes a third. */
export function resolveReadings(allReadings: Reading[]): ScannedField | undefined {
  const readings = allReadings.filter(({ value }) => value);
  const tallies = readings.map(({ value }) => {
    const agreeing = readings.filter((reading) => reading.value === value);
    return {
      value,
      count: agreeing.length,
      isChecked: agreeing.some(({ isChecked }) => isChecked),
    };
  });
  const best = maxBy(tallies, ({ count, isChecked }) => count + (isChecked ? 0.5 : 0));
  if (!best?.value) return undefined;

  const { value, count, isChecked } = best;
  const isDisputed = tallies.some(
    (tally) => tally.value !== value && (tally.isChecked || !isChecked || count === 1),
  );
  if (isDisputed) return { value, confidence: confidenceLevels.disputed };
  if (count > 1) return { value, confidence: confidenceLevels.confirmed };
  return { value, confidence: isChecked ? confidenceLevels.checked : confidenceLevels.unverified };
}

export function limitConfidence(field: ScannedField, maxConfidence: number): ScannedField {
  return { ...field, confidence: Math.min(field.confidence, maxConfidence) };
}
