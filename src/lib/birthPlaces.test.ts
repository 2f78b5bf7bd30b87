import { describe, expect, it } from 'vitest';
import { findBirthPlaceName } from './birthPlaces';

describe('findBirthPlaceName', () => {
  it.each([
    ['a municipality', 'L424', 'Trieste'],
    ['a municipality that is now abroad', 'G778', 'Pola'],
    ['an abolished municipality', 'D877', 'Gallico'],
    ['a municipality that the table dates later than some births', 'F991', 'Nuxis'],
    ['a country', 'Z404', "Stati Uniti d'America"],
    ['a former country', 'Z118', 'Repubblica Socialista Federale di Jugoslavia'],
  ])('names %s', async (_description, birthPlaceCode, expectedName) => {
    expect(await findBirthPlaceName(birthPlaceCode)).toBe(expectedName);
  });

  it('writes prepositions in lower case', async () => {
    expect(await findBirthPlaceName('G677')).toBe('Pino sulla Sponda del Lago Maggiore');
  });

  it.each([
    ['C744', 'Città della Pieve'],
    ['C294', 'Châtillon'],
    ['M356', 'Contà'],
  ])('repairs the encoding of %s', async (birthPlaceCode, expectedName) => {
    expect(await findBirthPlaceName(birthPlaceCode)).toBe(expectedName);
  });

  it.each(['A000', '', 'not a code'])('returns null for "%s"', async (birthPlaceCode) => {
    expect(await findBirthPlaceName(birthPlaceCode)).toBeNull();
  });
});
