import { readFile, writeFile } from 'node:fs/promises';
import { InvalidInputError } from '../invalidInput';

const encodingsByByteOrderMark: Record<string, string> = { fffe: 'utf-16le', feff: 'utf-16be' };
/** Only the file's owner can read an export. */
const EXPORT_FILE_MODE = 0o600;

/** A legacy code page cannot be told from another, so it is refused and no accent is guessed. */
function decodeText(bytes: Buffer, filePath: string): string {
  const encoding = encodingsByByteOrderMark[bytes.toString('hex', 0, 2)] ?? 'utf-8';
  try {
    return new TextDecoder(encoding, { fatal: true }).decode(bytes).normalize('NFC');
  } catch {
    throw new InvalidInputError(
      `${filePath} is not UTF-8 or UTF-16 text. Save it with the encoding UTF-8`,
    );
  }
}

function describeSyntaxError(text: string, { message }: SyntaxError): string {
  return message.replace(
    /at position (\d+).*/,
    (_match, offset: string) => `at line ${text.slice(0, Number(offset)).split(/\r\n?|\n/).length}`,
  );
}

export async function readJsonFile(filePath: string): Promise<unknown> {
  const bytes = await readFile(filePath).catch(({ message }: Error) => {
    throw new InvalidInputError(`Cannot read ${filePath}. ${message}`);
  });
  const text = decodeText(bytes, filePath);
  try {
    return JSON.parse(text);
  } catch (error) {
    throw new InvalidInputError(
      `${filePath} is not valid JSON. ${describeSyntaxError(text, error as SyntaxError)}`,
    );
  }
}

/** Never replaces a file, which could be an edited rule set or an earlier export. */
export async function writeNewFile(
  filePath: string,
  content: string | AsyncIterable<string>,
): Promise<void> {
  try {
    await writeFile(filePath, content, { flag: 'wx', mode: EXPORT_FILE_MODE });
  } catch (error) {
    const { syscall, message } = error as NodeJS.ErrnoException;
    throw syscall === 'open'
      ? new InvalidInputError(`Cannot create ${filePath}. ${message}`)
      : error;
  }
}
