import { unzip } from 'es-toolkit/array';
import { formatNumericDate } from '@/shared/time/calendarDate';
import { toWallTime } from '@/shared/time/zonedTime';

const CONTROL_CHARACTER_PATTERN = /[\p{Control}\p{Bidi_Control}]/gu;

/** Keeps stored text from moving the cursor, starting a line or reversing the text after it. */
function escapeControlCharacters(text: string): string {
  return text.replace(
    CONTROL_CHARACTER_PATTERN,
    (character) => `\\u${character.charCodeAt(0).toString(16).padStart(4, '0')}`,
  );
}

export function writeLines(stream: NodeJS.WritableStream, lines: string[]): void {
  stream.write(lines.map((line) => `${escapeControlCharacters(line)}\n`).join(''));
}

export function formatTable(rows: string[][]): string[] {
  const columnWidths = unzip(rows).map((cells) => Math.max(...cells.map((cell) => cell.length)));
  return rows.map((cells) =>
    cells
      .map((cell, index) => cell.padEnd(columnWidths[index] ?? 0))
      .join('  ')
      .trimEnd(),
  );
}

/** Returns `DD/MM/YYYY HH:mm`, which the commands also accept as input. */
export function formatLocalTime(instant: Date | string, timeZone: string): string {
  const { date, time } = toWallTime(instant, timeZone);
  return `${formatNumericDate(date)} ${time}`;
}
