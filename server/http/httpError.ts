import { HOME_FORBIDDEN_CODE } from '@/shared/contract/common';
import { HASH_MISMATCH_CODE } from '@/shared/contract/media';

const statusCodes = {
  invalid_request: 400,
  [HASH_MISMATCH_CODE]: 400,
  invalid_credentials: 401,
  unauthorized: 401,
  [HOME_FORBIDDEN_CODE]: 403,
  not_found: 404,
  service_not_found: 404,
  request_timeout: 408,
  too_large: 413,
  unsupported_type: 415,
  too_many_attempts: 429,
  internal_error: 500,
  unavailable: 503,
} as const;

type HttpErrorCode = keyof typeof statusCodes;

interface HttpErrorOptions {
  /** Technical English that names parameters and never repeats a value. */
  detail?: string;
  retryAfterSeconds?: number;
}

/** A refusal that the error handler sends as an `ErrorResponse`, in the caller's language. */
export class HttpError extends Error {
  readonly statusCode: number;

  constructor(
    readonly code: HttpErrorCode,
    readonly options: HttpErrorOptions = {},
  ) {
    super(`Request refused: code=${code}`);
    this.statusCode = statusCodes[code];
  }
}
