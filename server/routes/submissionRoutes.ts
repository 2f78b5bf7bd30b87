import { uniq } from 'es-toolkit/array';
import type { FastifyError, FastifySchemaValidationError } from 'fastify';
import { z } from 'zod';
import { accessLogBatchSchema } from '@/shared/contract/accessLog';
import { homeQuerySchema } from '@/shared/contract/common';
import {
  conflictResponseSchema,
  receiptSchema,
  rejectionResponseSchema,
  submitServiceRequestSchema,
} from '@/shared/contract/services';
import type { Language } from '@/shared/model/primitives';
import { SERVICE_FIELD, type ValidationError } from '@/shared/model/validationError';
import { storeAccessLog } from '../audit/auditLog';
import type { ApiServer } from '../http/apiServer';
import { getRequestLanguage, messages } from '../http/messages';
import { createOfficeError } from '../intake/officeErrors';
import { submitService } from '../intake/submitService';
import type { ServerContext } from '../serverContext';

const MAX_REPORTED_ISSUE_COUNT = 50;

const accessLogPartSchema = z.object({ accessLog: accessLogBatchSchema });

function toValidationErrors(
  issues: FastifySchemaValidationError[],
  language: Language,
): ValidationError[] {
  const fields = issues
    .slice(0, MAX_REPORTED_ISSUE_COUNT)
    .map(({ instancePath }) => instancePath.replace(/^\/(content\/)?/, '').replaceAll('/', '.'));
  return uniq(fields).map((field) =>
    createOfficeError(field || SERVICE_FIELD, 'invalid_value', language),
  );
}

export function registerSubmissionRoutes(
  server: ApiServer,
  { database, clock }: ServerContext,
): void {
  server.post('/services', {
    schema: {
      summary: 'Submit a new service or an edit, idempotently by submissionId',
      querystring: homeQuerySchema,
      body: submitServiceRequestSchema,
      response: { 200: receiptSchema, 409: conflictResponseSchema, 422: rejectionResponseSchema },
    },
    handler: async (request, reply) => {
      const language = getRequestLanguage(request);
      const outcome = await submitService(database, {
        ...request.body,
        user: request.user,
        homeId: request.query.homeId,
        language,
        receivedAt: clock.now(),
      });
      switch (outcome.kind) {
        case 'accepted':
          return outcome.receipt;
        case 'rejected':
          return reply.code(422).send(outcome.errors);
        case 'conflict':
          return reply.code(409).send({
            code: 'changed_at_office',
            message: messages[language].changed_at_office,
            remoteId: outcome.remoteId,
          });
      }
    },
    // A body that fails its schema is a rejection like any other: a 422 that stores the access log.
    errorHandler: async (error: FastifyError, request, reply) => {
      if (!error.validation || error.validationContext !== 'body') throw error;
      const entries = accessLogPartSchema.safeParse(request.body).data?.accessLog ?? [];
      await storeAccessLog(database, request.user.id, entries, clock.now());
      return reply
        .code(422)
        .send(toValidationErrors(error.validation, getRequestLanguage(request)));
    },
  });
}
