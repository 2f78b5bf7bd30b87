import type { MediaRepository } from '@/db/mediaRepository';
import type { ServiceRepository } from '@/db/serviceRepository';
import type { AppDependencies } from '@/device/appDependencies';
import type { SendWorker } from '@/sync/sendWorker';

export interface DraftDependencies extends Pick<
  AppDependencies,
  'clock' | 'lifecycle' | 'crashReporter'
> {
  services: ServiceRepository;
  media: MediaRepository;
  worker: Pick<SendWorker, 'queueService'>;
}
