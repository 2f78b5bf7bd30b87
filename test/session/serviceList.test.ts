import { range } from 'es-toolkit/math';
import { describe, expect, it, vi } from 'vitest';
import { createDraftFromContent } from '@/intake/draft/createDraft';
import { createServiceListStore, SERVICE_PAGE_SIZE } from '@/stores/serviceListStore';
import { muggiaHome, triesteHome } from '../../dev/sampleData/sampleAccounts';
import type { TestDevice, TestDeviceOptions } from '../support/app/createTestDevice';
import { seedDraft, seedQueuedService } from '../support/app/seedServices';
import { shiftClock } from '../support/app/shiftClock';
import { createSignedContent } from '../support/fixtures/serviceFixtures';
import { startDevice } from './startDevice';

function createNamedContent(firstName: string, lastName = 'Bellini') {
  return createSignedContent({ 'deceased.firstName': firstName, 'deceased.lastName': lastName });
}

/** Each service is one second newer than the one before. */
function addOfficeService(device: TestDevice, firstName: string, lastName?: string) {
  shiftClock(device.dependencies, { seconds: 1 });
  return device.server.office.addService(createNamedContent(firstName, lastName));
}

async function startList(options?: TestDeviceOptions) {
  const device = await startDevice({ services: [], ...options });
  const userRuntime = device.getUserRuntime();
  const { getState } = createServiceListStore({
    ...device.dependencies,
    homeId: triesteHome.id,
    api: userRuntime.api,
    repository: userRuntime.serviceList,
  });
  const describeRows = () => getState().rows.map((row) => `${row.displayName}: ${row.status}`);
  const refreshRows = () => getState().refreshOffice().then(describeRows);
  return { device, userRuntime, getState, describeRows, refreshRows };
}

describe('the merged list', () => {
  it('orders local and office services by their last update', async () => {
    const { device, userRuntime, refreshRows } = await startList();
    addOfficeService(device, 'Aldo');
    shiftClock(device.dependencies, { seconds: 1 });
    await seedDraft(userRuntime);
    addOfficeService(device, 'Lucia');

    expect(await refreshRows()).toEqual([
      'Lucia Bellini: office',
      'Rosa Bellini: draft',
      'Aldo Bellini: office',
    ]);
  });

  it('shows an office service with an edit draft once', async () => {
    const { device, userRuntime, refreshRows } = await startList();
    const copy = addOfficeService(device, 'Aldo');
    await userRuntime.services.startEdit(copy, createDraftFromContent(copy.content, 'UTC'));

    expect(await refreshRows()).toEqual(['Aldo Bellini: draft']);
  });

  it("shows a sent service once, under the office's spelling", async () => {
    const { device, userRuntime, refreshRows } = await startList();
    await seedQueuedService(userRuntime);
    await userRuntime.worker.run();
    await device.runtime.runSync();
    const [remoteId] = device.server.office.services.keys();
    device.server.office.updateService(remoteId!, () => createNamedContent('Rosetta'));

    expect(await refreshRows()).toEqual(['Rosetta Bellini: sent']);
  });

  it('moves a sent service to the top when the office changes it', async () => {
    const { device, userRuntime, refreshRows } = await startList();
    await seedQueuedService(userRuntime);
    await device.runtime.runSync();
    const [remoteId] = device.server.office.services.keys();
    addOfficeService(device, 'Aldo');

    shiftClock(device.dependencies, { seconds: 1 });
    device.server.office.updateService(remoteId!, (content) => content);

    expect(await refreshRows()).toEqual(['Rosa Bellini: sent', 'Aldo Bellini: office']);
  });

  it('shows a service whose receipt is lost once, beside its namesake', async () => {
    const { device, userRuntime, refreshRows } = await startList({
      async fetch(url, init) {
        const response = await fetch(url, init);
        if (init.method === 'POST' && url.includes('/services')) throw new Error('Response lost');
        return response;
      },
    });
    await seedQueuedService(userRuntime);
    await userRuntime.worker.run();
    addOfficeService(device, 'Rosa');

    expect(device.server.office.services.size).toBe(2);
    expect(await refreshRows()).toEqual(['Rosa Bellini: office', 'Rosa Bellini: to_send']);
  });

  it("leaves out another home's services", async () => {
    const { userRuntime, refreshRows } = await startList();
    await seedDraft(userRuntime, { homeId: muggiaHome.id });

    expect(await refreshRows()).toEqual([]);
  });

  it('drops a service that the office no longer lists', async () => {
    const { device, refreshRows } = await startList();
    const { remoteId } = addOfficeService(device, 'Aldo');
    addOfficeService(device, 'Lucia');
    await refreshRows();

    device.server.office.services.delete(remoteId);

    expect(await refreshRows()).toEqual(['Lucia Bellini: office']);
  });

  it('keeps its rows when the office does not answer', async () => {
    const { device, getState, refreshRows } = await startList();
    addOfficeService(device, 'Aldo');
    await refreshRows();

    device.server.setNextAnswer({ route: 'GET /services', answer: 503 });

    expect(await refreshRows()).toEqual(['Aldo Bellini: office']);
    expect(getState().officeState).toBe('failed');
  });
});

it.each(['draft', 'to_send', 'to_correct', 'sent', 'office'] as const)(
  'the filter %s keeps only that status',
  async (filter) => {
    const { device, userRuntime, getState, refreshRows } = await startList();
    device.server.setNextAnswer({ answer: 422 });
    await seedQueuedService(userRuntime);
    await seedQueuedService(userRuntime);
    await userRuntime.worker.run();
    await seedQueuedService(userRuntime);
    await seedDraft(userRuntime);
    addOfficeService(device, 'Rosa');

    getState().toggleFilter(filter);

    expect(await refreshRows()).toEqual([`Rosa Bellini: ${filter}`]);
  },
);

it.each([
  ['nicolo dangelo', 1],
  ['D’ANGELO  Nicolò ', 1],
  ['2027-0001', 1],
  ['angelo rosa', 0],
  ['%', 0],
])('an offline search for "%s" finds %i', async (search, expectedCount) => {
  const { device, getState, refreshRows } = await startList();
  addOfficeService(device, 'Nicolò', "D'Angelo");
  addOfficeService(device, 'Rosa');
  await refreshRows();
  device.dependencies.network.setOnline(false);

  getState().setSearch(search);

  expect(await refreshRows()).toHaveLength(expectedCount);
});

describe('more services than one page holds', () => {
  async function startLongList() {
    const list = await startList();
    addOfficeService(list.device, 'Aldo', 'Marchetti');
    range(SERVICE_PAGE_SIZE).forEach(() => addOfficeService(list.device, 'Rosa'));
    expect(await list.refreshRows()).toHaveLength(SERVICE_PAGE_SIZE);
    list.device.server.requests.length = 0;
    return list;
  }

  it('are downloaded as the user scrolls', async () => {
    const { getState, describeRows } = await startLongList();

    await getState().loadNextPage();

    expect(describeRows().slice(SERVICE_PAGE_SIZE)).toEqual(['Aldo Marchetti: office']);
  });

  it('are searched on the server once typing pauses', async () => {
    const { device, getState, describeRows } = await startLongList();

    ['m', 'ma', 'mar'].forEach(getState().setSearch);
    await device.dependencies.clock.advance(300);
    await vi.waitUntil(() => getState().officeState === 'loaded', 20_000);

    expect(describeRows()).toEqual(['Aldo Marchetti: office']);
    expect(device.server.requests).toMatchObject([{ query: { search: 'mar' } }]);
  });
});
