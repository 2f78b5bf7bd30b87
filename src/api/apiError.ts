import type { ValidationError } from '@/shared/model/validationError';

export type ApiFailure =
  /** No response from the office server: no connection, a timeout, a proxy or a captive portal. */
  | { kind: 'network' }
  /** A 5xx or a 408. */
  | { kind: 'server' }
  | { kind: 'rate_limited'; retryAfterMs: number }
  | { kind: 'unauthorized' }
  | { kind: 'conflict'; remoteId: string; code: string; message: string }
  /** A 422. */
  | { kind: 'rejected'; errors: ValidationError[] }
  /** Any other 4xx. */
  | { kind: 'refused'; code: string; message: string };

/** Its `message` never quotes the server, whose text can name a person. */
export class ApiError extends Error {
  override readonly name = 'ApiError';

  constructor(readonly failure: ApiFailure) {
    super(`Request failed: kind=${failure.kind}`);
  }
}

/** Returns null for an error that did not come from the API client. */
export function getApiFailure(error: unknown): ApiFailure | null {
  return error instanceof ApiError ? error.failure : null;
}
