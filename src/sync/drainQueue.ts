import { computeRemainingDelayMs, MIN_RETRY_DELAY_MS } from './backoff';
import { flushAccessLog } from './flushAccessLog';
import type { SendContext } from './sendContext';
import { sendService } from './sendService';

/** The system can report "offline" wrongly. A probe settles that without risking a post. */
async function canReachOffice({ network, api }: SendContext): Promise<boolean> {
  if (await network.isOnline()) return true;
  return api.checkHealth().then(
    () => true,
    () => false,
  );
}

/**
 * Attempts each due service, oldest first, and then uploads the access log. Resolves to the delay
 * before the next run, or to null when the queue is empty.
 */
export async function drainQueue(
  context: SendContext,
  { skipBackoff }: { skipBackoff: boolean },
): Promise<number | null> {
  const { outbox, network, clock, reportError } = context;
  let hasWriteFailed = false;

  await outbox.requeueInterrupted();
  for (const { localId, delivery } of await outbox.listQueued()) {
    if (!skipBackoff && computeRemainingDelayMs(delivery, clock.now()) > 0) continue;
    if (!(await canReachOffice(context))) return MIN_RETRY_DELAY_MS;
    try {
      const attempt = await outbox.startAttempt(localId);
      if (attempt) await sendService(context, attempt);
    } catch (error) {
      reportError(error);
      hasWriteFailed = true;
    }
  }
  if (await network.isOnline()) await flushAccessLog(context);

  // A backoff that could not be stored would make the service due again at once.
  if (hasWriteFailed) return MIN_RETRY_DELAY_MS;
  const delaysMs = (await outbox.listQueued()).map(({ delivery }) =>
    computeRemainingDelayMs(delivery, clock.now()),
  );
  return delaysMs.length > 0 ? Math.min(...delaysMs) : null;
}
