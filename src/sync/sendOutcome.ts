import type { ApiFailure } from '@/api/apiError';
import type { Rejection } from '@/db/outboxRepository';
import type { Delivery, SendFailure } from '@/db/serviceRecord';
import type { ErrorResponse } from '@/shared/contract/common';
import { HASH_MISMATCH_CODE } from '@/shared/contract/media';
import {
  MEDIA_MISSING_CODE,
  SERVICE_FIELD,
  type ValidationError,
} from '@/shared/model/validationError';
import { computeRetryDelayMs } from './backoff';

function toServiceError({ code, message }: ErrorResponse): ValidationError {
  return { field: SERVICE_FIELD, step: 'summary', code, message, origin: 'office' };
}

export function isMediaMissing(failure: ApiFailure | null): boolean {
  return (
    failure?.kind === 'rejected' && failure.errors.some(({ code }) => code === MEDIA_MISSING_CODE)
  );
}

/** Returns null for a retryable failure. */
export function toRejection(failure: ApiFailure | null): Rejection | null {
  switch (failure?.kind) {
    case 'rejected':
      return { errors: failure.errors, conflictRemoteId: null };
    case 'conflict':
      return { errors: [toServiceError(failure)], conflictRemoteId: failure.remoteId };
    case 'refused':
      return failure.code === HASH_MISMATCH_CODE
        ? null
        : { errors: [toServiceError(failure)], conflictRemoteId: null };
    default:
      return null;
  }
}

function toSendFailure(failure: ApiFailure | null): SendFailure {
  if (!failure) return 'device';
  if (failure.kind === 'unauthorized') return 'unauthorized';
  return failure.kind === 'server' || failure.kind === 'rate_limited' ? 'server' : 'network';
}

/** Returns the retry state after a failed attempt. A null `failure` is a fault of the device. */
export function planRetry(
  delivery: Delivery,
  { failure, hasPosted, now }: { failure: ApiFailure | null; hasPosted: boolean; now: Date },
): Delivery {
  const attemptCount = delivery.attemptCount + 1;
  const retryAfterMs = failure?.kind === 'rate_limited' ? failure.retryAfterMs : 0;
  const delayMs = computeRetryDelayMs(attemptCount, retryAfterMs);
  // The server answers 401 and 429 before it reads the submission.
  const isPostUnread = failure?.kind === 'unauthorized' || failure?.kind === 'rate_limited';
  return {
    attemptCount,
    nextAttemptAt: new Date(now.getTime() + delayMs).toISOString(),
    lastFailure: toSendFailure(failure),
    isOutcomeUnknown: delivery.isOutcomeUnknown || (hasPosted && !isPostUnread),
  };
}
