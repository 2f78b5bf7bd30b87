import { partition } from 'es-toolkit/array';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { ServiceRecord } from '@/db/serviceRecord';
import type { ServiceRepository } from '@/db/serviceRepository';
import type { CrashReporter } from '@/device/crashReporter';
import type { Unsubscribe } from '@/device/unsubscribe';
import { coalesceRuns } from '@/lib/coalesceRuns';
import type { UploadProgress } from '@/sync/sendContext';
import type { SendWorker } from '@/sync/sendWorker';

export interface SendQueueState {
  loadState: 'loading' | 'loaded' | 'failed';
  /** The services in To send, Sending and To correct, in all of the user's homes. */
  services: ServiceRecord[];
  /** The other unsent services, the most recently edited first. */
  drafts: ServiceRecord[];
  progress: UploadProgress | null;
  reloadQueue: () => Promise<void>;
}

export type SendQueueStore = StoreApi<SendQueueState> & { stopMirroring: Unsubscribe };

interface SendQueueDependencies {
  services: ServiceRepository;
  worker: SendWorker;
  crashReporter: CrashReporter;
}

export function createSendQueueStore({
  services,
  worker,
  crashReporter,
}: SendQueueDependencies): SendQueueStore {
  const reloadQueue = coalesceRuns(async () => {
    try {
      const [drafts, queuedServices] = partition(
        await services.listUnsent(),
        ({ status }) => status === 'draft',
      );
      store.setState({ loadState: 'loaded', services: queuedServices, drafts });
    } catch (error) {
      crashReporter.reportError(error, 'loadSendQueue');
      store.setState({ loadState: 'failed' });
    }
  });
  const store = createStore<SendQueueState>(() => ({
    loadState: 'loading',
    services: [],
    drafts: [],
    progress: null,
    reloadQueue,
  }));

  const stopMirroring = services.subscribe(() => void reloadQueue());
  worker.progressStore.subscribe(({ progress }) => store.setState({ progress }));
  void reloadQueue();
  return { ...store, stopMirroring };
}
