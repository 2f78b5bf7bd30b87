import { describe, expect, it } from 'vitest';
import { capitalizeName, capitalizePlace } from './capitalization';

describe('capitalizeName', () => {
  it.each([
    ["D'ANGELO", "D'Angelo"],
    ['NICOLÒ', 'Nicolò'],
    ['ȘTEFAN', 'Ștefan'],
    ['DI LUCA-MÜLLER', 'Di Luca-Müller'],
    ["FO'", "Fo'"],
  ])('writes %s as %s', (name, expectedName) => {
    expect(capitalizeName(name)).toBe(expectedName);
  });
});

describe('capitalizePlace', () => {
  it.each([
    ["REGGIO NELL'EMILIA", "Reggio nell'Emilia"],
    ["SANT'AGATA DE' GOTI", "Sant'Agata de' Goti"],
    ["L'AQUILA", "L'Aquila"],
    ['VIA XX SETTEMBRE 12/B', 'Via XX Settembre 12/B'],
    ['VIA A. MANZONI 3 A', 'Via A. Manzoni 3 A'],
    ['VIALE DE AMICIS', 'Viale De Amicis'],
  ])('writes %s as %s', (place, expectedPlace) => {
    expect(capitalizePlace(place)).toBe(expectedPlace);
  });
});
