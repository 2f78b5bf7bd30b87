import { sortBy, uniqBy } from 'es-toolkit/array';
import {
  type FieldPath,
  fieldPaths,
  getFieldValue,
  isFieldAnswered,
  isFieldExcluded,
  isFieldPath,
} from '../model/fields';
import { MAX_TEXT_LENGTH } from '../model/limits';
import type { FamilyMember, ServiceContent } from '../model/serviceContent';
import { toWallTime } from '../time/zonedTime';
import { isConditionMet } from './conditions';
import { checkDateRule } from './dateRules';
import { matchesFormat } from './formats';
import { isBlockingIssue, type Issue, type IssueDetail } from './issue';
import type { Rule, RuleSet } from './ruleSet';
import { checkNearestRelativesSigned, checkSignatures } from './signatureRules';
import { checkTaxCodeConsistency } from './taxCodeRule';

function getRuleField(rule: Rule): string {
  if (rule.kind === 'tax_code_consistent') return `${rule.person}.taxCode`;
  return rule.kind === 'nearest_relatives_signed' ? 'signatures' : rule.field;
}

function checkRule(
  rule: Rule,
  content: ServiceContent,
  timeZone: string,
  now: Date,
): IssueDetail | null {
  switch (rule.kind) {
    case 'required':
      return isFieldAnswered(content, rule.field) || isFieldExcluded(content, rule.field)
        ? null
        : { code: 'required' };
    case 'format': {
      const value = getFieldValue(content, rule.field);
      return value === '' || matchesFormat(value, rule.format)
        ? null
        : { code: `invalid_${rule.format}` };
    }
    case 'tax_code_consistent':
      return checkTaxCodeConsistency(content, rule.person, toWallTime(now, timeZone).date);
    case 'nearest_relatives_signed':
      return checkNearestRelativesSigned(content);
    default:
      return checkDateRule(rule, content, timeZone, now);
  }
}

function checkFamilyMember({ id, name, phone }: FamilyMember): Issue[] {
  const issues: Issue[] = [];
  if (name === '') {
    issues.push({ field: `familyMembers.${id}.name`, code: 'required', severity: 'error' });
  }
  if (name.length > MAX_TEXT_LENGTH) {
    issues.push({ field: `familyMembers.${id}.name`, code: 'too_long', severity: 'error' });
  }
  if (phone !== '' && !matchesFormat(phone, 'phone')) {
    issues.push({ field: `familyMembers.${id}.phone`, code: 'invalid_phone', severity: 'error' });
  }
  return issues;
}

/** Keeps one issue for each field, its first error or else its first warning, in form order. */
export function prioritizeIssues(issues: Issue[]): Issue[] {
  const sortedIssues = sortBy(issues, [
    ({ field }): number => (isFieldPath(field) ? fieldPaths.indexOf(field) : fieldPaths.length),
    (issue): number => (isBlockingIssue(issue) ? 0 : 1),
  ]);
  return uniqBy(sortedIssues, (issue) => issue.field);
}

/** The one validator of the wizard, Summary and the server. */
export function validateService(content: ServiceContent, ruleSet: RuleSet, now: Date): Issue[] {
  const ruleIssues = ruleSet.rules
    .filter((rule) => isConditionMet(content, rule.when))
    .flatMap((rule): Issue[] => {
      const detail = checkRule(rule, content, ruleSet.timeZone, now);
      return detail ? [{ ...detail, field: getRuleField(rule), severity: rule.severity }] : [];
    });
  return prioritizeIssues([
    ...ruleIssues,
    ...content.familyMembers.flatMap(checkFamilyMember),
    ...checkSignatures(content),
  ]);
}

export function listRequiredFields(content: ServiceContent, ruleSet: RuleSet): FieldPath[] {
  return ruleSet.rules
    .filter((rule) => rule.kind === 'required')
    .filter((rule) => rule.severity === 'error' && isConditionMet(content, rule.when))
    .map((rule) => rule.field)
    .filter((field) => !isFieldExcluded(content, field));
}
