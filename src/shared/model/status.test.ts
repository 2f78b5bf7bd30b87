import { describe, expect, it } from 'vitest';
import { getNextStatus, type ServiceStatus, type StatusEvent } from './status';

describe('getNextStatus', () => {
  it.each<[ServiceStatus, StatusEvent, ServiceStatus]>([
    ['draft', 'send', 'to_send'],
    ['to_send', 'start', 'sending'],
    ['to_send', 'reopen', 'draft'],
    ['sending', 'accept', 'sent'],
    ['sending', 'reject', 'to_correct'],
    ['sending', 'fail', 'to_send'],
    ['to_correct', 'edit', 'draft'],
    ['to_correct', 'reopen', 'draft'],
  ])('moves %s on %s to %s', (status, event, expectedStatus) => {
    expect(getNextStatus(status, event)).toBe(expectedStatus);
  });

  it.each<[ServiceStatus, StatusEvent]>([
    ['to_send', 'edit'],
    ['to_send', 'send'],
    ['sending', 'edit'],
    ['sending', 'reopen'],
    ['sent', 'edit'],
  ])('throws for %s on %s', (status, event) => {
    expect(() => getNextStatus(status, event)).toThrow(`status=${status}, event=${event}`);
  });
});
