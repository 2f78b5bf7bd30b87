import { createInterface } from 'node:readline';
import { InvalidInputError } from '../invalidInput';
import type { AdminProcess } from './adminContext';

/**
 * Asks twice at a terminal, and otherwise reads one line of `stdin`. An argument would show in the
 * shell's history and in the process list.
 */
export async function readPassword({ stdin, stderr }: AdminProcess): Promise<string> {
  // A terminal interface without an output echoes nothing.
  const reader = createInterface({ input: stdin, terminal: Boolean(stdin.isTTY), historySize: 0 });
  const lines = reader[Symbol.asyncIterator]();

  async function readLine(prompt: string): Promise<string> {
    if (stdin.isTTY) stderr.write(prompt);
    const { done, value } = await lines.next();
    if (stdin.isTTY) stderr.write('\n');
    if (done) throw new InvalidInputError('No password was entered');
    return value;
  }

  try {
    const password = await readLine('Password: ');
    if (stdin.isTTY && password !== (await readLine('Repeat the password: '))) {
      throw new InvalidInputError('The two passwords differ');
    }
    // A file saved by a Windows editor can start with a byte order mark.
    return password.replace(/^\uFEFF/, '');
  } finally {
    reader.close();
  }
}
