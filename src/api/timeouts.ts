import type { Clock } from '@/device/clock';

export const REQUEST_TIMEOUT_MS = 15_000;

/** 100 kbit/s, half the speed of a poor 3G link. */
const MIN_TRANSFER_BYTES_PER_MS = 12.5;

export function computeTransferTimeoutMs(byteCount: number): number {
  return REQUEST_TIMEOUT_MS + Math.ceil(byteCount / MIN_TRANSFER_BYTES_PER_MS);
}

/** Settles as `promise` does, or resolves to null after `timeoutMs`. It does not cancel `promise`. */
export function waitWithTimeout<Result>(
  promise: Promise<Result>,
  clock: Clock,
  timeoutMs: number,
): Promise<Result | null> {
  return new Promise((resolve, reject) => {
    const cancelTimer = clock.startTimer(() => resolve(null), timeoutMs);
    promise.finally(cancelTimer).then(resolve, reject);
  });
}
