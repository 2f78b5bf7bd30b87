import { getApiFailure } from '@/api/apiError';
import type { SendAttempt } from '@/db/outboxRepository';
import type { Receipt } from '@/shared/contract/services';
import type { SendContext } from './sendContext';
import { isMediaMissing, planRetry, toRejection } from './sendOutcome';
import { getServiceReference } from './serviceReference';
import { uploadMedia } from './uploadMedia';

/** Takes a `sending` service to `sent`, to `to_correct` or back to `to_send`. */
export async function sendService(context: SendContext, attempt: SendAttempt): Promise<void> {
  const { api, outbox, media, clock, notifier, reportError } = context;
  const { service, submission } = attempt;
  const { localId, homeId } = service;
  let hasPosted = false;

  async function deliverSubmission(): Promise<Receipt> {
    const content = await uploadMedia(context, attempt);
    const accessLog = await outbox.startPost(localId);
    hasPosted = true;
    const receipt = await api.submitService(homeId, { ...submission, content, accessLog });
    await outbox.markAccepted(localId, receipt, accessLog);
    return receipt;
  }

  async function redeliverIfMediaMissing(error: unknown): Promise<Receipt> {
    if (!isMediaMissing(getApiFailure(error))) throw error;
    hasPosted = false;
    await media.clearRemoteKeys(localId);
    return deliverSubmission();
  }

  try {
    const receipt = await deliverSubmission().catch(redeliverIfMediaMissing);
    await notifier.notify('sent', receipt.reference).catch(reportError);
  } catch (error) {
    const failure = getApiFailure(error);
    if (!failure) reportError(error);

    const rejection = toRejection(failure);
    if (rejection) {
      await outbox.markRejected(localId, rejection);
      await notifier.notify('needs_corrections', getServiceReference(service)).catch(reportError);
    } else {
      const delivery = planRetry(attempt.delivery, { failure, hasPosted, now: clock.now() });
      await outbox.markFailed(localId, delivery);
    }
  }
}
