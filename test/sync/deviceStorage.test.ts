import { millisecondsInMinute } from 'date-fns/constants';
import { describe, expect } from 'vitest';
import { createService } from '../support/server/serviceRequests';
import { listAuditEntries } from '../support/server/storedRows';
import { dropResponse, interceptOnce } from '../support/sync/interceptors';
import { listOfficeVersions } from '../support/sync/officeRecords';
import {
  changeFields,
  containsPersonalData,
  createRecordedService,
} from '../support/sync/recordedService';
import type { TestPhone } from '../support/sync/testPhone';
import { it } from './syncTest';

describe('the wipe', () => {
  it('leaves only the display name in any page or file', async ({ phone }) => {
    const { sqlDriver } = phone.device;
    const recording = createRecordedService({ signerCount: 3, photoByteCount: 100_000 });
    const localId = await phone.queueService(recording);
    expect(containsPersonalData(sqlDriver.readDecryptedBytes(), recording)).toBe(true);

    await phone.runtime.runSync();

    expect(containsPersonalData(sqlDriver.readDecryptedBytes(), recording)).toBe(false);
    expect(sqlDriver.readDecryptedBytes().includes('Ferrante')).toBe(false);
    expect(sqlDriver.listFileNames()).toEqual([expect.stringMatching(/\.db$/)]);
    expect(await phone.loadService(localId)).toMatchObject({
      status: 'sent',
      reference: '2027-0001',
      displayName: `Rosa ${recording.content.deceased.lastName}`,
      draft: null,
    });
  });

  it('deletes the base copy and the cached office copy of an edit', async ({ home, phone }) => {
    const copy = await createService(home.operator);
    await phone.app.officeCopies.openCopy(home.id, copy.remoteId);
    await phone.queueEdit(copy, changeFields(copy, { 'death.doctor': 'Dott. Sartori' }));

    await phone.retryNow();

    expect(phone.device.sqlDriver.readDecryptedBytes().includes('Ferrante')).toBe(false);
  });

  it('empties the queue store', async ({ phone }) => {
    await phone.queueService();
    await expect.poll(() => phone.app.queueStore.getState().services).toHaveLength(1);

    await phone.retryNow();

    expect(phone.app.queueStore.getState().services).toEqual([]);
  });
});

describe('a full disk', () => {
  function fillDiskDuringPost({ setInterceptor, device }: TestPhone) {
    setInterceptor(
      interceptOnce('POST /services', ({ forward }) => {
        device.sqlDriver.setWritesFailing(true);
        return forward();
      }),
    );
  }

  it('keeps the service and sends no notification when the receipt cannot be stored', async ({
    phone,
  }) => {
    const localId = await phone.queueService();
    fillDiskDuringPost(phone);

    await phone.retryNow();

    expect((await phone.loadService(localId)).draft).not.toBeNull();
    expect(phone.device.notifier.calls).toEqual([]);
    expect(phone.device.clock.listTimerDelaysMs()).toEqual([millisecondsInMinute]);
  });

  it('completes the wipe, with no duplicate, once there is space', async ({
    server,
    home,
    phone,
  }) => {
    const recording = createRecordedService();
    const localId = await phone.queueService(recording);
    fillDiskDuringPost(phone);
    await phone.retryNow();
    phone.device.sqlDriver.setWritesFailing(false);

    await phone.app.worker.run();

    expect(await phone.getStatus(localId)).toBe('sent');
    expect(containsPersonalData(phone.device.sqlDriver.readDecryptedBytes(), recording)).toBe(
      false,
    );
    expect(await listOfficeVersions(server, home.id)).toHaveLength(1);
  });
});

describe('the access log', () => {
  async function recordOpens(phone: TestPhone, homeId: string, openCount: number) {
    for (let index = 0; index < openCount; index += 1) {
      await phone.app.accessLog.recordOpen({
        homeId,
        localId: crypto.randomUUID(),
        remoteId: null,
      });
    }
  }

  it('is uploaded with the next send', async ({ server, home, phone }) => {
    await recordOpens(phone, home.id, 1);
    await phone.queueService();

    await phone.retryNow();

    const entries = (await listAuditEntries(server, home.id)).filter(
      (entry) => entry.deviceEntryId,
    );
    expect(entries.map(({ action }) => action).sort()).toEqual(['change', 'open']);
    expect(phone.listRequests('POST /access-log')).toEqual([]);
  });

  it('is uploaded in batches of at most 50 entries', async ({ home, phone }) => {
    await recordOpens(phone, home.id, 60);

    await phone.app.worker.run();

    const requests = phone.listRequests('POST /access-log');
    expect(requests.map(({ body }) => JSON.parse(body!).entries.length)).toEqual([50, 10]);
  });

  it('is stored once when the response is lost', async ({ server, home, phone }) => {
    await recordOpens(phone, home.id, 3);
    phone.setInterceptor(interceptOnce('POST /access-log', dropResponse));

    await phone.app.worker.run();
    await phone.app.worker.run();

    expect(await listAuditEntries(server, home.id)).toHaveLength(3);
    expect(await phone.app.accessLog.sealBatch()).toEqual([]);
  });
});

describe('notifications', () => {
  async function pressSend(phone: TestPhone) {
    const recording = createRecordedService();
    const localId = await phone.createDraft(recording);
    await phone.app.worker.queueService(localId, { content: recording.content, issues: [] });
    await phone.app.worker.run();
    return localId;
  }

  it('hold only the service reference', async ({ phone }) => {
    await pressSend(phone);

    expect(phone.device.notifier.shownNotifications).toEqual([
      { title: 'Service sent', body: expect.stringMatching(/^\w+ 2027-0001$/) },
    ]);
  });

  it('have their permission requested at the first Send only', async ({ phone }) => {
    const { permission } = phone.device.notifier;
    permission.setPromptAnswer('askable');
    await phone.runtime.runSync();
    expect(permission.getPromptCount()).toBe(0);

    await pressSend(phone);
    await pressSend(phone);

    expect(permission.getPromptCount()).toBe(1);
  });

  it('can be denied with no effect on sending', async ({ phone }) => {
    phone.device.notifier.permission.setPromptAnswer('blocked');

    expect(await phone.getStatus(await pressSend(phone))).toBe('sent');
  });
});
