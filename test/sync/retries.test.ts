import { millisecondsInMinute } from 'date-fns/constants';
import { describe, expect } from 'vitest';
import { computeRemainingDelayMs } from '@/sync/backoff';
import { dropRequest, interceptOnce, respondWithError } from '../support/sync/interceptors';
import { listOfficeVersions } from '../support/sync/officeRecords';
import { createRecordedService } from '../support/sync/recordedService';
import type { TestPhone } from '../support/sync/testPhone';
import { it } from './syncTest';

async function getRetryDelayMinutes(phone: TestPhone, localId: string) {
  const { delivery } = await phone.loadService(localId);
  return computeRemainingDelayMs(delivery, phone.device.clock.now()) / millisecondsInMinute;
}

describe('backoff', () => {
  it('waits 1, 2, 5, 15 and then 30 minutes, across restarts', async ({ phone }) => {
    const localId = await phone.queueService();
    phone.setInterceptor(respondWithError(503));
    const delaysMinutes: number[] = [];

    while (delaysMinutes.length < 6) {
      await phone.retryNow();
      await phone.restart();
      delaysMinutes.push(await getRetryDelayMinutes(phone, localId));
    }

    expect(delaysMinutes).toEqual([1, 2, 5, 15, 30, 30]);
  });

  it('makes no attempt before the retry is due', async ({ phone }) => {
    await phone.queueService();
    phone.setInterceptor(interceptOnce('PUT /media', dropRequest));
    await phone.retryNow();
    await phone.device.clock.advance(millisecondsInMinute - 1);

    await phone.app.worker.run();

    expect(phone.listRequests('PUT /media')).toHaveLength(1);
  });

  it('retries by itself when the retry falls due', async ({ phone }) => {
    const localId = await phone.queueService();
    phone.setInterceptor(interceptOnce('PUT /media', dropRequest));
    await phone.retryNow();

    await phone.device.clock.advance(millisecondsInMinute);

    await expect.poll(() => phone.getStatus(localId), { timeout: 30_000 }).toBe('sent');
  });

  it('delivers the others, oldest first, when the first service always fails', async ({
    server,
    home,
    phone,
  }) => {
    const recordings = [createRecordedService(), createRecordedService()];
    const failingId = await phone.queueService();
    for (const recording of recordings) await phone.queueService(recording);
    phone.setInterceptor((request) =>
      request.route.includes(failingId) ? respondWithError(500)(request) : request.forward(),
    );

    await phone.app.worker.run();

    const versions = await listOfficeVersions(server, home.id);
    expect(versions.map(({ content }) => content.deceased)).toEqual(
      recordings.map(({ content }) => content.deceased),
    );
    expect(await getRetryDelayMinutes(phone, failingId)).toBe(1);
  });

  it('sends a new service at once while another one waits', async ({ phone }) => {
    const waitingId = await phone.queueService();
    phone.setInterceptor(interceptOnce('PUT /media', dropRequest));
    await phone.app.worker.run();
    const newId = await phone.queueService();

    await phone.app.worker.run();

    expect(await phone.getStatus(newId)).toBe('sent');
    expect(await phone.getStatus(waitingId)).toBe('to_send');
  });
});

describe('responses', () => {
  it.for([400, 403, 404, 413])(
    'turns a %i into a service-level message and keeps the data',
    async (status, { phone }) => {
      const recording = createRecordedService();
      const localId = await phone.queueService(recording);
      phone.setInterceptor(interceptOnce('POST /services', respondWithError(status)));

      await phone.retryNow();

      expect(await phone.loadService(localId)).toMatchObject({
        status: 'to_correct',
        errors: [{ field: 'service', step: 'summary', message: `Message ${status}` }],
        draft: { signatures: recording.content.signatures },
      });
      expect(await phone.app.media.readBytes(recording.media[0].id)).not.toBeNull();
    },
  );

  it.for(['PUT /media', 'POST /services'])(
    "turns a reverse proxy's 413 page for %s into a service-level message",
    async (route, { phone }) => {
      const localId = await phone.queueService();
      phone.setInterceptor(
        interceptOnce(route, async () => new Response('<html></html>', { status: 413 })),
      );

      await phone.retryNow();

      expect(await phone.loadService(localId)).toMatchObject({
        status: 'to_correct',
        errors: [{ field: 'service', message: expect.stringContaining('too large') }],
      });
    },
  );

  it.for([408, 429, 500, 503])('retries after a %i', async (status, { phone }) => {
    const localId = await phone.queueService();
    phone.setInterceptor(interceptOnce('POST /services', respondWithError(status)));

    await phone.retryNow();

    expect(await phone.loadService(localId)).toMatchObject({
      status: 'to_send',
      delivery: { attemptCount: 1, lastFailure: 'server' },
    });
  });

  it('waits as long as the Retry-After header of a 429 says', async ({ phone }) => {
    const localId = await phone.queueService();
    phone.setInterceptor(respondWithError(429, { 'Retry-After': '600' }));

    await phone.retryNow();

    expect(await getRetryDelayMinutes(phone, localId)).toBe(10);
  });

  it('refreshes the session once after a 401 and repeats the post', async ({ phone }) => {
    const localId = await phone.queueService();
    phone.setInterceptor(interceptOnce('POST /services', respondWithError(401)));

    await phone.retryNow();

    expect(await phone.getStatus(localId)).toBe('sent');
    expect(phone.listRequests('POST /auth/refresh')).toHaveLength(1);
  });

  it("stores the office's message for each field of a 422, and notifies", async ({ phone }) => {
    const fields = { 'principal.phone': '', 'deceased.sex': null };
    const localId = await phone.queueService(createRecordedService({ fields }));

    await phone.retryNow();

    expect((await phone.loadService(localId)).errors).toMatchObject([
      { field: 'principal.phone', message: 'Required', origin: 'office' },
      { field: 'deceased.sex', message: 'Required', origin: 'office' },
    ]);
    expect(phone.device.notifier.calls).toEqual([
      { kind: 'needs_corrections', serviceRef: localId.slice(0, 6).toUpperCase() },
    ]);
  });
});
