import { expect, it } from 'vitest';
import {
  createUnsignedContent,
  fixtureRuleSet,
} from '../../../test/support/fixtures/serviceFixtures';
import { computePersonAge } from './personAge';

it.each([
  ['today, with no death date', null, 96],
  ['at a death on the eve of the birthday', '2027-03-13T22:59:00.000Z', 95],
  ["at a death just after the funeral home's midnight", '2027-03-13T23:01:00.000Z', 96],
  ['as null for a death before the birth', '1930-01-01T12:00:00.000Z', null],
])('gives the age of the deceased %s', (_name, deathInstant, expectedAge) => {
  const content = createUnsignedContent({
    'deceased.birthDate': '1931-03-14',
    'death.dateTime': deathInstant,
  });
  const state = { evaluation: { content }, ruleSet: fixtureRuleSet, currentDate: '2027-03-15' };
  expect(computePersonAge(state, 'deceased')).toBe(expectedAge);
});
