import { describe, expect, it } from 'vitest';
import { splitSearchTerms } from './searchText';

describe('splitSearchTerms', () => {
  it.each(["Nicolò D'Angelo", 'NICOLO’  D’ANGELO ', 'nicolo\u0300, dangelo'])(
    'folds the case, accents and apostrophes of %j',
    (query) => {
      expect(splitSearchTerms(query)).toEqual(['nicolo', 'dangelo']);
    },
  );
});
