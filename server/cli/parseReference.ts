const YEAR_FIRST_PATTERN = /^\D*(?<year>2\d{3})\D*(?<number>\d{1,7})\D*$/;
const YEAR_LAST_PATTERN = /^\D*(?<number>\d{1,7})\D+(?<year>2\d{3})\D*$/;

/** Reads `2027-0014`, `2027/14` or `n. 14/2027` as `[2027, 14]`. Returns null without a year. */
export function parseReference(text: string): [year: number, serialNumber: number] | null {
  const groups = (YEAR_FIRST_PATTERN.exec(text) ?? YEAR_LAST_PATTERN.exec(text))?.groups;
  return groups ? [Number(groups.year), Number(groups.number)] : null;
}
