import { intersection } from 'es-toolkit/array';
import { ADULT_AGE_YEARS } from '@/intake/autofill/taxCodeAutofill';
import { parseDateInput } from '@/lib/parseDateInput';
import { parseField } from '@/lib/parseField';
import type { FieldPathOfKind } from '@/shared/model/fields';
import type { PersonRole } from '@/shared/model/serviceContent';
import type { DraftFields } from '@/shared/model/serviceDraft';
import type { IssueDetail } from '@/shared/rules/issue';
import { computeAge } from '@/shared/time/calendarDate';
import { REVIEW_THRESHOLD } from './confidence';
import { formatScannedValue } from './formatScannedValue';
import type { ScannedDocument, ScannedFieldName } from './scannedDocument';

type ReviewPath = FieldPathOfKind<'text' | 'code' | 'date' | 'sex'>;

/** One editable field of the review. */
export interface ReviewItem {
  name: ScannedFieldName;
  path: ReviewPath;
  /** What Confirm writes, in the form in which it would be typed. */
  text: string;
  /** Null when `text` does not come from the scan. */
  confidence: number | null;
  /** What the draft holds now. */
  draftText: string;
  /** Both birth dates, as `YYYY-MM-DD`, when the century is unknown. */
  dateChoices: string[];
}

interface ReviewContext {
  person: PersonRole;
  draftFields: DraftFields;
  currentDate: string;
}

/** One of these can differ by a typing error. */
const IDENTITY_FIELDS: ScannedFieldName[] = ['lastName', 'firstName', 'birthDate'];
/** No scanned field is a date-time. */
const UNUSED_TIME_ZONE = 'UTC';

function listTargets(person: PersonRole): [ScannedFieldName, ReviewPath | null][] {
  const isDeceased = person === 'deceased';
  return [
    ['lastName', `${person}.lastName`],
    ['firstName', `${person}.firstName`],
    ['birthDate', `${person}.birthDate`],
    ['birthPlace', `${person}.birthPlace`],
    ['sex', isDeceased ? 'deceased.sex' : null],
    ['taxCode', `${person}.taxCode`],
    ['address', isDeceased ? 'deceased.residence' : 'principal.address'],
    ['documentNumber', `${person}.idDoc.number`],
    ['issuer', `${person}.idDoc.issuer`],
    ['issueDate', `${person}.idDoc.issueDate`],
    ['expiryDate', `${person}.idDoc.expiryDate`],
  ];
}

export function isDocumentItem({ path }: Pick<ReviewItem, 'path'>): boolean {
  return path.includes('.idDoc.');
}

export function needsReview({ text, confidence, dateChoices }: ReviewItem): boolean {
  if (dateChoices.length > 0) return text === '';
  return confidence !== null && confidence < REVIEW_THRESHOLD;
}

export function findInputError({ path, text }: ReviewItem): IssueDetail | undefined {
  return parseField(path, text, UNUSED_TIME_ZONE).error;
}

/** Returns whether Confirm would change a value in the draft, and not only its spelling. */
export function replacesDraftText({
  path,
  text,
  draftText,
}: Pick<ReviewItem, 'path' | 'text' | 'draftText'>): boolean {
  const normalizeText = (input: string): string =>
    String(parseField(path, input, UNUSED_TIME_ZONE).value ?? input).toLowerCase();
  return draftText.trim() !== '' && normalizeText(text) !== normalizeText(draftText);
}

function createItem(
  name: ScannedFieldName,
  path: ReviewPath,
  scan: ScannedDocument,
  { person, draftFields, currentDate }: ReviewContext,
): ReviewItem {
  const draftText = draftFields[path] ?? '';
  const item = { name, path, draftText, text: '', confidence: null, dateChoices: [] };
  const field = scan.fields[name];
  if (!field) return item;

  const { value, alternativeValue, confidence } = field;
  const isCenturyUnknown =
    alternativeValue &&
    (person === 'deceased' || computeAge(alternativeValue, currentDate) >= ADULT_AGE_YEARS);
  if (!isCenturyUnknown) {
    return { ...item, text: formatScannedValue(name, value, scan), confidence };
  }

  const dateChoices = [value, alternativeValue];
  const isChosen = dateChoices.includes(parseDateInput(draftText) ?? '');
  return { ...item, text: isChosen ? draftText : '', dateChoices };
}

/**
 * Lists the scanned fields. When the scan replaces another person or another document, it also
 * lists as empty the unread fields that would otherwise keep the previous values.
 */
export function listReviewItems(scan: ScannedDocument, context: ReviewContext): ReviewItem[] {
  const { type, fields } = scan;
  const items = listTargets(context.person).flatMap(([name, path]) =>
    path ? createItem(name, path, scan, context) : [],
  );
  const replacedNames = items
    .filter((item) => fields[item.name] && replacesDraftText(item))
    .map(({ name }) => name);
  const draftType = context.draftFields[`${context.person}.idDoc.type`] ?? type;

  const isAnotherPerson = intersection(replacedNames, IDENTITY_FIELDS).length >= 2;
  const isAnotherDocument =
    type !== 'health_card' && (draftType !== type || replacedNames.includes('documentNumber'));
  const isStale = (item: ReviewItem): boolean =>
    item.draftText !== '' && (isAnotherPerson || (isAnotherDocument && isDocumentItem(item)));
  return items.filter((item) => fields[item.name] !== undefined || isStale(item));
}

/** Returns what Confirm writes to the draft. A health card leaves the identity document as it is. */
export function getConfirmedValues(
  type: ScannedDocument['type'],
  items: ReviewItem[],
  person: PersonRole,
): Partial<DraftFields> {
  const values: Partial<DraftFields> = Object.fromEntries(
    items.map(({ path, text }) => [path, text]),
  );
  if (values[`${person}.taxCode`]) values[`${person}.hasNoTaxCode`] = false;
  if (type !== 'health_card') {
    values[`${person}.idDoc.type`] = type;
    values[`${person}.idDoc.source`] = 'scan';
  }
  return values;
}
