// PostgreSQL rejects NUL and unpaired surrogates. In a Unicode pattern, the surrogate range
// matches unpaired ones only. Tab, line feed and carriage return are allowed.
const UNSTORABLE_CHARACTERS = /[\u0000-\u0008\u000B\u000C\u000E-\u001F\uD800-\uDFFF]/gu;

export function removeUnstorableCharacters(text: string): string {
  return text.replace(UNSTORABLE_CHARACTERS, '');
}

export function isStorableText(text: string): boolean {
  return text.search(UNSTORABLE_CHARACTERS) === -1;
}

/** Returns `text` trimmed, with composed accents and its line breaks kept. */
export function sanitizeMultilineText(text: string): string {
  return removeUnstorableCharacters(text).normalize('NFC').trim();
}

/** Returns `text` on one line, with single spaces. */
export function sanitizeText(text: string): string {
  return sanitizeMultilineText(text).replace(/\s+/g, ' ');
}
