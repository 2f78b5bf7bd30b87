const STACK_FRAME_PATTERN = /^ {4}at .+:\d+:\d+\)?$/;
/** Expo's native modules name each failure with a constant of this form. */
const ERROR_CODE_PATTERN = /^ERR_[A-Z_]+$/;

/**
 * Returns an error that keeps the type, code and stack frames of `thrownValue`. Its message, cause
 * and other properties are left out, because any of them can quote a field value.
 */
export function redactError(thrownValue: unknown, operation: string): Error {
  if (!(thrownValue instanceof Error)) return new Error(`${operation}: ${typeof thrownValue}`);

  const redactedError = new Error(`${operation}: ${describeErrorType(thrownValue)}`);
  redactedError.stack = [String(redactedError), ...listStackFrames(thrownValue)].join('\n');
  return redactedError;
}

function describeErrorType(error: Error): string {
  const code = 'code' in error ? String(error.code) : '';
  return ERROR_CODE_PATTERN.test(code) ? `${error.name} ${code}` : error.name;
}

function listStackFrames({ stack = '', message }: Error): string[] {
  // A stack starts with the message, whose own lines can look like frames.
  return stack
    .replace(message, '')
    .split('\n')
    .filter((line) => STACK_FRAME_PATTERN.test(line));
}
