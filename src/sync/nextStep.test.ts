import { expect, it } from 'vitest';
import type { Delivery, ServiceRecord } from '@/db/serviceRecord';
import { toValidationError } from '@/shared/rules/issueMessages';
import { getNextStep } from './nextStep';

const nextAttemptAt = '2027-01-08T09:42:00.000Z';
const failedDelivery: Delivery = {
  attemptCount: 1,
  nextAttemptAt,
  lastFailure: 'server',
  isOutcomeUnknown: false,
};
const online = { isOnline: true, progress: null };

function createRecord(overrides: Partial<ServiceRecord>) {
  const record = {
    localId: 'a',
    status: 'to_send',
    errors: [],
    conflictRemoteId: null,
    delivery: null,
  };
  return { ...record, ...overrides } as ServiceRecord;
}

function createReturnedRecord(...fields: string[]) {
  const errors = fields.map((field) =>
    toValidationError({ field, code: 'required' }, 'en', 'office'),
  );
  return createRecord({ status: 'to_correct', errors });
}

it.each(['draft', 'sent'] as const)('has no step for the status %s', (status) => {
  expect(getNextStep(createRecord({ status }), online)).toBeNull();
});

it('waits for a connection while offline, whatever the backoff', () => {
  const record = createRecord({ delivery: failedDelivery });

  expect(getNextStep(record, { ...online, isOnline: false })).toEqual({
    kind: 'waitForConnection',
  });
});

it('gives the time and the cause of a retry', () => {
  expect(getNextStep(createRecord({ delivery: failedDelivery }), online)).toEqual({
    kind: 'retry',
    nextAttemptAt,
    failure: 'server',
  });
});

it('asks for a sign-in after a 401', () => {
  const record = createRecord({ delivery: { ...failedDelivery, lastFailure: 'unauthorized' } });

  expect(getNextStep(record, online)).toEqual({ kind: 'signIn' });
});

it('counts the uploads, and then waits for the receipt', () => {
  const record = createRecord({ status: 'sending' });
  const progress = { localId: 'a', uploadNumber: 2, uploadCount: 3 };

  expect(getNextStep(record, { ...online, progress })).toEqual({
    kind: 'upload',
    uploadNumber: 2,
    uploadCount: 3,
  });
  expect(getNextStep(record, online)).toEqual({ kind: 'waitForReceipt' });
});

it('counts the fields to correct', () => {
  const record = createReturnedRecord('death.doctor', 'funeral.cemetery', 'service');

  expect(getNextStep(record, online)).toEqual({ kind: 'correct', errorCount: 2 });
});

it('distinguishes a conflict from a refusal', () => {
  const record = createReturnedRecord('service');

  expect(getNextStep(record, online)).toEqual({ kind: 'readMessage' });
  expect(getNextStep({ ...record, conflictRemoteId: 'b' }, online)).toEqual({ kind: 'reapply' });
});
