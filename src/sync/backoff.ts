import { millisecondsInMinute } from 'date-fns/constants';
import { clamp } from 'es-toolkit/math';
import type { Delivery } from '@/db/serviceRecord';

export const MIN_RETRY_DELAY_MS = millisecondsInMinute;
export const MAX_RETRY_DELAY_MS = 30 * millisecondsInMinute;
const EARLY_RETRY_DELAYS_MS = [1, 2, 5, 15].map((minutes) => minutes * millisecondsInMinute);

/** `attemptCount` includes the attempt that has just failed. `retryAfterMs` comes from a 429. */
export function computeRetryDelayMs(attemptCount: number, retryAfterMs = 0): number {
  const backoffMs = EARLY_RETRY_DELAYS_MS[attemptCount - 1] ?? MAX_RETRY_DELAY_MS;
  return clamp(retryAfterMs, backoffMs, MAX_RETRY_DELAY_MS);
}

/** Returns 0 when the next attempt is due. */
export function computeRemainingDelayMs(delivery: Delivery | null, now: Date): number {
  if (!delivery?.nextAttemptAt) return 0;
  const remainingMs = Date.parse(delivery.nextAttemptAt) - now.getTime();
  // No backoff exceeds the maximum, so a longer wait means that the clock was set back.
  return remainingMs > MAX_RETRY_DELAY_MS ? 0 : Math.max(remainingMs, 0);
}
