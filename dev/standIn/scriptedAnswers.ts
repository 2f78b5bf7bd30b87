import { randomUUID } from 'node:crypto';
import { STATUS_CODES } from 'node:http';
import { snakeCase } from 'es-toolkit/string';
import type { FastifyReply, FastifyRequest } from 'fastify';
import { z } from 'zod';
import { homeQuerySchema } from '@/shared/contract/common';
import { rejectionResponseSchema, submissionSchema } from '@/shared/contract/services';
import { toValidationError } from '@/shared/rules/issueMessages';
import type { StandInOffice } from './standInOffice';

/** The body of `POST /control/next-answer`. */
export const scriptedAnswerSchema = z.strictObject({
  /** 200 lets the call through. `timeout` leaves it unanswered. */
  answer: z.union([z.literal([200, 'timeout']), z.int().min(400).max(599)]),
  /** The method and the start of the path, such as `PUT /media`. */
  route: z.string().default('POST /services'),
  /** The body of a 422. */
  errors: rejectionResponseSchema.default([
    toValidationError({ field: 'funeral.cemetery', code: 'required' }, 'en', 'office'),
  ]),
});
export type ScriptedAnswer = z.output<typeof scriptedAnswerSchema>;
export type ScriptedAnswerInput = z.input<typeof scriptedAnswerSchema>;

export function sendError(reply: FastifyReply, statusCode: number): FastifyReply {
  const message = STATUS_CODES[statusCode] ?? 'Error';
  return reply.code(statusCode).send({ code: snakeCase(message), message });
}

export function sendConflict(reply: FastifyReply, remoteId: string): FastifyReply {
  return reply
    .code(409)
    .send({ code: 'changed_at_office', message: 'Changed at office', remoteId });
}

/** A conflict names a service that the app can reload, so the office records a new one first. */
function ensureConflictingService(office: StandInOffice, request: FastifyRequest): string {
  const submission = submissionSchema.parse(request.body);
  const { homeId } = homeQuerySchema.parse(request.query);
  const { remoteId } =
    office.findTargetService(submission) ??
    office.acceptSubmission(homeId, { ...submission, submissionId: randomUUID() });
  return remoteId;
}

/** Returns undefined when the route is to answer as usual. */
export function sendScriptedAnswer(
  office: StandInOffice,
  { answer, errors }: ScriptedAnswer,
  reply: FastifyReply,
): FastifyReply | undefined {
  switch (answer) {
    case 200:
      return undefined;
    case 'timeout':
      return reply.hijack();
    case 409:
      return sendConflict(reply, ensureConflictingService(office, reply.request));
    case 422:
      return reply.code(422).send(errors);
    default:
      return sendError(reply, answer);
  }
}
