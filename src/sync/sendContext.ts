import type { OfficeApi } from '@/api/officeApi';
import type { AccessLogRepository } from '@/db/accessLogRepository';
import type { MediaRepository } from '@/db/mediaRepository';
import type { OutboxRepository } from '@/db/outboxRepository';
import type { AppDependencies } from '@/device/appDependencies';

export interface UploadProgress {
  localId: string;
  /** Starts at 1. */
  uploadNumber: number;
  uploadCount: number;
}

/** What the steps of one send share. */
export interface SendContext extends Pick<AppDependencies, 'clock' | 'network' | 'notifier'> {
  api: OfficeApi;
  outbox: OutboxRepository;
  media: MediaRepository;
  accessLog: AccessLogRepository;
  createUploadSignal: () => AbortSignal;
  reportProgress: (progress: UploadProgress | null) => void;
  reportError: (error: unknown) => void;
}
