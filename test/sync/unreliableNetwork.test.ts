import { describe, expect } from 'vitest';
import { computeSha256 } from '../support/fixtures/serviceFixtures';
import {
  dropRequest,
  type Interceptor,
  interceptOnce,
  servePortalPage,
  truncateRequest,
  truncateResponse,
} from '../support/sync/interceptors';
import { expireUploads, listOfficeMedia } from '../support/sync/officeRecords';
import { createRecordedService } from '../support/sync/recordedService';
import type { TestPhone } from '../support/sync/testPhone';
import { it } from './syncTest';

describe('a captive portal', () => {
  const returnOtherReceipt: Interceptor = async ({ forward }) =>
    Response.json({ ...(await (await forward()).json()), submissionId: crypto.randomUUID() });

  it.for<[string, Interceptor]>([
    ['an HTML page with status 200', servePortalPage],
    ['an HTML page with status 401', async () => new Response('<html></html>', { status: 401 })],
    ['an HTML page with status 403', async () => new Response('<html></html>', { status: 403 })],
    ['a redirect', async () => Response.redirect('http://portal.test/login')],
    ['truncated JSON', truncateResponse],
    ['a TLS failure', () => Promise.reject(new TypeError('self-signed certificate'))],
    ['the receipt of another submission', returnOtherReceipt],
  ])(
    'keeps the service, the session and the cache after %s',
    async ([, interceptor], { home, phone }) => {
      const localId = await phone.queueService();
      phone.setInterceptor((request) =>
        request.route.startsWith('PUT') ? request.forward() : interceptor(request),
      );

      await phone.runtime.runSync();

      expect(await phone.loadService(localId)).toMatchObject({
        status: 'to_send',
        draft: expect.anything(),
        delivery: { lastFailure: 'network' },
      });
      expect(phone.runtime.accounts.store.getState().status).toBe('signed_in');
      expect(phone.app.cacheStore.getState().ruleSets).toHaveProperty(home.id);
    },
  );
});

describe('attachments', () => {
  const createSignedByThree = () => createRecordedService({ signerCount: 3, photoByteCount: 5000 });

  it('posts nothing while one upload is truncated', async ({ phone }) => {
    const localId = await phone.queueService(createSignedByThree());
    phone.setInterceptor(interceptOnce('PUT /media', truncateRequest, 2));

    await phone.retryNow();

    expect(await phone.getStatus(localId)).toBe('to_send');
    expect(phone.listRequests('POST /services')).toEqual([]);
  });

  it('resumes at the failed upload after a restart, and delivers every image', async ({
    server,
    home,
    phone,
  }) => {
    const recording = createSignedByThree();
    await phone.queueService(recording);
    phone.setInterceptor(interceptOnce('PUT /media', truncateRequest, 2));
    await phone.retryNow();
    await phone.restart();

    await phone.retryNow();

    expect(phone.listRequests('PUT /media')).toHaveLength(5);
    const heldMedia = (await listOfficeMedia(server, home.id)).filter(({ serviceId }) => serviceId);
    expect(heldMedia.map(({ bytes }) => computeSha256(bytes)).sort()).toEqual(
      recording.media.map(({ bytes }) => computeSha256(bytes)).sort(),
    );
  });

  it('uploads again, without a prompt, the images that the server has lost', async ({
    server,
    home,
    phone,
  }) => {
    const localId = await phone.queueService(createSignedByThree());
    phone.setInterceptor(interceptOnce('POST /services', dropRequest));
    await phone.retryNow();
    await expireUploads(server, home.id);

    await phone.retryNow();

    expect(await phone.getStatus(localId)).toBe('sent');
    expect(phone.device.notifier.calls.map(({ kind }) => kind)).toEqual(['sent']);
  });

  it('names an image that neither the device nor the office has', async ({ phone }) => {
    const localId = await phone.queueService({ ...createRecordedService(), media: [] });

    await phone.retryNow();

    expect(await phone.loadService(localId)).toMatchObject({
      status: 'to_correct',
      errors: [{ field: 'signatures.principal', code: 'media_missing' }],
    });
  });

  it('reports each upload as it starts', async ({ phone }) => {
    await phone.queueService(createRecordedService({ signerCount: 3 }));
    const reports: string[] = [];
    phone.app.worker.progressStore.subscribe(({ progress }) => {
      if (progress) reports.push(`${progress.uploadNumber} of ${progress.uploadCount}`);
    });

    await phone.retryNow();

    expect(reports).toEqual(['1 of 3', '2 of 3', '3 of 3']);
    expect(phone.app.queueStore.getState().progress).toBeNull();
  });
});

describe('a slow connection', () => {
  function delayRequest(phone: TestPhone, delayMs: number): Interceptor {
    return ({ forward }) => phone.device.clock.advance(delayMs).then(() => forward());
  }

  it('completes a 1 MB upload that takes 40 s', async ({ phone }) => {
    const localId = await phone.queueService(createRecordedService({ photoByteCount: 1_000_000 }));
    phone.setInterceptor(interceptOnce(/photo$/, delayRequest(phone, 40_000)));

    await phone.retryNow();

    expect(await phone.getStatus(localId)).toBe('sent');
  });

  it('returns a service to the queue when its post takes 15 s', async ({ phone }) => {
    const localId = await phone.queueService();
    phone.setInterceptor(interceptOnce('POST /services', delayRequest(phone, 15_000)));

    await phone.retryNow();

    expect(await phone.getStatus(localId)).toBe('to_send');
  });
});

describe('offline', () => {
  it('makes no attempt, so the service can still be reopened', async ({ phone }) => {
    const localId = await phone.queueService();
    phone.device.network.setOnline(false);

    await phone.retryNow();

    expect((await phone.loadService(localId)).delivery).toMatchObject({
      attemptCount: 0,
      isOutcomeUnknown: false,
    });
  });

  it('sends when the system reports offline but the office answers', async ({ phone }) => {
    const localId = await phone.queueService();
    phone.device.network.isOnline = async () => false;

    await phone.retryNow();

    expect(await phone.getStatus(localId)).toBe('sent');
  });
});
