import { describe, expect, it } from 'vitest';
import { fixtureRuleSet } from '../../../test/support/fixtures/serviceFixtures';
import { receivedRuleSetSchema, ruleSetSchema } from './ruleSet';

const unknownRule = { kind: 'maximum_distance', field: 'funeral.cemetery', severity: 'error' };

describe('ruleSetSchema', () => {
  it('accepts the default rule set', () => {
    expect(ruleSetSchema.parse(fixtureRuleSet)).toEqual(fixtureRuleSet);
  });

  it.each([
    ['timeZone', { timeZone: 'Europe/Trieste' }],
    ['rules.0.kind', { rules: [unknownRule] }],
    [
      'rules.0.field',
      { rules: [{ kind: 'required', field: 'funeral.cemetry', severity: 'error' }] },
    ],
    ['privacyNotice.it', { privacyNotice: { en: '{firm}', it: '{impresa}' } }],
  ])('reports an invalid value at %s', (expectedPath, overrides) => {
    const { error } = ruleSetSchema.safeParse({ ...fixtureRuleSet, ...overrides });
    expect(error?.issues.map((issue) => issue.path.join('.'))).toEqual([expectedPath]);
  });
});

describe('receivedRuleSetSchema', () => {
  it('skips a rule kind that this app does not know', () => {
    const ruleSet = { ...fixtureRuleSet, rules: [unknownRule, ...fixtureRuleSet.rules] };
    expect(receivedRuleSetSchema.parse(ruleSet).rules).toEqual(fixtureRuleSet.rules);
  });
});
