import { isEqual } from 'es-toolkit/predicate';
import { fieldPaths, getFieldValue } from './fields';
import type { ServiceContent } from './serviceContent';

export const collectionNames = ['procedures', 'familyMembers', 'signatures', 'photo'] as const;

/** Returns the names, never the values, of what differs, for the access log. */
export function listChangedFields(previous: ServiceContent, next: ServiceContent): string[] {
  return [
    ...fieldPaths.filter((path) => getFieldValue(previous, path) !== getFieldValue(next, path)),
    ...collectionNames.filter((name) => !isEqual(previous[name], next[name])),
  ];
}
