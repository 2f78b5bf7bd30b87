import { once } from 'es-toolkit/function';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { OfficeApi } from '@/api/officeApi';
import { createAccessLogRepository } from '@/db/accessLogRepository';
import { createMediaRepository } from '@/db/mediaRepository';
import { createOutboxRepository } from '@/db/outboxRepository';
import type { RepositoryDependencies } from '@/db/repositoryDependencies';
import type { ServiceRecord } from '@/db/serviceRecord';
import { createServiceRepository } from '@/db/serviceRepository';
import type { AppDependencies } from '@/device/appDependencies';
import type { CancelTimer } from '@/device/clock';
import { coalesceRuns } from '@/lib/coalesceRuns';
import type { ServiceContent } from '@/shared/model/serviceContent';
import type { Issue } from '@/shared/rules/issue';
import { computeRemainingDelayMs, MIN_RETRY_DELAY_MS } from './backoff';
import { flushAccessLog } from './flushAccessLog';
import type { SendContext, UploadProgress } from './sendContext';
import { sendService } from './sendService';

export interface SendWorkerDependencies
  extends RepositoryDependencies, Pick<AppDependencies, 'network' | 'notifier' | 'crashReporter'> {
  api: OfficeApi;
}

/** The only sender of a database. The screens and the background task share it. */
export interface SendWorker {
  progressStore: StoreApi<{ progress: UploadProgress | null }>;
  /** "Send". Resolves once the service is safely queued, and starts a run. */
  queueService(
    localId: string,
    evaluation: { content: ServiceContent; issues: Issue[] },
  ): Promise<void>;
  /** Sends each due service, oldest first, and then the access log. Never rejects. */
  run(options?: { skipBackoff?: boolean }): Promise<void>;
  /** Starts nothing further. An attempt that the database's closing cuts short is resumed later. */
  stop(): void;
}

export function createSendWorker(dependencies: SendWorkerDependencies): SendWorker {
  const { api, clock, network, notifier, crashReporter } = dependencies;
  const services = createServiceRepository(dependencies);
  const outbox = createOutboxRepository(dependencies);
  const progressStore = createStore<{ progress: UploadProgress | null }>(() => ({
    progress: null,
  }));
  let isStopped = false;
  let shouldSkipBackoff = false;
  let cancelRetryTimer: CancelTimer | null = null;

  const context: SendContext = {
    api,
    clock,
    notifier,
    outbox,
    media: createMediaRepository(dependencies),
    accessLog: createAccessLogRepository(dependencies),
    reportProgress: (progress) => progressStore.setState({ progress }),
    reportError(error) {
      if (!isStopped) crashReporter.reportError(error, 'send');
    },
  };

  /** The system can report "offline" wrongly. A probe settles that without risking a post. */
  async function canReachOffice(): Promise<boolean> {
    if (await network.isOnline()) return true;
    return api.checkHealth().then(
      () => true,
      () => false,
    );
  }

  /** A new sign-in cures a 401 at once, so that failure waits for no backoff. */
  function isDue({ delivery }: ServiceRecord): boolean {
    return (
      delivery?.lastFailure === 'unauthorized' ||
      computeRemainingDelayMs(delivery, clock.now()) === 0
    );
  }

  /** Resolves to the delay before the next run, or to null when nothing waits. */
  async function drainQueue(skipBackoff: boolean): Promise<number | null> {
    await outbox.requeueInterrupted();
    for (const service of await outbox.listQueued()) {
      if (!skipBackoff && !isDue(service)) continue;
      if (isStopped || !(await canReachOffice())) return MIN_RETRY_DELAY_MS;
      const attempt = await outbox.startAttempt(service.localId);
      if (attempt) await sendService(context, attempt);
    }
    if (!isStopped && (await network.isOnline())) await flushAccessLog(context);

    const delaysMs = (await outbox.listQueued()).map(({ delivery }) =>
      computeRemainingDelayMs(delivery, clock.now()),
    );
    return delaysMs.length > 0 ? Math.min(...delaysMs) : null;
  }

  const requestRun = coalesceRuns(async () => {
    if (isStopped) return;
    const skipBackoff = shouldSkipBackoff;
    shouldSkipBackoff = false;
    cancelRetryTimer?.();

    const delayMs = await drainQueue(skipBackoff).catch((error: unknown) => {
      context.reportError(error);
      return MIN_RETRY_DELAY_MS;
    });
    context.reportProgress(null);
    if (delayMs !== null && !isStopped) {
      cancelRetryTimer = clock.startTimer(() => void requestRun(), delayMs);
    }
  });

  const requestNotificationPermission = once(() => {
    notifier.permission.request().catch(context.reportError);
  });

  return {
    progressStore,

    async queueService(localId, { content, issues }) {
      const ruleOutcomes = issues.map(({ field, code, severity }) => ({ field, code, severity }));
      await services.queueForSending(localId, { content, ruleOutcomes });
      requestNotificationPermission();
      void requestRun();
    },

    run({ skipBackoff = false } = {}) {
      shouldSkipBackoff ||= skipBackoff;
      return requestRun();
    },

    stop() {
      isStopped = true;
      cancelRetryTimer?.();
    },
  };
}
