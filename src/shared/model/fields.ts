import { mapValues } from 'es-toolkit/object';
import { z } from 'zod';
import type { OptionGroup } from '../text/optionLabels';
import type { ServiceContent } from './serviceContent';

type LeafPath<Value> = {
  [Key in keyof Value & string]: Value[Key] extends object ? `${Key}.${LeafPath<Value[Key]>}` : Key;
}[keyof Value & string];

type ValueAtPath<Value, Path> = Path extends `${infer Key}.${infer Rest}`
  ? ValueAtPath<Value[Key & keyof Value], Rest>
  : Value[Path & keyof Value];

/** The path of a single answer, such as `principal.idDoc.number`. */
export type FieldPath = LeafPath<
  Pick<ServiceContent, 'principal' | 'deceased' | 'death' | 'funeral'>
>;
export type FieldValue<Path extends FieldPath = FieldPath> = ValueAtPath<ServiceContent, Path>;

/** How a field is entered and normalised. A choice has the kind of its option group. */
export type FieldKind =
  'text' | 'code' | 'phone' | 'email' | 'date' | 'dateTime' | 'flag' | OptionGroup;

/** Every field, in form order. */
export const fieldKinds = {
  'principal.firstName': 'text',
  'principal.lastName': 'text',
  'principal.relationship': 'relationship',
  'principal.taxCode': 'code',
  'principal.hasNoTaxCode': 'flag',
  'principal.birthDate': 'date',
  'principal.birthPlace': 'text',
  'principal.phone': 'phone',
  'principal.email': 'email',
  'principal.address': 'text',
  'principal.idDoc.type': 'idDocumentType',
  'principal.idDoc.number': 'code',
  'principal.idDoc.issuer': 'text',
  'principal.idDoc.issueDate': 'date',
  'principal.idDoc.expiryDate': 'date',
  'principal.idDoc.source': 'idDocumentSource',
  'principal.isNearestRelative': 'flag',
  'deceased.firstName': 'text',
  'deceased.lastName': 'text',
  'deceased.taxCode': 'code',
  'deceased.hasNoTaxCode': 'flag',
  'deceased.sex': 'sex',
  'deceased.birthDate': 'date',
  'deceased.birthPlace': 'text',
  'deceased.citizenship': 'text',
  'deceased.residence': 'text',
  'deceased.maritalStatus': 'maritalStatus',
  'deceased.spouseName': 'text',
  'deceased.idDoc.type': 'idDocumentType',
  'deceased.idDoc.number': 'code',
  'deceased.idDoc.issuer': 'text',
  'deceased.idDoc.issueDate': 'date',
  'deceased.idDoc.expiryDate': 'date',
  'deceased.idDoc.source': 'idDocumentSource',
  'death.dateTime': 'dateTime',
  'death.placeType': 'placeType',
  'death.place': 'text',
  'death.causeCategory': 'causeCategory',
  'death.doctor': 'text',
  'funeral.dateTime': 'dateTime',
  'funeral.ceremonyPlace': 'text',
  'funeral.disposition': 'disposition',
  'funeral.cemetery': 'text',
  'funeral.burialType': 'burialType',
  'funeral.crematorium': 'text',
  'funeral.ashesDestination': 'ashesDestination',
  'funeral.transferDateTime': 'dateTime',
  'funeral.transferDestination': 'text',
} as const satisfies Record<FieldPath, FieldKind>;

export type FieldPathOfKind<Kind extends FieldKind> = {
  [Path in FieldPath]: (typeof fieldKinds)[Path] extends Kind ? Path : never;
}[FieldPath];

export const fieldPaths = Object.keys(fieldKinds) as FieldPath[];
export const fieldPathSchema = z.enum(fieldPaths, 'Unknown field');

export function listFieldsOfKind<Kind extends FieldKind>(
  ...kinds: Kind[]
): FieldPathOfKind<Kind>[] {
  return fieldPaths.filter((path): path is FieldPathOfKind<Kind> =>
    kinds.some((kind) => kind === fieldKinds[path]),
  );
}

export function isFieldPath(path: string): path is FieldPath {
  return Object.hasOwn(fieldKinds, path);
}

/** Split once, because every validation and comparison reads every field. */
const pathSegments = mapValues(fieldKinds, (_kind, path) => path.split('.'));

export function getFieldValue<Path extends FieldPath>(
  content: ServiceContent,
  path: Path,
): FieldValue<Path> {
  let value: unknown = content;
  for (const key of pathSegments[path]) value = (value as Record<string, unknown>)[key];
  return value as FieldValue<Path>;
}

export function isFieldAnswered(content: ServiceContent, path: FieldPath): boolean {
  return Boolean(getFieldValue(content, path));
}

/** True when another answer rules the field out. Such a field is hidden, empty and not required. */
export function isFieldExcluded(content: ServiceContent, path: FieldPath): boolean {
  switch (path) {
    case 'principal.taxCode':
      return content.principal.hasNoTaxCode;
    case 'deceased.taxCode':
      return content.deceased.hasNoTaxCode;
    case 'funeral.burialType':
      return content.funeral.disposition !== 'burial';
    case 'funeral.crematorium':
    case 'funeral.ashesDestination':
      return content.funeral.disposition !== 'cremation';
    default:
      return false;
  }
}
