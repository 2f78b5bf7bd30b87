// PostgreSQL rejects NUL and unpaired surrogates. In a Unicode pattern, the surrogate range
// matches unpaired ones only. Tab, line feed and carriage return are allowed.
const UNSTORABLE_CHARACTERS = /[\u0000-\u0008\u000B\u000C\u000E-\u001F\uD800-\uDFFF]/gu;
/** Soft hyphens, zero-width spaces and direction marks, which come with pasted text. */
const INVISIBLE_CHARACTERS = /[\u00AD\u200B\u200E\u200F\u202A-\u202E\u2060\u2066-\u2069\uFEFF]/g;
const DASHES = /[\u2010-\u2015\u2212]/g;

export function isStorableText(text: string): boolean {
  return text.search(UNSTORABLE_CHARACTERS) === -1;
}

/** Returns `text` trimmed, with composed accents and its line breaks kept. */
export function sanitizeMultilineText(text: string): string {
  return text.replace(UNSTORABLE_CHARACTERS, '').normalize('NFC').trim();
}

/** Returns `text` on one line, with single spaces and no invisible characters. */
export function sanitizeText(text: string): string {
  return sanitizeMultilineText(text.replace(INVISIBLE_CHARACTERS, '')).replace(/\s+/g, ' ');
}

/** Sanitises a date, a number or a code, and writes its full-width forms and dashes in ASCII. */
export function normalizeSymbols(text: string): string {
  return sanitizeText(text.normalize('NFKC')).replace(DASHES, '-');
}
