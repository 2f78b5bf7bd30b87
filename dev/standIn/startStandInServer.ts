import type { AddressInfo } from 'node:net';
import cors from '@fastify/cors';
import Fastify from 'fastify';
import { z } from 'zod';
import { MAX_PHOTO_BYTES } from '@/shared/model/limits';
import { ACCESS_TOKEN, registerAuthRoutes } from './authRoutes';
import { registerReadRoutes } from './readRoutes';
import {
  type ScriptedAnswer,
  type ScriptedAnswerInput,
  scriptedAnswerSchema,
  sendError,
  sendScriptedAnswer,
} from './scriptedAnswers';
import { registerSendRoutes } from './sendRoutes';
import { StandInOffice, type StandInOptions } from './standInOffice';

interface ReceivedRequest {
  /** The method and the path, such as `POST /services`. */
  route: string;
  query: unknown;
  body: unknown;
}

export interface StandInServer {
  url: string;
  office: StandInOffice;
  /** Every call so far, oldest first. */
  requests: ReceivedRequest[];
  /** Queues an answer. Each is used once, by the next call of its route. */
  setNextAnswer(answer: ScriptedAnswerInput): void;
  close(): Promise<void>;
}

const PUBLIC_PATH_PATTERN = /^\/(auth|control|documents|health)\b/;

/** Starts the scripted in-memory server, by default on an ephemeral loopback port. */
export async function startStandInServer({
  host = '127.0.0.1',
  port = 0,
  ...options
}: StandInOptions & { host?: string; port?: number } = {}): Promise<StandInServer> {
  const office = new StandInOffice(options);
  const requests: ReceivedRequest[] = [];
  const pendingAnswers = new Set<ScriptedAnswer>();
  const server = Fastify({ bodyLimit: MAX_PHOTO_BYTES, forceCloseConnections: true });

  function setNextAnswer(answer: unknown): void {
    pendingAnswers.add(scriptedAnswerSchema.parse(answer));
  }

  await server.register(cors, { methods: ['GET', 'POST', 'PUT'], exposedHeaders: ['Date'] });

  server.setErrorHandler(async (error, _request, reply) => {
    if (!(error instanceof z.ZodError)) throw error;
    return reply.code(400).send({ code: 'bad_request', message: z.prettifyError(error) });
  });

  server.addHook('preHandler', async (request, reply) => {
    const route = `${request.method} ${request.url.replace(/\?.*/, '')}`;
    requests.push({ route, query: request.query, body: request.body });
    reply.header('Date', office.getNow().toUTCString());

    const isAuthorized = request.headers.authorization === `Bearer ${ACCESS_TOKEN}`;
    if (!isAuthorized && !PUBLIC_PATH_PATTERN.test(request.url)) return sendError(reply, 401);

    const answer = [...pendingAnswers].find((candidate) => route.startsWith(candidate.route));
    if (!answer) return undefined;
    pendingAnswers.delete(answer);
    return sendScriptedAnswer(office, answer, reply);
  });

  server.get('/health', async () => ({ status: 'ok' }));
  server.post('/control/next-answer', async (request, reply) => {
    setNextAnswer(request.body);
    return reply.code(204).send();
  });
  registerAuthRoutes(server, office);
  registerReadRoutes(server, office);
  registerSendRoutes(server, office);

  await server.listen({ host, port });
  return {
    url: `http://127.0.0.1:${(server.server.address() as AddressInfo).port}`,
    office,
    requests,
    setNextAnswer,
    close: () => server.close(),
  };
}
