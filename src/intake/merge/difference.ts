import { isEqual } from 'es-toolkit/predicate';
import type { FieldKind, FieldPath } from '@/shared/model/fields';
import type { DraftFields } from '@/shared/model/serviceDraft';

export type MergeSide = 'local' | 'office';

/** The side that the user chose for each clash, by `Difference.field`. */
export type MergeChoices = Record<string, MergeSide>;

/** One value as the edit began, as it is on this device, and as the office now has it. */
export type Versions<Value> = Record<'base' | MergeSide, Value>;

type MergeValue = DraftFields[FieldPath];

export interface MergeTarget {
  /** Named as in `ValidationError`, such as `funeral.cemetery` or `familyMembers.<id>.phone`. */
  field: string;
  /**
   * `presence` is true for an item that a side has, and false for one that it lacks. `photo` is
   * the clash of two new photos, and its values are their ids.
   */
  kind: FieldKind | 'presence' | 'photo';
  /** The family member, signer or procedure that the value belongs to. */
  subject?: string;
}

/** A value on which the two sides differ. It is a clash when both changed it. */
export interface Difference extends MergeTarget, Record<MergeSide, MergeValue> {
  changedBy: MergeSide | 'both';
}

export interface ValueMerger {
  differences: Difference[];
  /** Returns the changed side's value. A clash with no choice keeps the local one. */
  mergeValue<Value extends MergeValue>(target: MergeTarget, versions: Versions<Value>): Value;
  /** Records `difference` and returns the side whose value is kept. */
  resolveDifference(difference: Difference): MergeSide;
}

export function getChangedSide({ base, local, office }: Versions<unknown>): MergeSide | 'both' {
  if (isEqual(local, base)) return 'office';
  return isEqual(office, base) ? 'local' : 'both';
}

export function createValueMerger(choices: MergeChoices): ValueMerger {
  const differences: Difference[] = [];

  function resolveDifference(difference: Difference): MergeSide {
    const { field, changedBy } = difference;
    differences.push(difference);
    return changedBy === 'both' ? (choices[field] ?? 'local') : changedBy;
  }

  return {
    differences,
    resolveDifference,
    mergeValue(target, versions) {
      const { local, office } = versions;
      if (isEqual(local, office)) return local;
      const changedBy = getChangedSide(versions);
      return versions[resolveDifference({ ...target, local, office, changedBy })];
    },
  };
}
