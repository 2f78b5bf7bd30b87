import { inspect } from 'node:util';
import { describe, expect, it } from 'vitest';
import { redactError } from './redactError';

describe('redactError', () => {
  it("keeps a native module's error code", () => {
    const error = Object.assign(new Error('Bellini'), { code: 'ERR_INTERNAL_SQLITE_ERROR' });
    expect(redactError(error, 'autosave').message).toBe(
      'autosave: Error ERR_INTERNAL_SQLITE_ERROR',
    );
  });

  it.each([
    ['a message line that looks like a frame', new Error('Note:\n    at Bellini 10:30:00')],
    [
      'a message that was changed later',
      Object.assign(new Error('Bellini'), { message: 'Failed' }),
    ],
    ['a cause', new Error('Failed', { cause: new Error('Bellini') })],
    ['a code', Object.assign(new Error('Failed'), { code: 'Bellini' })],
    ['a thrown object', { name: 'Bellini', message: 'Bellini', stack: 'Bellini' }],
  ])('drops a field value in %s', (_name, thrownValue) => {
    expect(inspect(redactError(thrownValue, 'autosave'))).not.toContain('Bellini');
  });
});
