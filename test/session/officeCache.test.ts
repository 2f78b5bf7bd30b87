import { describe, expect, it, vi } from 'vitest';
import { triesteHome } from '../../dev/sampleData/sampleAccounts';
import type { TestDevice } from '../support/app/createTestDevice';
import { seedQueuedService } from '../support/app/seedServices';
import { shiftClock } from '../support/app/shiftClock';
import { createSignedContent, fixtureRuleSet } from '../support/fixtures/serviceFixtures';
import { startDevice } from './startDevice';

const homeId = triesteHome.id;
const scheduledContent = createSignedContent({ 'funeral.dateTime': '2027-01-14T10:00:00.000Z' });
const unscheduledContent = createSignedContent();

async function startWithOfficeService(content = scheduledContent) {
  const device = await startDevice({ services: [] });
  const { remoteId } = device.server.office.addService(content);
  await device.runtime.runSync();
  return { device, remoteId, officeCopies: device.getUserRuntime().officeCopies };
}

function listCopyRequests({ server }: TestDevice) {
  return server.requests.filter(({ route }) => route.startsWith('GET /services/'));
}

describe('a sync', () => {
  it('replaces the cached rule set', async () => {
    const device = await startDevice();
    device.server.office.ruleSet = { ...fixtureRuleSet, firmName: 'Onoranze Nuove' };

    await device.runtime.runSync();

    const { ruleSets } = device.getUserRuntime().cacheStore.getState();
    expect(ruleSets[homeId]?.firmName).toBe('Onoranze Nuove');
  });

  it('keeps the schedule when its download fails', async () => {
    const { device } = await startWithOfficeService();
    device.server.setNextAnswer({ route: 'GET /schedule', answer: 500 });

    await device.runtime.runSync();

    expect(device.getUserRuntime().cacheStore.getState()).toMatchObject({
      failedHomeIds: [homeId],
      schedules: { [homeId]: { items: [{ deceasedName: 'Rosa Bellini' }] } },
    });
  });

  it('downloads a scheduled service once, and not as an open', async () => {
    const { device } = await startWithOfficeService();

    await device.runtime.runSync();

    expect(listCopyRequests(device)).toMatchObject([{ query: { purpose: 'cache' } }]);
  });

  it('downloads no service that is outside the schedule', async () => {
    const { device } = await startWithOfficeService(unscheduledContent);

    expect(listCopyRequests(device)).toEqual([]);
  });

  it('updates a scheduled service that the office has changed', async () => {
    const { device, remoteId, officeCopies } = await startWithOfficeService();
    device.server.office.updateService(remoteId, (content) => content);

    await device.runtime.runSync();

    expect(await officeCopies.findCopy(homeId, remoteId)).toMatchObject({ version: 2 });
  });

  it('schedules a service that this device sent, and leaves it wiped', async () => {
    const device = await startDevice({ services: [] });
    const userRuntime = device.getUserRuntime();
    await seedQueuedService(userRuntime, { content: scheduledContent });

    await device.runtime.runSync();
    await device.runtime.runSync();

    expect(userRuntime.cacheStore.getState().schedules[homeId]?.items).toHaveLength(1);
    expect(listCopyRequests(device)).toEqual([]);
  });

  it('deletes all office data after 7 days offline', async () => {
    const { device } = await startWithOfficeService();
    device.dependencies.network.setOnline(false);
    shiftClock(device.dependencies, { days: 7, minutes: 1 });

    await device.runtime.runSync();

    expect(device.dependencies.sqlDriver.readDecryptedBytes().includes('Bellini')).toBe(false);
  });
});

describe('opening an office service', () => {
  it('caches it when online', async () => {
    const { remoteId, officeCopies } = await startWithOfficeService(unscheduledContent);

    await officeCopies.openCopy(homeId, remoteId);

    expect(await officeCopies.findCopy(homeId, remoteId)).toMatchObject({ remoteId });
  });

  it('succeeds online when the disk is full', async () => {
    const { device, remoteId, officeCopies } = await startWithOfficeService();
    device.dependencies.sqlDriver.setWritesFailing(true);

    expect(await officeCopies.openCopy(homeId, remoteId)).toMatchObject({ kind: 'available' });
  });

  it('is not possible offline without a cached copy', async () => {
    const { device, remoteId, officeCopies } = await startWithOfficeService(unscheduledContent);
    device.dependencies.network.setOnline(false);

    expect(await officeCopies.openCopy(homeId, remoteId)).toEqual({ kind: 'offline' });
  });

  it('is logged at the next sync when it happened offline', async () => {
    const { device, remoteId, officeCopies } = await startWithOfficeService();
    device.dependencies.network.setOnline(false);
    await officeCopies.openCopy(homeId, remoteId);

    device.dependencies.network.setOnline(true);
    await device.runtime.runSync();

    const entries = [...device.server.office.accessLog.values()];
    expect(entries).toMatchObject([{ action: 'open', remoteId }]);
  });

  it('restarts the 7 days of its cached copy', async () => {
    const { device, remoteId, officeCopies } = await startWithOfficeService();
    device.dependencies.network.setOnline(false);
    shiftClock(device.dependencies, { days: 6 });
    await officeCopies.openCopy(homeId, remoteId);

    shiftClock(device.dependencies, { days: 6 });
    await device.runtime.runSync();

    expect(await officeCopies.findCopy(homeId, remoteId)).toMatchObject({ remoteId });
  });

  it('falls back to the cached copy after 2 s without an answer', async () => {
    const { device, remoteId, officeCopies } = await startWithOfficeService();
    device.server.setNextAnswer({ route: 'GET /services/', answer: 'timeout' });

    const result = officeCopies.openCopy(homeId, remoteId);
    await vi.waitUntil(() => listCopyRequests(device).length === 2, 20_000);
    await device.dependencies.clock.advance(2000);

    expect(await result).toMatchObject({ kind: 'available', isCached: true });
  });

  it.each([403, 404])('deletes its cached copy after a %i', async (answer) => {
    const { device, remoteId, officeCopies } = await startWithOfficeService();
    device.server.setNextAnswer({ route: 'GET /services/', answer });

    expect(await officeCopies.openCopy(homeId, remoteId)).toEqual({ kind: 'gone' });
    expect(await officeCopies.findCopy(homeId, remoteId)).toBeNull();
  });
});
