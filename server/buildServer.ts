import cors from '@fastify/cors';
import helmet from '@fastify/helmet';
import { millisecondsInMinute } from 'date-fns/constants';
import { fastify } from 'fastify';
import {
  serializerCompiler,
  validatorCompiler,
  type ZodTypeProvider,
} from 'fastify-type-provider-zod';
import { MAX_JSON_BODY_BYTES } from '@/shared/model/limits';
import { requireAuthentication } from './auth/requireAuthentication';
import type { ApiServer } from './http/apiServer';
import { sendConnectionError, sendError, sendRouterError } from './http/errorHandlers';
import { HttpError } from './http/httpError';
import { logSerializers, SingleLineLogController } from './http/logging';
import { registerOpenApi } from './http/registerOpenApi';
import { registerAccessLogRoutes } from './routes/accessLogRoutes';
import { registerAuthRoutes } from './routes/authRoutes';
import { registerDocumentPageRoute, registerDocumentRoutes } from './routes/documentRoutes';
import { registerHealthRoutes } from './routes/healthRoutes';
import { registerMediaRoutes } from './routes/mediaRoutes';
import { registerRuleRoutes } from './routes/ruleRoutes';
import { registerScheduleRoutes } from './routes/scheduleRoutes';
import { registerServiceRoutes } from './routes/serviceRoutes';
import { registerSsoRoutes } from './routes/ssoRoutes';
import { registerSubmissionRoutes } from './routes/submissionRoutes';
import type { ServerContext } from './serverContext';

/** Enough for the largest photo at 100 kbit/s. */
const REQUEST_TIMEOUT_MS = 15 * millisecondsInMinute;

/** Returns a server that is not yet listening. The caller migrates and closes the database. */
export async function buildServer(context: ServerContext): Promise<ApiServer> {
  const { configuration, clock } = context;
  const server = fastify({
    logger: { level: configuration.logLevel, serializers: logSerializers },
    logController: new SingleLineLogController(),
    trustProxy: configuration.trustedProxies,
    bodyLimit: MAX_JSON_BODY_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    // Fastify's own 503 has neither the contract's body nor Cache-Control.
    return503OnClosing: false,
    frameworkErrors: sendRouterError,
    clientErrorHandler: sendConnectionError,
  }).withTypeProvider<ZodTypeProvider>();

  server.setValidatorCompiler(validatorCompiler);
  server.setSerializerCompiler(serializerCompiler);
  server.setErrorHandler(sendError);
  server.setNotFoundHandler((request, reply) =>
    sendError(new HttpError('not_found', { detail: 'URL' }), request, reply),
  );
  server.addHook('onSend', async (_request, reply) => {
    reply.header('cache-control', 'no-store');
    // The app compares its own clock with this header.
    reply.header('date', clock.now().toUTCString());
    // A connection kept alive after its last answer would delay the shutdown.
    if (!server.server.listening) reply.header('connection', 'close');
  });

  await server.register(helmet);
  await server.register(cors, {
    origin: configuration.corsOrigins,
    methods: ['GET', 'POST', 'PUT'],
    exposedHeaders: ['Date', 'Retry-After'],
  });
  await registerOpenApi(server);

  registerHealthRoutes(server, context);
  registerAuthRoutes(server, context);
  registerSsoRoutes(server, context);
  registerDocumentPageRoute(server, context);
  await server.register(async (scope: ApiServer) => {
    requireAuthentication(scope, context);
    registerRuleRoutes(scope, context);
    registerScheduleRoutes(scope, context);
    registerServiceRoutes(scope, context);
    registerSubmissionRoutes(scope, context);
    registerMediaRoutes(scope, context);
    registerDocumentRoutes(scope, context);
    registerAccessLogRoutes(scope, context);
  });
  return server;
}
