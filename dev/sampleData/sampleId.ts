import { createHash } from 'node:crypto';

/** Returns a UUID that depends only on `name`, so that it survives a restart of the stand-in. */
export function createSampleId(name: string): string {
  return `00000000-0000-4000-8000-${createHash('sha256').update(name).digest('hex').slice(0, 12)}`;
}
