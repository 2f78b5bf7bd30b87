import get from 'es-toolkit/compat/get';
import { keyBy } from 'es-toolkit/array';
import { isEqual } from 'es-toolkit/predicate';
import { collectionNames } from '@/shared/model/changedFields';
import { fieldPaths, isFieldPath } from '@/shared/model/fields';
import type { ServiceDraft } from '@/shared/model/serviceDraft';
import type { ValidationError } from '@/shared/model/validationError';

/** Returns undefined for the service as a whole and for a field that this app lacks. */
function getDraftValue(draft: ServiceDraft, field: ValidationError['field']): unknown {
  if (isFieldPath(field)) return draft.fields[field];
  const collections = {
    photo: draft.photo,
    procedures: keyBy(draft.procedures, ({ code }) => code),
    familyMembers: keyBy(draft.familyMembers, ({ id }) => id),
    signatures: keyBy(draft.signatures, ({ signerId }) => signerId),
  };
  return get(collections, field);
}

function hasFieldChanged(previous: ServiceDraft, next: ServiceDraft, field: string): boolean {
  return !isEqual(getDraftValue(previous, field), getDraftValue(next, field));
}

/** Returns the names, never the values, of what differs. */
export function listChangedDraftFields(previous: ServiceDraft, next: ServiceDraft): string[] {
  return [...fieldPaths, ...collectionNames].filter((field) =>
    hasFieldChanged(previous, next, field),
  );
}

/** An office message stays until its own field changes. */
export function listRemainingErrors(
  errors: ValidationError[],
  previous: ServiceDraft,
  next: ServiceDraft,
): ValidationError[] {
  return errors.filter(({ field }) => !hasFieldChanged(previous, next, field));
}
