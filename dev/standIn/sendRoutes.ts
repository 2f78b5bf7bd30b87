import type { FastifyInstance } from 'fastify';
import { accessLogRequestSchema } from '@/shared/contract/accessLog';
import { homeQuerySchema } from '@/shared/contract/common';
import {
  HASH_MISMATCH_CODE,
  mediaUploadParamsSchema,
  mediaUploadQuerySchema,
} from '@/shared/contract/media';
import { submitServiceRequestSchema } from '@/shared/contract/services';
import { MEDIA_MISSING_CODE } from '@/shared/model/validationError';
import { computeSha256 } from '../../server/hashing';
import { listImages } from '../../server/intake/listImages';
import { createOfficeError } from '../../server/intake/officeErrors';
import { sendConflict, sendError } from './scriptedAnswers';
import type { StandInOffice } from './standInOffice';

export function registerSendRoutes(server: FastifyInstance, office: StandInOffice): void {
  server.addContentTypeParser(/^image\//, { parseAs: 'buffer' }, (_request, body, done) =>
    done(null, body),
  );

  server.put<{ Body: Buffer }>('/media/:serviceId/:kind', async (request, reply) => {
    const { kind } = mediaUploadParamsSchema.parse(request.params);
    const { mediaId, sha256 } = mediaUploadQuerySchema.parse(request.query);
    if (computeSha256(request.body) !== sha256) {
      return reply.code(400).send({ code: HASH_MISMATCH_CODE, message: 'The upload is damaged' });
    }
    office.media.set(mediaId, { kind, bytes: request.body });
    return { remoteKey: mediaId, sha256 };
  });

  server.post('/services', async (request, reply) => {
    const { homeId } = homeQuerySchema.parse(request.query);
    const { accessLog, ...submission } = submitServiceRequestSchema.parse(request.body);
    office.storeAccessLog(accessLog);

    const earlierReceipt = office.receipts.get(submission.submissionId);
    if (earlierReceipt) return earlierReceipt;

    const target = office.findTargetService(submission);
    if (!target && submission.remoteId !== null) return sendError(reply, 404);
    if (target && target.version !== submission.baseVersion) {
      return sendConflict(reply, target.remoteId);
    }
    const heldIds = target ? listImages(target.content).map(({ id }) => id) : [];
    const errors = listImages(submission.content)
      .filter(({ id }) => !office.media.has(id) && !heldIds.includes(id))
      .map(({ field }) => createOfficeError(field, MEDIA_MISSING_CODE, 'en'));
    if (errors.length > 0) return reply.code(422).send(errors);
    return office.acceptSubmission(homeId, submission);
  });

  server.post('/access-log', async (request) => {
    const { entries } = accessLogRequestSchema.parse(request.body);
    office.storeAccessLog(entries);
    return { receivedIds: entries.map(({ id }) => id) };
  });
}
