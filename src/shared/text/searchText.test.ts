import { describe, expect, it } from 'vitest';
import { buildSearchText, splitSearchTerms } from './searchText';

function matchesQuery(deceasedName: string, query: string): boolean {
  const searchText = buildSearchText(deceasedName, '2027-14');
  return splitSearchTerms(query).every((term) => searchText.includes(term));
}

describe('search', () => {
  it.each([
    ["Nicolò D'Angelo", 'D’ANGELO,  NICOLO’ '],
    ["Nicolò D'Angelo", 'nicolo\u0300 d´angelo'],
    ["Nicolò D'Angelo", 'D Angelo'],
    ['Nicolò D Angelo', "D'Angelo"],
    ['Anna Maria De Luca', 'annamaria deluca'],
    ['Rosa Neri Bellini', 'Neri-Bellini'],
    ['Rosa Neri-Bellini', '\u200Eneri bellini'],
    ['Νίκος Δήμου', 'ΝΙΚΟΣ'],
    ['Андрій Бойко', 'бои\u0306ко'],
    ['Rosa Bellini', '2027–14'],
  ])('finds %j by %j', (deceasedName, query) => {
    expect(matchesQuery(deceasedName, query)).toBe(true);
  });

  it.each(['rosa neri', '2027-2'])('does not find another service by %j', (query) => {
    expect(matchesQuery('Rosa Bellini', query)).toBe(false);
  });
});
