import { fieldKinds, type FieldPath, fieldPaths, getFieldValue } from '@/shared/model/fields';
import type { ServiceContent } from '@/shared/model/serviceContent';
import { listSigners, type Signer } from '@/shared/rules/signers';
import { formatNumericDate } from '@/shared/time/calendarDate';
import { formatLocalTime } from './terminalOutput';

function formatFieldValue(content: ServiceContent, path: FieldPath, timeZone: string): string {
  const value = getFieldValue(content, path);
  if (value === null) return '';
  if (typeof value === 'boolean') return value ? 'yes' : 'no';
  if (fieldKinds[path] === 'dateTime') return formatLocalTime(value, timeZone);
  return fieldKinds[path] === 'date' ? formatNumericDate(value) : value;
}

function describeSignature({ signature, changedFacts }: Signer, timeZone: string): string {
  if (!signature) return 'not signed';
  const description = `signed ${formatLocalTime(signature.signedAt, timeZone)}`;
  return changedFacts.length > 0 ? `${description}, outdated` : description;
}

function joinPresent(...parts: (string | null)[]): string {
  return parts.filter(Boolean).join(', ');
}

/** Returns a name and a value for each row, with the fields as `service update` takes them. */
export function listContentRows(content: ServiceContent, timeZone: string): string[][] {
  const { procedures, familyMembers, photo } = content;
  return [
    ...fieldPaths.map((path) => [path, formatFieldValue(content, path, timeZone)]),
    ...procedures.map(({ code, state, note }) => [`procedures.${code}`, joinPresent(state, note)]),
    ...familyMembers.map(({ name, relationship, phone }) => [
      'Family member',
      joinPresent(name, relationship, phone),
    ]),
    ...listSigners(content).map((signer) => [
      'Signature',
      joinPresent(signer.name, describeSignature(signer, timeZone)),
    ]),
    ['Photo', photo ? 'yes' : 'no'],
  ];
}
