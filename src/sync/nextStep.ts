import type { SendFailure, ServiceRecord } from '@/db/serviceRecord';
import { SERVICE_FIELD } from '@/shared/model/validationError';
import type { UploadProgress } from './sendContext';

/** What happens next to a service that has been handed to the worker. */
export type NextStep =
  | { kind: 'waitForConnection' | 'waitForTurn' | 'signIn' | 'waitForReceipt' }
  | { kind: 'reapply' | 'readMessage' }
  | { kind: 'retry'; nextAttemptAt: string; failure: Exclude<SendFailure, 'unauthorized'> }
  | { kind: 'upload'; uploadNumber: number; uploadCount: number }
  | { kind: 'correct'; errorCount: number };

interface SendConditions {
  isOnline: boolean;
  progress: UploadProgress | null;
}

function getQueuedStep({ delivery }: ServiceRecord, isOnline: boolean): NextStep {
  if (!isOnline) return { kind: 'waitForConnection' };
  const { lastFailure, nextAttemptAt } = delivery ?? {};
  if (lastFailure === 'unauthorized') return { kind: 'signIn' };
  return lastFailure && nextAttemptAt
    ? { kind: 'retry', nextAttemptAt, failure: lastFailure }
    : { kind: 'waitForTurn' };
}

function getCorrectionStep({ conflictRemoteId, errors }: ServiceRecord): NextStep {
  if (conflictRemoteId) return { kind: 'reapply' };
  const errorCount = errors.filter(({ field }) => field !== SERVICE_FIELD).length;
  return errorCount > 0 ? { kind: 'correct', errorCount } : { kind: 'readMessage' };
}

/** Returns null for a draft and for a sent service. */
export function getNextStep(
  service: ServiceRecord,
  { isOnline, progress }: SendConditions,
): NextStep | null {
  switch (service.status) {
    case 'to_send':
      return getQueuedStep(service, isOnline);
    case 'sending':
      return progress?.localId === service.localId
        ? { kind: 'upload', uploadNumber: progress.uploadNumber, uploadCount: progress.uploadCount }
        : { kind: 'waitForReceipt' };
    case 'to_correct':
      return getCorrectionStep(service);
    default:
      return null;
  }
}
