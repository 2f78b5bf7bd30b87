import { describe, expect, it } from 'vitest';
import {
  addSignature,
  createFamilyMember,
  createSignedContent,
  createUnsignedContent,
  type FieldValues,
  FIXTURE_NOW,
  fixtureRuleSet,
} from '../../../test/support/fixtures/serviceFixtures';
import { createEmptyContent } from '../model/emptyContent';
import type { ServiceContent } from '../model/serviceContent';
import type { Rule } from './ruleSet';
import { listRequiredFields, validateService } from './validateService';

function listIssues(content: ServiceContent, rules = fixtureRuleSet.rules) {
  return validateService(content, { ...fixtureRuleSet, rules }, FIXTURE_NOW);
}

const cemeteryRule: Rule = {
  kind: 'required',
  field: 'funeral.cemetery',
  severity: 'error',
  when: { match: 'all', tests: [{ field: 'funeral.disposition', values: ['burial'] }] },
};

describe('validateService', () => {
  it.each<[string, FieldValues]>([
    ['no funeral date, cemetery or doctor', {}],
    ['a person with no tax code', { 'deceased.taxCode': '', 'deceased.hasNoTaxCode': true }],
    ['a death at this very instant', { 'death.dateTime': FIXTURE_NOW.toISOString() }],
    ['a death on the day of birth', { 'death.dateTime': '1931-03-14T05:00:00.000Z' }],
    ['an ID that expires today', { 'deceased.idDoc.expiryDate': '2027-01-08' }],
    [
      'a funeral exactly 24 hours after the death',
      { 'funeral.dateTime': '2027-01-08T21:40:00.000Z' },
    ],
  ])('accepts %s', (_description, values) => {
    expect(listIssues(createSignedContent(values))).toEqual([]);
  });

  it.each([
    ['principal.phone', '', 'required'],
    ['principal.phone', '12ab', 'invalid_phone'],
    ['principal.email', 'marco@', 'invalid_email'],
    ['deceased.taxCode', 'BLLRSO31C54G778', 'invalid_tax_code'],
    ['death.dateTime', '2027-01-08T03:01:00.000Z', 'in_future'],
    ['funeral.dateTime', '2027-01-07T21:40:00.000Z', 'must_be_after'],
    ['funeral.transferDateTime', '2027-01-06T10:00:00.000Z', 'must_be_after'],
  ])('reports %s = %j as the error %s', (field, value, code) => {
    expect(listIssues(createSignedContent({ [field]: value }))).toMatchObject([
      { field, code, severity: 'error' },
    ]);
  });

  it('reports a birth after the death as an error', () => {
    const content = createSignedContent({ 'death.dateTime': '1931-03-13T12:00:00.000Z' });
    expect(listIssues(content)).toMatchObject([
      { field: 'deceased.birthDate', code: 'must_be_before', severity: 'error' },
    ]);
  });

  it.each([
    ['deceased.idDoc.expiryDate', '2027-01-07', 'expired'],
    ['funeral.dateTime', '2027-01-08T21:39:00.000Z', 'interval_too_short'],
    ['deceased.taxCode', 'BLLRSO31C54G778F', 'tax_code_check_failed'],
    ['deceased.lastName', 'Bianchi', 'tax_code_name_mismatch'],
    ['deceased.taxCode', 'FRRMRC62L02L424N', 'tax_code_same_as_principal'],
    ['deceased.sex', 'M', 'tax_code_sex_mismatch'],
    ['deceased.birthDate', '1931-03-15', 'tax_code_birth_date_mismatch'],
  ])('reports %s = %j as the warning %s', (field, value, code) => {
    expect(listIssues(createSignedContent({ [field]: value }))).toMatchObject([
      { code, severity: 'warning' },
    ]);
  });

  it("requires the principal's signature even with no rules", () => {
    expect(listIssues(createUnsignedContent(), [])).toEqual([
      { field: 'signatures.principal', code: 'signature_required', severity: 'error' },
    ]);
  });

  it('applies a conditional rule when its condition holds', () => {
    expect(listIssues(createSignedContent(), [cemeteryRule])).toMatchObject([
      { field: 'funeral.cemetery', code: 'required' },
    ]);
  });

  it('skips a conditional rule when its condition does not hold', () => {
    expect(
      listIssues(createSignedContent({ 'funeral.disposition': 'cremation' }), [cemeteryRule]),
    ).toEqual([]);
  });

  it('counts only the nearest relatives in the cremation warning', () => {
    const signedChild = createFamilyMember({ isNearestRelative: true });
    const familyMembers = [
      signedChild,
      createFamilyMember({ isNearestRelative: true }),
      createFamilyMember({ relationship: 'in_law' }),
    ];
    const content = {
      ...createSignedContent({
        'funeral.disposition': 'cremation',
        'principal.isNearestRelative': true,
      }),
      familyMembers,
    };

    expect(listIssues(addSignature(content, signedChild.id))).toEqual([
      {
        field: 'signatures',
        code: 'relatives_unsigned',
        signedCount: 2,
        relativeCount: 3,
        severity: 'warning',
      },
    ]);
  });

  it.each([
    ['required', { name: '' }],
    ['too_long', { name: 'a'.repeat(201) }],
    ['invalid_phone', { phone: '12ab' }],
  ])('reports the error %s for a family member', (code, values) => {
    const content = { ...createSignedContent(), familyMembers: [createFamilyMember(values)] };
    expect(listIssues(content)).toMatchObject([{ code, severity: 'error' }]);
  });

  it('lists issues in form order', () => {
    const fields = listIssues(createEmptyContent(), [...fixtureRuleSet.rules].reverse()).map(
      (issue) => issue.field,
    );
    expect(fields.slice(0, 3)).toEqual([
      'principal.firstName',
      'principal.lastName',
      'principal.relationship',
    ]);
  });
});

describe('listRequiredFields', () => {
  it('omits the tax code of a person who has none', () => {
    const content = createUnsignedContent({ 'deceased.hasNoTaxCode': true });
    const taxCodeFields = listRequiredFields(content, fixtureRuleSet).filter((field) =>
      field.endsWith('taxCode'),
    );
    expect(taxCodeFields).toEqual(['principal.taxCode']);
  });
});
