const GIVEN_NAME_AND_SURNAME_PATTERN =
  /^(?:\S+ )??((?:(?:d[aeio]|de[il]|dell[aeo]|degli|dal|dall[ae]|l[aio]|van|von) )?\S+)$/i;

/** Returns null where the words could divide in more than one way, as in "Gian Paolo Rossi". */
export function findSurname(fullName: string): string | null {
  return GIVEN_NAME_AND_SURNAME_PATTERN.exec(fullName)?.[1] ?? null;
}
