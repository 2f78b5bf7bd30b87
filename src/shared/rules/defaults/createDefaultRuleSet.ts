import type { FieldPath } from '../../model/fields';
import type { PersonRole } from '../../model/serviceContent';
import type { Rule, RuleSet } from '../ruleSet';
import { defaultProcedures } from './defaultProcedures';
import { defaultPrivacyNotice, defaultStatements } from './defaultTexts';

// A visit at night has no funeral date, cemetery or doctor yet, so those are optional.
const requiredFields: FieldPath[] = [
  'principal.firstName',
  'principal.lastName',
  'principal.relationship',
  'principal.taxCode',
  'principal.phone',
  'deceased.firstName',
  'deceased.lastName',
  'deceased.taxCode',
  'deceased.sex',
  'deceased.birthDate',
  'death.dateTime',
  'death.placeType',
  'funeral.disposition',
];

function createPersonRules(person: PersonRole): Rule[] {
  return [
    { kind: 'format', field: `${person}.taxCode`, format: 'tax_code', severity: 'error' },
    { kind: 'tax_code_consistent', person, severity: 'warning' },
    { kind: 'not_future', field: `${person}.birthDate`, severity: 'error' },
    { kind: 'not_future', field: `${person}.idDoc.issueDate`, severity: 'error' },
    { kind: 'not_expired', field: `${person}.idDoc.expiryDate`, severity: 'warning' },
  ];
}

/** The rule set that a new funeral home starts with. */
export function createDefaultRuleSet(firmName: string): RuleSet {
  return {
    firmName,
    language: 'it',
    timeZone: 'Europe/Rome',
    rules: [
      ...requiredFields.map((field): Rule => ({ kind: 'required', field, severity: 'error' })),
      ...createPersonRules('principal'),
      ...createPersonRules('deceased'),
      { kind: 'format', field: 'principal.phone', format: 'phone', severity: 'error' },
      { kind: 'format', field: 'principal.email', format: 'email', severity: 'error' },
      { kind: 'not_future', field: 'death.dateTime', severity: 'error' },
      {
        kind: 'before',
        field: 'deceased.birthDate',
        otherField: 'death.dateTime',
        severity: 'error',
      },
      { kind: 'after', field: 'funeral.dateTime', otherField: 'death.dateTime', severity: 'error' },
      {
        kind: 'after',
        field: 'funeral.transferDateTime',
        otherField: 'death.dateTime',
        severity: 'error',
      },
      {
        kind: 'minimum_interval',
        field: 'funeral.dateTime',
        otherField: 'death.dateTime',
        hours: 24,
        severity: 'warning',
      },
      { kind: 'nearest_relatives_signed', severity: 'warning' },
    ],
    procedures: defaultProcedures,
    statements: defaultStatements,
    privacyNotice: defaultPrivacyNotice,
    usualPlaces: { hospitals: [], churches: [], cemeteries: [], crematoria: [], viewingRooms: [] },
  };
}
