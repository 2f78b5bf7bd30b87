import { describe, expect, it } from 'vitest';
import {
  createUnsignedContent,
  type FieldValues,
  fixtureRuleSet,
} from '../../../test/support/fixtures/serviceFixtures';
import type { Language } from '../model/primitives';
import { listSigners } from './signers';
import { buildStatement } from './statements';

function buildPrincipalStatement(values: FieldValues, language: Language = 'en') {
  const [principal] = listSigners(createUnsignedContent(values));
  return buildStatement(principal, fixtureRuleSet, language).statement;
}

describe('buildStatement', () => {
  it.each<[Language, string]>([
    [
      'en',
      'I appoint Onoranze Funebri Adriatica to arrange the funeral and burial of Rosa Bellini',
    ],
    [
      'it',
      'Incarico Onoranze Funebri Adriatica di organizzare il funerale e la sepoltura di Rosa Bellini',
    ],
  ])('fills the template in the language %s', (language, expectedText) => {
    expect(buildPrincipalStatement({}, language)).toContain(expectedText);
  });

  it('adds the cremation paragraph for a nearest relative', () => {
    expect(
      buildPrincipalStatement({
        'funeral.disposition': 'cremation',
        'principal.isNearestRelative': true,
      }),
    ).toContain('wished to be cremated');
  });

  it('omits the cremation paragraph for any other signer', () => {
    expect(buildPrincipalStatement({ 'funeral.disposition': 'cremation' })).not.toContain(
      'wished to be cremated',
    );
  });

  it('keeps placeholder syntax in a name as text', () => {
    expect(buildPrincipalStatement({ 'deceased.firstName': '{firm} $&' })).toContain(
      'burial of {firm} $& Bellini',
    );
  });
});
