import type { FastifyLoggerOptions } from 'fastify';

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
