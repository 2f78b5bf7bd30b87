import { z } from 'zod';

export const serviceStatusSchema = z.enum(['draft', 'to_send', 'sending', 'to_correct', 'sent']);
export type ServiceStatus = z.infer<typeof serviceStatusSchema>;

/** What a badge shows. `office` is a service with no record on this device. */
export type DisplayStatus = ServiceStatus | 'office';

export type StatusEvent = 'edit' | 'send' | 'start' | 'accept' | 'reject' | 'fail' | 'reopen';

const transitions: Record<ServiceStatus, Partial<Record<StatusEvent, ServiceStatus>>> = {
  draft: { edit: 'draft', send: 'to_send' },
  to_send: { start: 'sending', reopen: 'draft' },
  sending: { accept: 'sent', reject: 'to_correct', fail: 'to_send' },
  to_correct: { edit: 'draft', reopen: 'draft' },
  sent: {},
};

export function isTransitionAllowed(status: ServiceStatus, event: StatusEvent): boolean {
  return transitions[status][event] !== undefined;
}

export function getNextStatus(status: ServiceStatus, event: StatusEvent): ServiceStatus {
  const nextStatus = transitions[status][event];
  if (!nextStatus) throw new Error(`Invalid status transition: status=${status}, event=${event}`);
  return nextStatus;
}
