import {
  type FastifyLoggerOptions,
  type FastifyReply,
  type FastifyRequest,
  LogController,
} from 'fastify';

/**
 * A URL can hold a search text or a token, and an error's message or detail can hold a row's
 * values. So a log has only the route's pattern, and an error's type, code and stack frames.
 */
export const logSerializers: FastifyLoggerOptions['serializers'] = {
  req: (request) => ({ method: request.method, route: request.routeOptions.url }),
  err: (error) => ({
    type: error.constructor.name,
    code: error.code,
    message: '[redacted]',
    stack: (error.stack?.replace(error.message, '').match(/^ {4}at .*$/gm) ?? []).join('\n'),
  }),
};

/** Logs one line for each request, when it completes, in place of Fastify's two. */
export class SingleLineLogController extends LogController {
  override incomingRequest(): void {}

  override requestCompleted(
    error: Error | null | undefined,
    request: FastifyRequest,
    reply: FastifyReply,
  ): void {
    const fields = { req: request, res: reply, responseTime: reply.elapsedTime };
    if (error) request.log.error({ ...fields, err: error }, 'Response failed');
    else request.log.info(fields, 'Request completed');
  }
}
