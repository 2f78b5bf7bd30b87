import { normalizeSymbols } from '@/shared/text/sanitizeText';

const PREFIX_PATTERN = /^(?:alle |at )?(?:ore|h\.?)? ?/;
/** The hour, the minutes with optional seconds, and am or pm. */
const TIME_PATTERN = /^(\d\d?)(?: ?[:.,he-]? ?([0-5]\d)(?::[0-5]\d)?|h)? ?(?:([ap])\.?m)?\.?$/;

/** Parses a typed time (`9`, `9.30`, `0930`, `alle 9`, `9:30 pm`) into `HH:mm`, or returns null. */
export function parseTimeInput(text: string): string | null {
  const match = TIME_PATTERN.exec(normalizeSymbols(text).toLowerCase().replace(PREFIX_PATTERN, ''));
  if (!match) return null;

  const [, hourText, minute = '00', meridiem] = match;
  const typedHour = Number(hourText);
  if (meridiem ? typedHour < 1 || typedHour > 12 : typedHour > 23) return null;

  const hour = meridiem ? (typedHour % 12) + (meridiem === 'p' ? 12 : 0) : typedHour;
  return `${String(hour).padStart(2, '0')}:${minute}`;
}
