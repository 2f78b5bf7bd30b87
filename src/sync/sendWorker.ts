import { once } from 'es-toolkit/function';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { OfficeApi } from '@/api/officeApi';
import { createAccessLogRepository } from '@/db/accessLogRepository';
import type { Database } from '@/db/database';
import { createMediaRepository } from '@/db/mediaRepository';
import { createOutboxRepository } from '@/db/outboxRepository';
import type { RepositoryDependencies } from '@/db/repositoryDependencies';
import { createServiceRepository } from '@/db/serviceRepository';
import type { AppDependencies } from '@/device/appDependencies';
import type { CancelTimer } from '@/device/clock';
import { coalesceRuns } from '@/lib/coalesceRuns';
import type { ServiceContent } from '@/shared/model/serviceContent';
import type { Issue } from '@/shared/rules/issue';
import { MIN_RETRY_DELAY_MS } from './backoff';
import { drainQueue } from './drainQueue';
import type { SendContext, UploadProgress } from './sendContext';

interface SendWorkerDependencies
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
  /** Fails the upload in flight, whose timeout can be many minutes. A post is never aborted. */
  abortUpload(): void;
  /** Writes nothing further. The next worker resumes an attempt that this interrupts. */
  stop(): void;
}

export function createSendWorker(dependencies: SendWorkerDependencies): SendWorker {
  const { api, clock, network, notifier, crashReporter } = dependencies;
  const services = createServiceRepository(dependencies);
  const progressStore = createStore<{ progress: UploadProgress | null }>(() => ({
    progress: null,
  }));
  let isStopped = false;
  let shouldSkipBackoff = false;
  let cancelRetryTimer: CancelTimer | null = null;
  let uploadController: AbortController | null = null;

  // A request can outlive its session. Its response must not alter the next worker's attempt.
  const database: Database = {
    ...dependencies.database,
    async write(topic, operation) {
      if (isStopped) throw new Error('The send worker has stopped');
      return dependencies.database.write(topic, operation);
    },
  };

  const context: SendContext = {
    api,
    clock,
    network,
    notifier,
    outbox: createOutboxRepository({ database, clock }),
    media: createMediaRepository({ database }),
    accessLog: createAccessLogRepository({ ...dependencies, database }),
    createUploadSignal() {
      uploadController = new AbortController();
      return uploadController.signal;
    },
    reportProgress: (progress) => progressStore.setState({ progress }),
    reportError(error) {
      if (!isStopped) crashReporter.reportError(error, 'send');
    },
  };

  const requestRun = coalesceRuns(async () => {
    if (isStopped) return;
    const skipBackoff = shouldSkipBackoff;
    shouldSkipBackoff = false;
    cancelRetryTimer?.();

    const delayMs = await drainQueue(context, { skipBackoff }).catch((error: unknown) => {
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

    abortUpload: () => uploadController?.abort(),

    stop() {
      isStopped = true;
      cancelRetryTimer?.();
      uploadController?.abort();
    },
  };
}
