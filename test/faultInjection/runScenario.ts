import { MAX_RETRY_DELAY_MS } from '@/sync/backoff';
import { updateService } from '../../server/services/updateService';
import {
  addSignedRelative,
  changeFields,
  createRecordedService,
} from '../support/sync/recordedService';
import type { RunContext, TrackedService } from './runContext';
import type { Scenario, Visit } from './scenario';
import { syncWithFault } from './syncWithFault';

/** Enough for a send, an edit and the edit's re-application after a conflict. */
const RECOVERY_ROUND_COUNT = 3;
const PHOTO_BYTE_COUNT = 20_000;

async function recordVisit({ phone }: RunContext, visit: Visit): Promise<TrackedService> {
  const recording = createRecordedService({
    signerCount: visit.signerCount,
    photoByteCount: visit.hasPhoto ? PHOTO_BYTE_COUNT : 0,
    // A funeral within the week makes the cache download the office copy, which must be wiped too.
    fields: { 'funeral.dateTime': '2027-01-11T09:00:00.000Z' },
  });
  return {
    localId: await phone.queueService(recording),
    recording,
    officeFields: {},
    isEditPending: visit.hasEdit,
    sendCount: 1,
    openCount: 0,
  };
}

/** Makes the planned edit of a sent service, and re-applies one that was changed at the office. */
async function performUserAction({ phone, homeId }: RunContext, service: TrackedService) {
  const { status, remoteId, conflictRemoteId } = await phone.loadService(service.localId);
  if (conflictRemoteId) {
    await phone.reapplyChanges(service.localId);
    await phone.queueDraft(service.localId);
  } else if (status === 'sent' && remoteId && service.isEditPending) {
    const copy = await phone.app.api.getOfficeCopy(homeId, remoteId, 'open');
    const edit = addSignedRelative(changeFields(copy, { 'death.doctor': 'Dott. Sartori' }));
    service.localId = await phone.queueEdit(copy, edit);
    service.recording = { ...edit, media: [...service.recording.media, ...edit.media] };
    service.isEditPending = false;
    service.sendCount += 1;
  }
}

const eventHandlers = {
  async officeEdit({ server, phone, injectedFaults }: RunContext, service: TrackedService) {
    const { remoteId } = await phone.loadService(service.localId);
    if (!remoteId) return;
    injectedFaults.push('officeEdit');
    service.officeFields = { 'funeral.cemetery': `Cimitero ${injectedFaults.length}` };
    await updateService(
      server.database,
      remoteId,
      (content) => changeFields({ content }, service.officeFields).content,
      server.clock.now(),
    );
  },

  async reopen({ phone }: RunContext, { localId }: TrackedService) {
    if (await phone.app.services.reopenService(localId)) await phone.queueDraft(localId);
  },

  async open({ phone }: RunContext, service: TrackedService) {
    await phone.app.accessLog.recordOpen(await phone.loadService(service.localId));
    service.openCount += 1;
  },
};

/** Runs the rounds with faults, and then lets the app recover with no fault and no "Retry now". */
export async function runScenario(context: RunContext, scenario: Scenario) {
  const { phone } = context;
  const services: TrackedService[] = [];

  for (const { visit, event, fault } of scenario) {
    services.push(await recordVisit(context, visit));
    for (const service of services) {
      await performUserAction(context, service);
      await eventHandlers[event](context, service);
    }
    await syncWithFault(context, fault);
  }

  for (let roundIndex = 0; roundIndex < RECOVERY_ROUND_COUNT; roundIndex += 1) {
    for (const service of services) await performUserAction(context, service);
    const { clock } = phone.device;
    clock.setTime(new Date(clock.now().getTime() + MAX_RETRY_DELAY_MS));
    await phone.syncUntilIdle();
  }
  return services;
}
