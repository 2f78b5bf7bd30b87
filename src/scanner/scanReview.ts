import { ADULT_AGE_YEARS } from '@/intake/autofill/taxCodeAutofill';
import { parseField } from '@/lib/parseField';
import { capitalizeName, capitalizePlace } from '@/lib/capitalization';
import type { FieldPathOfKind } from '@/shared/model/fields';
import type { PersonRole } from '@/shared/model/serviceContent';
import type { DraftFields } from '@/shared/model/serviceDraft';
import type { IssueDetail } from '@/shared/rules/issue';
import { computeAge, formatNumericDate } from '@/shared/time/calendarDate';
import { REVIEW_THRESHOLD } from './confidence';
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

/** A licence's issuer, such as MIT-UCO or MC-TS. */
const ACRONYM_PATTERN = /^M[A-Z]{1,3}-/;
/** Electronic or paper. Both print the municipality's name alone. */
const ITALIAN_CARD_NUMBER_PATTERN = /^(?:C[A-Z]\d{5}[A-Z]{2}|A[A-Z]\d{7})$/;
const AUTHORITY_PATTERN = /\b(?:COMUNE|CONSOLATO|AMBASCIATA|MINISTE?RO)\b/;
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

function formatIssuer(issuer: string, { type, fields }: ScannedDocument): string {
  if (ACRONYM_PATTERN.test(issuer)) return issuer;
  const isMunicipality =
    type === 'id_card' &&
    ITALIAN_CARD_NUMBER_PATTERN.test(fields.documentNumber?.value ?? '') &&
    !AUTHORITY_PATTERN.test(issuer);
  return `${isMunicipality ? 'Comune di ' : ''}${capitalizePlace(issuer)}`;
}

function formatValue(name: ScannedFieldName, value: string, scan: ScannedDocument): string {
  switch (name) {
    case 'lastName':
    case 'firstName':
      return capitalizeName(value);
    case 'birthPlace':
    case 'address':
      return value.split(', ').map(capitalizePlace).join(', ');
    case 'issuer':
      return formatIssuer(value, scan);
    case 'birthDate':
    case 'issueDate':
    case 'expiryDate':
      return formatNumericDate(value);
    default:
      return value;
  }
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

function isAnotherDocument(
  { type, fields }: ScannedDocument,
  { person, draftFields }: ReviewContext,
): boolean {
  if (type === 'health_card') return false;
  const path = `${person}.idDoc.number` as const;
  const draftText = draftFields[path];
  return (
    (draftFields[`${person}.idDoc.type`] ?? type) !== type ||
    replacesDraftText({ path, draftText, text: fields.documentNumber?.value ?? draftText })
  );
}

export function listReviewItems(scan: ScannedDocument, context: ReviewContext): ReviewItem[] {
  const { person, draftFields, currentDate } = context;
  return listTargets(person).flatMap(([name, path]): ReviewItem[] => {
    if (!path) return [];
    const item = {
      name,
      path,
      draftText: draftFields[path] ?? '',
      confidence: null,
      dateChoices: [],
    };
    const field = scan.fields[name];
    if (!field) {
      // An unread field must not keep the value of the document that this one replaces.
      const isStale =
        item.draftText !== '' && isDocumentItem(item) && isAnotherDocument(scan, context);
      return isStale ? [{ ...item, text: '' }] : [];
    }

    const { value, alternativeValue, confidence } = field;
    if (
      alternativeValue &&
      (person === 'deceased' || computeAge(alternativeValue, currentDate) >= ADULT_AGE_YEARS)
    ) {
      return [{ ...item, text: item.draftText, dateChoices: [value, alternativeValue] }];
    }
    return [{ ...item, text: formatValue(name, value, scan), confidence }];
  });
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
