import { describe, expect, it } from 'vitest';
import {
  createUnsignedContent,
  type FieldValues,
  fixtureRuleSet,
} from '../../../test/support/fixtures/serviceFixtures';
import { listTextSuggestions, type TextFieldPath } from './textSuggestions';

const ruleSet = {
  ...fixtureRuleSet,
  usualPlaces: {
    ...fixtureRuleSet.usualPlaces,
    hospitals: ['Ospedale Maggiore'],
    cemeteries: ["Sant'Anna", 'Santa Croce', 'Barcola'],
    churches: Array.from({ length: 500 }, (_, index) => `Chiesa ${index}`),
  },
};

function listSuggestions(path: TextFieldPath, typedText: string, values: FieldValues = {}) {
  return listTextSuggestions(path, typedText, createUnsignedContent(values), ruleSet);
}

describe('listTextSuggestions', () => {
  it.each([
    ['', ["Sant'Anna", 'Santa Croce', 'Barcola']],
    ['sant', ["Sant'Anna", 'Santa Croce']],
    ['Sant’anna ', ["Sant'Anna"]],
    ['croce santa', ['Santa Croce']],
    ['Barcola', []],
  ])('narrows the usual cemeteries for "%s"', (typedText, expected) => {
    expect(listSuggestions('funeral.cemetery', typedText)).toEqual(expected);
  });

  it('limits a long list of usual places', () => {
    expect(listSuggestions('funeral.ceremonyPlace', '')).toHaveLength(4);
  });

  it('puts the residence first for a death at home', () => {
    expect(listSuggestions('death.place', '', { 'deceased.residence': 'Via Roma 1' })).toEqual([
      'Via Roma 1',
      'Via del Monte 7, Trieste',
    ]);
  });

  it('offers the usual hospitals for a death in hospital', () => {
    expect(listSuggestions('death.place', '', { 'death.placeType': 'hospital' })).toEqual([
      'Ospedale Maggiore',
    ]);
  });

  it.each([
    ['spouse', ['Marco Ferrante']],
    ['child', []],
  ] as const)('offers a principal who is the %s as the spouse: %j', (relationship, expected) => {
    expect(
      listSuggestions('deceased.spouseName', '', { 'principal.relationship': relationship }),
    ).toEqual(expected);
  });

  it.each([
    ['marco.f', []],
    ['marco.f@li', ['marco.f@libero.it']],
  ])('completes the email domain of "%s"', (email, expected) => {
    expect(listSuggestions('principal.email', email, { 'principal.email': email })).toEqual(
      expected,
    );
  });
});
