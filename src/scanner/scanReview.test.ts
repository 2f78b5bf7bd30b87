import { describe, expect, it } from 'vitest';
import { createEmptyDraft } from '@/intake/draft/createDraft';
import type { PersonRole } from '@/shared/model/serviceContent';
import type { DraftFields } from '@/shared/model/serviceDraft';
import type { DocumentLines } from '../../dev/sampleCards/documentData';
import { deceasedIdCard, principalIdCard } from '../../dev/sampleCards/sampleCards';
import {
  ambiguousCenturyLines,
  healthCardLines,
  licenceLines,
  parseLines,
  SCAN_DATE,
} from '../../test/support/scanner/scanFixtures';
import { getConfirmedValues, listReviewItems, replacesDraftText } from './scanReview';

function confirmScan(
  lines: Partial<DocumentLines>,
  person: PersonRole,
  typedFields: Partial<DraftFields> = {},
) {
  const scan = parseLines(lines);
  const draftFields = { ...createEmptyDraft().fields, ...typedFields };
  const items = listReviewItems(scan, { person, draftFields, currentDate: SCAN_DATE });
  return getConfirmedValues(scan.type, items, person);
}

describe('confirmed values', () => {
  it('are written as a person would type them, with the source scan', () => {
    expect(confirmScan(principalIdCard, 'principal')).toEqual({
      'principal.lastName': 'Ferrante',
      'principal.firstName': 'Marco',
      'principal.birthDate': '02/07/1962',
      'principal.birthPlace': 'Trieste',
      'principal.taxCode': 'FRRMRC62L02L424N',
      'principal.hasNoTaxCode': false,
      'principal.address': 'Via del Monte 7, Trieste',
      'principal.idDoc.type': 'id_card',
      'principal.idDoc.number': 'CA20417MF',
      'principal.idDoc.issuer': 'Comune di Trieste',
      'principal.idDoc.issueDate': '16/05/2024',
      'principal.idDoc.expiryDate': '02/07/2033',
      'principal.idDoc.source': 'scan',
    });
  });

  it("keep the capitals of a licence's issuer", () => {
    expect(confirmScan(licenceLines, 'deceased')['deceased.idDoc.issuer']).toBe('MIT-UCO');
  });

  it('leave the identity document alone for a health card', () => {
    const values = confirmScan(healthCardLines, 'deceased', {
      'deceased.idDoc.type': 'passport',
      'deceased.idDoc.number': 'YB4170952',
    });
    expect(Object.keys(values).filter((path) => path.includes('idDoc'))).toEqual([]);
  });

  it.each([
    ['clear the unread fields of another document', 'AU4410276', ''],
    ['keep the unread fields of the same document', 'ca 73095 rb', undefined],
  ])('%s', (_description, typedNumber, expectedIssuer) => {
    const typedFields = { 'deceased.idDoc.number': typedNumber, 'deceased.idDoc.issuer': 'Muggia' };
    const values = confirmScan({ backLines: deceasedIdCard.backLines }, 'deceased', typedFields);
    expect(values['deceased.idDoc.issuer']).toBe(expectedIssuer);
  });

  it.each([
    ['clear the unread fields of another person', principalIdCard, ''],
    ['keep the unread fields of the same person', deceasedIdCard, undefined],
  ])('%s', (_description, previousLines, expectedResidence) => {
    const values = confirmScan(licenceLines, 'deceased', confirmScan(previousLines, 'deceased'));
    expect(values['deceased.residence']).toBe(expectedResidence);
  });
});

describe('an unknown birth century', () => {
  const lines = { frontLines: ambiguousCenturyLines };

  it('fills no date for the deceased', () => {
    expect(confirmScan(lines, 'deceased')['deceased.birthDate']).toBe('');
  });

  it.each([
    ['keeps a typed date in either century', '14/3/1925', '14/3/1925'],
    ['clears any other typed date', '2/7/1962', ''],
  ])('%s', (_description, typedDate, expectedDate) => {
    const values = confirmScan(lines, 'deceased', { 'deceased.birthDate': typedDate });
    expect(values['deceased.birthDate']).toBe(expectedDate);
  });

  it('gives a principal the date of an adult', () => {
    expect(confirmScan(lines, 'principal')['principal.birthDate']).toBe('14/03/1925');
  });
});

describe('replacesDraftText', () => {
  it.each([
    ['deceased.firstName', 'Rosa', 'Rosetta', true],
    ['deceased.firstName', 'Rosa', ' rosa ', false],
    ['deceased.firstName', 'Rosa', '', false],
    ['deceased.firstName', 'Nicolo', 'Nicolò', true],
    ['deceased.birthDate', '14/03/1931', '14.3.1931', false],
    ['deceased.birthDate', '14/03/1931', '14/03', true],
  ] as const)('for %s "%s" over "%s" is %s', (path, text, draftText, expected) => {
    expect(replacesDraftText({ path, text, draftText })).toBe(expected);
  });
});
