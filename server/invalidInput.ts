import { z } from 'zod';

/** A mistake in an administrator's input. Its message is enough to correct it. */
export class InvalidInputError extends Error {}

/** Throws an `InvalidInputError` that lists the path of each invalid value. */
export function parseInput<Value>(schema: z.ZodType<Value>, input: unknown, name: string): Value {
  const result = schema.safeParse(input);
  if (result.success) return result.data;
  const lines = result.error.issues.map(({ path, message }) =>
    path.length > 0 ? `  ${z.core.toDotPath(path)}: ${message}` : `  ${message}`,
  );
  throw new InvalidInputError([`Invalid ${name}:`, ...lines].join('\n'));
}
