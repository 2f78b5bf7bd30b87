import { expect, it } from 'vitest';
import { findSurname } from './findSurname';

it.each([
  ['Bruno Ursini', 'Ursini'],
  ['Ursini', 'Ursini'],
  ['Carlo De Luca', 'De Luca'],
  ['De Luca', 'De Luca'],
  ["Nicolò D'Angelo", "D'Angelo"],
  ['Gian Paolo Rossi', null],
  ['De Luca Carlo', null],
])('reads the surname of %s as %s', (fullName, expectedSurname) => {
  expect(findSurname(fullName)).toBe(expectedSurname);
});
