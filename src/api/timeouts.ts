export const REQUEST_TIMEOUT_MS = 15_000;

/** 100 kbit/s, half the speed of a poor 3G link. */
const MIN_TRANSFER_BYTES_PER_MS = 12.5;

export function computeTransferTimeoutMs(byteCount: number): number {
  return REQUEST_TIMEOUT_MS + Math.ceil(byteCount / MIN_TRANSFER_BYTES_PER_MS);
}
