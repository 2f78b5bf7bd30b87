const TIME_PATTERN = /^(?:ore\s*)?(\d\d?)(?:\s*[:.,h-]?\s*([0-5]\d))?\s*(?:([ap])\.?m\.?)?$/;

/** Parses a typed time (`9`, `9.30`, `0930`, `9:30 pm`) into `HH:mm`, or returns null. */
export function parseTimeInput(text: string): string | null {
  const match = TIME_PATTERN.exec(text.trim().toLowerCase());
  if (!match) return null;

  const [, hourText, minute = '00', meridiem] = match;
  const typedHour = Number(hourText);
  if (meridiem ? typedHour < 1 || typedHour > 12 : typedHour > 23) return null;

  const hour = meridiem ? (typedHour % 12) + (meridiem === 'p' ? 12 : 0) : typedHour;
  return `${String(hour).padStart(2, '0')}:${minute}`;
}
