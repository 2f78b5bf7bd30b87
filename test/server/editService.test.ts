import { randomUUID } from 'node:crypto';
import set from 'es-toolkit/compat/set';
import { describe, expect } from 'vitest';
import type { OfficeCopy } from '@/shared/contract/services';
import type { ServiceContent } from '@/shared/model/serviceContent';
import { publishRuleSet } from '../../server/homes/ruleSets';
import { assignService } from '../../server/services/assignService';
import { updateService } from '../../server/services/updateService';
import {
  addSignature,
  createSignedContent,
  FIXTURE_NOW,
  fixtureRuleSet,
} from '../support/fixtures/serviceFixtures';
import { serverTest } from '../support/server/serverTest';
import {
  addPhoto,
  createService,
  mediaBytes,
  postSubmission,
  prepareEdit,
} from '../support/server/serviceRequests';
import { listAuditEntries, listStoredVersions } from '../support/server/storedRows';
import type { TestCaller } from '../support/server/testHome';
import type { TestServer } from '../support/server/testServer';

const test = serverTest.extend<{ service: OfficeCopy }>({
  service: async ({ home }, provide) => provide(await createService(home.operator)),
});

function replaceValue(content: ServiceContent, path: string, value: unknown) {
  return set(structuredClone(content), path, value);
}

async function postEdit(caller: TestCaller, base: OfficeCopy, content?: ServiceContent) {
  return postSubmission(caller, await prepareEdit(caller, base, content));
}

function updateAtOffice(server: TestServer, service: OfficeCopy, path: string, value: unknown) {
  const changeContent = (content: ServiceContent) => replaceValue(content, path, value);
  return updateService(server.database, service.remoteId, changeContent, FIXTURE_NOW);
}

describe('an edit from a device', () => {
  test('adds a version and keeps the earlier one', async ({ server, home, service }) => {
    await postEdit(home.operator, service, replaceValue(service.content, 'death.doctor', 'Dr Bon'));

    expect(await listStoredVersions(server, home.id)).toMatchObject([
      { reference: '2027-0001', version: 1, content: { death: { doctor: '' } } },
      { reference: '2027-0001', version: 2, content: { death: { doctor: 'Dr Bon' } } },
    ]);
  });

  test('is audited with the names of the changed fields', async ({ server, home, service }) => {
    await postEdit(home.owner, service, replaceValue(service.content, 'death.doctor', 'Dr Bon'));

    expect((await listAuditEntries(server, home.id)).at(-1)).toMatchObject({
      action: 'change',
      serviceId: service.remoteId,
      userId: home.owner.user.id,
      changedFields: ['death.doctor'],
    });
  });

  test("adds an image under its own localId, beside another user's", async ({ home, service }) => {
    const edit = await prepareEdit(home.owner, service, addPhoto(service.content));
    await postSubmission(home.owner, edit);

    const responses = await Promise.all(
      [edit.content.photo!, ...edit.content.signatures].map(({ id }) =>
        home.operator.sendRequest({ url: `/services/${service.remoteId}/media/${id}` }),
      ),
    );

    expect(responses.map(({ rawPayload }) => rawPayload)).toEqual([
      mediaBytes.photo,
      mediaBytes.signature,
    ]);
  });

  test('returns 409 when baseVersion is stale', async ({ server, home, service }) => {
    await updateAtOffice(server, service, 'death.doctor', 'Dr Bon');

    const response = await postEdit(home.operator, service);

    expect(response.statusCode).toBe(409);
    expect(response.json()).toEqual({
      code: 'changed_at_office',
      message: 'Changed at office',
      remoteId: service.remoteId,
    });
  });

  test('returns 404 for an unknown remoteId', async ({ home, service }) => {
    const response = await postEdit(home.owner, { ...service, remoteId: randomUUID() });

    expect(response.statusCode).toBe(404);
  });

  test("cannot take another service's deceased", async ({ home, service }) => {
    const taxCode = 'VDLTTR40A01L424X';
    await createService(home.owner, createSignedContent({ 'deceased.taxCode': taxCode }));
    const content = replaceValue(service.content, 'deceased.taxCode', taxCode);

    const response = await postEdit(home.operator, service, content);

    expect(response.json()).toMatchObject([{ code: 'deceased_already_recorded' }]);
  });
});

describe('a signature that the office holds', () => {
  test('keeps its statement whatever an edit says', async ({ server, home, service }) => {
    const content = replaceValue(service.content, 'signatures.0.statement', 'I agree to anything');

    await postEdit(home.operator, service, content);

    const [first, second] = await listStoredVersions(server, home.id);
    expect(second!.content.signatures).toEqual(first!.content.signatures);
  });

  test('cannot be made to cover a changed fact', async ({ home, service }) => {
    const content = replaceValue(service.content, 'funeral.disposition', 'cremation');
    content.signatures[0]!.facts.disposition = 'cremation';

    const response = await postEdit(home.operator, service, content);

    expect(response.json()).toMatchObject([{ code: 'signature_outdated' }]);
  });

  test('cannot return altered after a version without it', async ({ home, service }) => {
    const content = replaceValue(service.content, 'funeral.disposition', 'cremation');
    await postEdit(home.operator, service, addSignature(content));
    content.signatures[0]!.facts.disposition = 'cremation';

    const response = await postEdit(home.operator, { ...service, version: 2 }, content);

    expect(response.json()).toMatchObject([{ code: 'signature_outdated' }]);
  });

  test('does not lend its image to a new signature', async ({ home, service }) => {
    const content = replaceValue(service.content, 'signatures.0.id', randomUUID());

    const response = await postEdit(home.operator, service, content);

    expect(response.json()).toMatchObject([{ code: 'media_missing' }]);
  });
});

describe('updateService', () => {
  test('raises the version and audits the change', async ({ server, home, service }) => {
    const updated = await updateAtOffice(server, service, 'death.doctor', 'Dr Bon');

    expect(updated).toMatchObject({ version: 2, content: { death: { doctor: 'Dr Bon' } } });
    expect((await listAuditEntries(server, home.id)).at(-1)).toMatchObject({
      action: 'change',
      userId: null,
      changedFields: ['death.doctor'],
    });
  });

  test('keeps the version when nothing differs', async ({ server, service }) => {
    expect(await updateAtOffice(server, service, 'death.doctor', '')).toEqual(service);
  });

  test('cannot change a signature', async ({ server, service }) => {
    expect(await updateAtOffice(server, service, 'signatures', [])).toEqual(service);
  });

  test('voids no signature', async ({ server, home, service }) => {
    const updated = await updateAtOffice(server, service, 'deceased.firstName', 'Rosa Maria');

    expect((await postEdit(home.operator, updated)).statusCode).toBe(200);
  });

  test('loses neither of two concurrent changes', async ({ server, home, service }) => {
    await Promise.all([
      updateAtOffice(server, service, 'death.doctor', 'Dr Bon'),
      updateAtOffice(server, service, 'death.place', 'Trieste'),
    ]);

    expect((await listStoredVersions(server, home.id)).at(-1)).toMatchObject({
      version: 3,
      content: { death: { doctor: 'Dr Bon', place: 'Trieste' } },
    });
  });

  test('refuses a change that breaks a rule', async ({ server, service }) => {
    await expect(
      updateAtOffice(server, service, 'funeral.dateTime', '2020-01-01T10:00:00.000Z'),
    ).rejects.toThrow('funeral.dateTime: Must be after the death');
  });

  test('is not blocked by a newer rule about another field', async ({ server, home, service }) => {
    await publishRuleSet(server.database, home.id, {
      ...fixtureRuleSet,
      rules: [{ kind: 'required', field: 'death.doctor', severity: 'error' }],
    });

    expect((await updateAtOffice(server, service, 'death.place', 'Trieste')).version).toBe(2);
  });
});

describe('assignService', () => {
  test('gives the former assignee a plain refusal', async ({ server, home, service }) => {
    await assignService(server.database, service.remoteId, [home.owner.user.id], FIXTURE_NOW);

    const response = await postEdit(home.operator, service);

    expect(response.statusCode).toBe(404);
    expect(response.json().message).toContain("isn't assigned to you");
  });

  test('lets the new assignee edit the same version', async ({ server, home, service }) => {
    const { user } = home.otherOperator;
    await assignService(server.database, service.remoteId, [user.id], FIXTURE_NOW);

    expect((await postEdit(home.otherOperator, service)).statusCode).toBe(200);
  });

  test('refuses a user of another home', async ({ server, otherHome, service }) => {
    await expect(
      assignService(server.database, service.remoteId, [otherHome.owner.user.id], FIXTURE_NOW),
    ).rejects.toThrow("User is not in the service's home");
  });
});
