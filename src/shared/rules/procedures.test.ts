import { describe, expect, it } from 'vitest';
import {
  createUnsignedContent,
  type FieldValues,
  fixtureRuleSet,
} from '../../../test/support/fixtures/serviceFixtures';
import type { Procedure } from '../model/serviceContent';
import { resolveProcedures } from './procedures';

function resolveState(code: string, values: FieldValues, procedures: Procedure[] = []) {
  const content = { ...createUnsignedContent(values), procedures };
  return resolveProcedures(content, fixtureRuleSet).find((item) => item.code === code)?.state;
}

function createDoneProcedure(code: string): Procedure {
  return { code, label: code, state: 'done', isStateSetByUser: true, note: '' };
}

describe('resolveProcedures', () => {
  it.each<[string, string, FieldValues]>([
    ['istat_form', 'todo', {}],
    ['burial_permit', 'todo', { 'funeral.disposition': 'burial' }],
    ['burial_permit', 'not_needed', { 'funeral.disposition': 'cremation' }],
    ['death_declaration', 'todo', { 'death.placeType': 'home' }],
    ['death_declaration', 'not_needed', { 'death.placeType': 'hospital' }],
    ['prosecutor_clearance', 'todo', { 'death.causeCategory': 'accident' }],
    ['prosecutor_clearance', 'not_needed', { 'death.causeCategory': null }],
    ['mortuary_release', 'todo', { 'death.placeType': 'hospital' }],
    ['body_transfer', 'todo', { 'funeral.transferDateTime': '2027-01-08T09:00:00.000Z' }],
  ])('starts %s as %s for %j', (code, expectedState, values) => {
    expect(resolveState(code, values)).toBe(expectedState);
  });

  it('keeps a state that the user set when the answers change', () => {
    expect(
      resolveState('burial_permit', { 'funeral.disposition': 'cremation' }, [
        createDoneProcedure('burial_permit'),
      ]),
    ).toBe('done');
  });

  it('keeps an edited item that the rule set no longer lists', () => {
    expect(resolveState('flower_order', {}, [createDoneProcedure('flower_order')])).toBe('done');
  });
});
