import { millisecondsInSecond } from 'date-fns/constants';
import { errorResponseSchema } from '@/shared/contract/common';
import { conflictResponseSchema, rejectionResponseSchema } from '@/shared/contract/services';
import type { ApiFailure } from './apiError';

/**
 * Classifies a response whose status is not 2xx. A `body` outside the contract was not written by
 * the office server, so its status proves nothing: a portal's 401 must not end the session. The
 * exception is a reverse proxy's 413, which every retry would get too.
 */
export function classifyFailure(
  { status, headers }: Pick<Response, 'status' | 'headers'>,
  body: unknown,
  tooLargeMessage: string,
): ApiFailure {
  if (status === 422) {
    const errors = rejectionResponseSchema.safeParse(body).data;
    return errors ? { kind: 'rejected', errors } : { kind: 'network' };
  }
  const error = errorResponseSchema.safeParse(body).data;
  if (!error && status === 413) {
    return { kind: 'refused', code: 'too_large', message: tooLargeMessage };
  }
  if (!error || status < 400) return { kind: 'network' };
  if (status >= 500 || status === 408) return { kind: 'server' };
  if (status === 401) return { kind: 'unauthorized' };
  if (status === 429) {
    const retryAfterMs = (Number(headers.get('Retry-After')) || 0) * millisecondsInSecond;
    return { kind: 'rate_limited', retryAfterMs };
  }
  const conflict = conflictResponseSchema.safeParse(body).data;
  if (status === 409 && conflict) return { kind: 'conflict', ...conflict };
  return { kind: 'refused', ...error };
}
