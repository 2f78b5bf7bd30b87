import { STATUS_CODES } from 'node:http';
import type { Socket } from 'node:net';
import type { ConnectionError, FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import type { ErrorResponse } from '@/shared/contract/common';
import type { Language } from '@/shared/model/primitives';
import { HttpError } from './httpError';
import { getRequestLanguage, messages } from './messages';

function toHttpError(error: FastifyError | HttpError): HttpError {
  if (error instanceof HttpError) return error;
  const [issue] = error.validation ?? [];
  if (issue) {
    const path = [error.validationContext, ...issue.instancePath.split('/')].filter(Boolean);
    return new HttpError('invalid_request', { detail: `${path.join('.')}: ${issue.message}` });
  }
  const { statusCode = 500 } = error;
  if (statusCode >= 500) return new HttpError('internal_error');
  if (statusCode === 413) return new HttpError('too_large', { detail: 'body' });
  if (statusCode === 415) return new HttpError('unsupported_type', { detail: 'Content-Type' });
  return new HttpError('invalid_request', { detail: 'body' });
}

function toErrorResponse({ code, options }: HttpError, language: Language): ErrorResponse {
  return { code, message: messages[language][code], detail: options.detail };
}

/** The message of an unexpected error can hold personal data, so the caller never gets it. */
export function sendError(
  error: FastifyError | HttpError,
  request: FastifyRequest,
  reply: FastifyReply,
): FastifyReply {
  const httpError = toHttpError(error);
  if (httpError.code === 'internal_error') request.log.error({ err: error }, 'Request failed');
  if (httpError.code === 'unauthorized') reply.header('www-authenticate', 'Bearer');
  const { retryAfterSeconds } = httpError.options;
  if (retryAfterSeconds) reply.header('retry-after', retryAfterSeconds);
  return reply
    .code(httpError.statusCode)
    .send(toErrorResponse(httpError, getRequestLanguage(request)));
}

/** Answers a request whose URL the router cannot read. No hook runs for it. */
export function sendRouterError(
  _error: FastifyError,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  reply.header('cache-control', 'no-store');
  sendError(new HttpError('invalid_request', { detail: 'URL' }), request, reply);
}

/** Answers a request that Node's HTTP parser gave up on, which has only a socket. */
export function sendConnectionError(error: ConnectionError, socket: Socket): void {
  const httpError =
    error.code === 'ERR_HTTP_REQUEST_TIMEOUT' || error.code === 'HPE_INVALID_EOF_STATE'
      ? new HttpError('request_timeout')
      : new HttpError('invalid_request', { detail: 'HTTP message' });
  const body = JSON.stringify(toErrorResponse(httpError, 'en'));
  const lines = [
    `HTTP/1.1 ${httpError.statusCode} ${STATUS_CODES[httpError.statusCode]}`,
    'Cache-Control: no-store',
    'Connection: close',
    'Content-Type: application/json',
    `Content-Length: ${Buffer.byteLength(body)}`,
    '',
    body,
  ];
  if (socket.writable) socket.write(lines.join('\r\n'));
  socket.destroy();
}
