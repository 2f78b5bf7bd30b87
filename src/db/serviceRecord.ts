import type { ServiceContent } from '@/shared/model/serviceContent';
import type { FormHistory, ServiceDraft } from '@/shared/model/serviceDraft';
import { isTransitionAllowed, type ServiceStatus } from '@/shared/model/status';
import type { WizardStep } from '@/shared/model/steps';
import type { ValidationError } from '@/shared/model/validationError';

/** Why an attempt ended with neither an acceptance nor a rejection. */
export type SendFailure = 'network' | 'server' | 'unauthorized' | 'device';

/** The retry state of a service that is `to_send` or `sending`. */
export interface Delivery {
  attemptCount: number;
  /** Null until an attempt fails. */
  nextAttemptAt: string | null;
  lastFailure: SendFailure | null;
  /** True once a post that the office may have accepted has left the device. */
  isOutcomeUnknown: boolean;
}

/** A service without its content: what lists and badges need. */
export interface ServiceRecord {
  localId: string;
  homeId: string;
  remoteId: string | null;
  reference: string | null;
  status: ServiceStatus;
  currentStep: WizardStep;
  /** The name of the deceased, or '' while none is typed. */
  displayName: string;
  createdAt: string;
  /** The last edit, Send, "Reopen", acceptance or rejection. A retry does not change it. */
  updatedAt: string;
  /** The last acceptance. The edit draft of a sent service carries it too. */
  sentAt: string | null;
  /** The office's messages that still apply. */
  errors: ValidationError[];
  /** After "Changed at office", the office service to reload. */
  conflictRemoteId: string | null;
  delivery: Delivery | null;
}

export interface StoredService extends ServiceRecord {
  /** Null once the service is sent. */
  draft: ServiceDraft | null;
  /** With `baseContent`, the office copy that an edit draft started from. */
  baseVersion: number | null;
  baseContent: ServiceContent | null;
  /** Null until the wizard has saved the draft, and again after a merge. */
  formHistory: FormHistory | null;
}

/** A submission that the office may hold stays fixed until a retry settles its outcome. */
export function canReopen(service: ServiceRecord): boolean {
  return isTransitionAllowed(service.status, 'reopen') && !service.delivery?.isOutcomeUnknown;
}
