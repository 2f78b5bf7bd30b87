const WORD_PATTERN = /\p{L}+/gu;
const ROMAN_NUMERAL_PATTERN = /(?<=^| )(?=[IVX])X{0,3}(?:IX|IV|V?I{0,3})(?= |$)/gi;
/** An Italian preposition, with or without its article, or a conjunction, between two words. */
const PARTICLE_PATTERN =
  /(?<= )(?:(?:de|da|ne|su|a)(?:l|ll[aeo]?|i|gli)|di?|de(?=')|da|a|ed?|in|con|su|per)(?=[ '])/gi;

/** Writes a person's name with one capital a word: "D'ANGELO NICOLÒ" gives "D'Angelo Nicolò". */
export function capitalizeName(name: string): string {
  return name.replace(
    WORD_PATTERN,
    (word) => word.charAt(0).toUpperCase() + word.slice(1).toLowerCase(),
  );
}

/** Writes an Italian place or street name: "Reggio nell'Emilia", "Via XX Settembre". */
export function capitalizePlace(place: string): string {
  return capitalizeName(place)
    .replace(PARTICLE_PATTERN, (particle) => particle.toLowerCase())
    .replace(ROMAN_NUMERAL_PATTERN, (numeral) => numeral.toUpperCase());
}
