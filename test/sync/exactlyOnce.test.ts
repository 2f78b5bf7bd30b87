import { describe, expect } from 'vitest';
import { canReopen } from '@/db/serviceRecord';
import { assignService } from '../../server/services/assignService';
import { updateService } from '../../server/services/updateService';
import { FIXTURE_NOW } from '../support/fixtures/serviceFixtures';
import { createService, prepareSubmission } from '../support/server/serviceRequests';
import { listAuditEntries } from '../support/server/storedRows';
import { dropResponse, interceptOnce, respondWithError } from '../support/sync/interceptors';
import { listOfficeVersions } from '../support/sync/officeRecords';
import {
  addSignedRelative,
  changeFields,
  createRecordedService,
} from '../support/sync/recordedService';
import { it } from './syncTest';

const doctorField = { 'death.doctor': 'Dott. Sartori' };

describe('duplicates', () => {
  it('stores one service when the response is lost after the commit', async ({
    server,
    home,
    phone,
  }) => {
    const localId = await phone.queueService();
    phone.setInterceptor(interceptOnce('POST /services', dropResponse));
    await phone.retryNow();
    expect(await phone.getStatus(localId)).toBe('to_send');

    await phone.retryNow();

    expect(await phone.getStatus(localId)).toBe('sent');
    expect(await listOfficeVersions(server, home.id)).toHaveLength(1);
    expect(phone.device.notifier.calls).toEqual([{ kind: 'sent', serviceRef: '2027-0001' }]);
  });

  it('applies a retried edit once, with no conflict against itself', async ({
    server,
    home,
    phone,
  }) => {
    const copy = await createService(home.operator);
    const localId = await phone.queueEdit(copy, changeFields(copy, doctorField));
    phone.setInterceptor(interceptOnce('POST /services', dropResponse));

    await phone.retryNow();
    await phone.retryNow();

    expect(await phone.getStatus(localId)).toBe('sent');
    const changes = (await listAuditEntries(server, home.id)).filter(
      ({ action, deviceEntryId }) => action === 'change' && deviceEntryId === null,
    );
    expect(changes).toMatchObject([{ changedFields: ['death.doctor'] }]);
  });

  it('gives 20 concurrent copies the same receipt', async ({ server, home, phone }) => {
    const submission = await prepareSubmission(home.operator);

    const receipts = await Promise.all(
      Array.from({ length: 20 }, () => phone.app.api.submitService(home.id, submission)),
    );

    expect(receipts).toEqual(Array(20).fill(receipts[0]));
    expect(await listOfficeVersions(server, home.id)).toHaveLength(1);
  });
});

describe('an edit after an unknown outcome', () => {
  it('refuses an edit and "Reopen" until a retry settles the post', async ({ phone }) => {
    const recording = createRecordedService();
    const localId = await phone.queueService(recording);
    phone.setInterceptor(interceptOnce('POST /services', dropResponse));
    await phone.retryNow();

    expect(await phone.app.services.reopenService(localId)).toBe(false);
    await expect(
      phone.saveRecording(localId, changeFields(recording, doctorField)),
    ).rejects.toThrow('Invalid status transition: status=to_send, event=edit');
  });

  it('still refuses "Reopen" after a later attempt gets a 429', async ({ phone }) => {
    const localId = await phone.queueService();
    phone.setInterceptor(interceptOnce('POST /services', dropResponse));
    await phone.retryNow();
    phone.setInterceptor(respondWithError(429));

    await phone.retryNow();

    expect(canReopen(await phone.loadService(localId))).toBe(false);
  });

  it('refuses "Reopen" after a kill during the post', async ({ phone }) => {
    const localId = await phone.queueService();
    phone.setInterceptor(
      interceptOnce('POST /services', ({ forward }) => forward().finally(phone.device.killProcess)),
    );
    await Promise.race([phone.retryNow(), phone.device.whenKilled]);
    await phone.restart();
    phone.device.network.setOnline(false);

    await phone.retryNow();

    expect(await phone.getStatus(localId)).toBe('to_send');
    expect(await phone.app.services.reopenService(localId)).toBe(false);
  });

  it('allows "Reopen" when only an upload was lost', async ({ phone }) => {
    const localId = await phone.queueService();
    phone.setInterceptor(interceptOnce('PUT /media', dropResponse));
    await phone.retryNow();

    expect(await phone.app.services.reopenService(localId)).toBe(true);
  });

  it('keeps an edit that was started while the receipt was missing', async ({
    server,
    home,
    phone,
  }) => {
    await phone.queueService();
    phone.setInterceptor(interceptOnce('POST /services', dropResponse));
    await phone.retryNow();
    const [{ remoteId }] = await listOfficeVersions(server, home.id);
    const copy = await phone.app.api.getOfficeCopy(home.id, remoteId, 'open');
    const editId = await phone.queueEdit(copy, changeFields(copy, doctorField));

    await phone.retryNow();

    expect(await phone.app.services.listUnsent()).toEqual([]);
    expect(await phone.app.services.findByRemoteId(remoteId)).toMatchObject({ localId: editId });
    const versions = await listOfficeVersions(server, home.id);
    expect(versions.map(({ content }) => content.death.doctor)).toEqual(['', 'Dott. Sartori']);
  });

  it('merges a resent draft into the service that its lost post created', async ({
    server,
    home,
    phone,
  }) => {
    const recording = createRecordedService();
    const localId = await phone.queueService(recording);
    phone.setInterceptor(interceptOnce('POST /services', dropResponse));
    await phone.retryNow();
    phone.setInterceptor(interceptOnce('POST /services', respondWithError(403)));
    await phone.retryNow();
    await phone.queueDraft(
      await phone.saveRecording(localId, changeFields(recording, doctorField)),
    );
    await phone.retryNow();

    await phone.reapplyChanges(localId);
    await phone.queueDraft(localId);
    await phone.retryNow();

    const { remoteId } = await phone.loadService(localId);
    expect(await listOfficeVersions(server, home.id)).toMatchObject([
      { remoteId, content: { death: { doctor: '' } } },
      { remoteId, content: { death: { doctor: 'Dott. Sartori' } } },
    ]);
  });
});

describe('an interrupted send', () => {
  it('delivers once after a kill before any one of its statements', async ({
    server,
    home,
    phone,
  }) => {
    let killCount = 0;
    for (let wasKilled = true; wasKilled;) {
      const localId = await phone.queueService();
      let statementCount = 0;
      phone.device.sqlDriver.setStatementHook(() => {
        if (statementCount++ === killCount) phone.device.killProcess();
      });
      wasKilled = await Promise.race([
        phone.device.whenKilled.then(() => true),
        phone.app.worker.run().then(() => false),
      ]);
      phone.device.sqlDriver.setStatementHook(null);
      if (wasKilled) killCount += 1;

      await phone.restart();
      await phone.runtime.runSync();
      await phone.restart();

      expect(await phone.getStatus(localId)).toBe('sent');
    }
    expect(killCount).toBeGreaterThan(20);
    expect(await listOfficeVersions(server, home.id)).toHaveLength(killCount + 1);
  });

  it('posts once when the background task runs during a foreground send', async ({ phone }) => {
    await phone.queueService();

    await Promise.all([phone.retryNow(), phone.runtime.runSync(), phone.retryNow()]);

    expect(phone.listRequests('POST /services')).toHaveLength(1);
  });

  it('writes nothing once its worker has stopped', async ({ phone }) => {
    const localId = await phone.queueService();
    const { worker } = phone.app;
    phone.setInterceptor(
      interceptOnce('PUT /media', ({ forward }) => forward().finally(worker.stop)),
    );

    await worker.run();

    expect(await phone.getStatus(localId)).toBe('sending');
    expect(phone.listRequests('POST /services')).toEqual([]);
    expect(phone.device.crashReporter.reports).toEqual([]);
  });
});

describe('a change at the office', () => {
  it("keeps both a new signature and the office's funeral time", async ({
    server,
    home,
    phone,
  }) => {
    const copy = await createService(home.operator);
    const edit = addSignedRelative({ content: copy.content, media: [] });
    const localId = await phone.queueEdit(copy, edit);
    const officeChange = changeFields(copy, { 'funeral.dateTime': '2027-01-11T14:00:30.000Z' });
    await updateService(server.database, copy.remoteId, () => officeChange.content, FIXTURE_NOW);
    await phone.retryNow();
    expect(await phone.loadService(localId)).toMatchObject({
      status: 'to_correct',
      errors: [{ message: 'Changed at office' }],
    });

    await phone.reapplyChanges(localId);
    await phone.queueDraft(localId);
    await phone.retryNow();

    const { content } = await phone.app.api.getOfficeCopy(home.id, copy.remoteId, 'open');
    expect(content.funeral.dateTime).toBe('2027-01-11T14:00:30.000Z');
    expect(content.signatures.map(({ id }) => id)).toEqual(
      edit.content.signatures.map(({ id }) => id),
    );
  });

  it('keeps an edit whose service was reassigned while offline', async ({
    server,
    home,
    phone,
  }) => {
    const copy = await createService(home.operator);
    const localId = await phone.queueEdit(copy, changeFields(copy, doctorField));
    await assignService(server.database, copy.remoteId, [home.otherOperator.user.id], FIXTURE_NOW);

    await phone.retryNow();

    expect(await phone.loadService(localId)).toMatchObject({
      status: 'to_correct',
      errors: [{ field: 'service', message: expect.stringContaining("isn't assigned to you") }],
      draft: { fields: doctorField },
    });
  });
});
