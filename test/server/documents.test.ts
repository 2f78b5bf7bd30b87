import { hash } from 'node:crypto';
import { toMerged } from 'es-toolkit/object';
import { describe, expect } from 'vitest';
import type { DocumentKind, ServiceDocument } from '@/shared/contract/documents';
import type { ServiceContent } from '@/shared/model/serviceContent';
import { endSession } from '../../server/auth/sessions';
import { publishRuleSet } from '../../server/homes/ruleSets';
import { assignService } from '../../server/services/assignService';
import { updateService } from '../../server/services/updateService';
import {
  addSignature,
  createFamilyMember,
  createSignedContent,
  type FieldValues,
  FIXTURE_NOW,
  fixtureRuleSet,
} from '../support/fixtures/serviceFixtures';
import { serverTest as test } from '../support/server/serverTest';
import {
  addPhoto,
  createService,
  mediaBytes,
  readSuccessBody,
} from '../support/server/serviceRequests';
import type { TestCaller } from '../support/server/testHome';
import type { TestServer } from '../support/server/testServer';

const scheduledFuneral: FieldValues = { 'funeral.dateTime': '2027-01-11T14:00:00.000Z' };
const cremation: FieldValues = {
  'funeral.disposition': 'cremation',
  'principal.isNearestRelative': true,
};

function requestLink(caller: TestCaller, remoteId: string, kind: DocumentKind) {
  return caller.sendRequest({
    method: 'POST',
    url: `/services/${remoteId}/documents/${kind}/link`,
  });
}

async function createLink(
  caller: TestCaller,
  kind: DocumentKind = 'mandate',
  content?: ServiceContent,
) {
  const { remoteId } = await createService(caller, content);
  const { path } = readSuccessBody<{ path: string }>(await requestLink(caller, remoteId, kind));
  return { remoteId, path };
}

async function readPage(server: TestServer, { path }: { path: string }) {
  const response = await server.api.inject(path);
  expect(response.statusCode).toBe(200);
  return response.body;
}

function changeAtOffice(server: TestServer, remoteId: string, changes: object) {
  return updateService(
    server.database,
    remoteId,
    (content) => toMerged(content, changes),
    FIXTURE_NOW,
  );
}

function countSignatures(page: string) {
  return page.split('<img src="data:image/png').length - 1;
}

describe('the list', () => {
  test.for<[FieldValues, DocumentKind[]]>([
    [{}, ['mandate', 'death_declaration', 'burial_request']],
    [cremation, ['mandate', 'death_declaration', 'cremation_request']],
    [scheduledFuneral, ['mandate', 'death_declaration', 'burial_request', 'death_notice']],
  ])('has the documents that apply to %j', async ([values, expectedKinds], { home }) => {
    const { remoteId } = await createService(home.operator, createSignedContent(values));

    const response = await home.operator.sendRequest({ url: `/services/${remoteId}/documents` });

    expect(response.json<ServiceDocument[]>().map(({ kind }) => kind)).toEqual(expectedKinds);
  });

  test('has titles in the language of the request', async ({ home }) => {
    const { remoteId } = await createService(home.operator);

    const response = await home.operator.sendRequest({
      url: `/services/${remoteId}/documents`,
      headers: { 'accept-language': 'it' },
    });

    expect(response.json()).toContainEqual({ kind: 'mandate', title: "Conferimento d'incarico" });
  });
});

describe('a link', () => {
  test('is refused for a document that does not apply', async ({ home }) => {
    const { remoteId } = await createService(home.operator);

    expect((await requestLink(home.operator, remoteId, 'cremation_request')).statusCode).toBe(404);
  });

  test('opens on another instance', async ({ home, secondInstance }) => {
    expect(await readPage(secondInstance, await createLink(home.operator))).toContain(
      'Rosa Bellini',
    );
  });

  test('gives an explanation after five minutes', async ({ server, home, clock }) => {
    const { path } = await createLink(home.operator);
    clock.advanceTime({ minutes: 5 });

    const response = await server.api.inject(path);

    expect(response.statusCode).toBe(404);
    expect(response.body).toContain('This link is no longer valid');
  });

  test('stops working when the service is reassigned', async ({ server, home }) => {
    const { remoteId, path } = await createLink(home.operator);
    await assignService(server.database, remoteId, [home.otherOperator.user.id], FIXTURE_NOW);

    expect((await server.api.inject(path)).statusCode).toBe(404);
  });

  test('stops working when its session ends', async ({ server, home }) => {
    const { path } = await createLink(home.operator);
    await endSession(server.database, home.operator.refreshToken);

    expect((await server.api.inject(path)).statusCode).toBe(404);
  });

  test('stops working when the document no longer applies', async ({ server, home }) => {
    const { remoteId, path } = await createLink(home.operator, 'burial_request');
    await changeAtOffice(server, remoteId, { funeral: { disposition: 'cremation' } });

    expect((await server.api.inject(path)).statusCode).toBe(404);
  });

  test('logs an open under the user who asked for it', async ({ server, home }) => {
    const link = await createLink(home.operator);
    await readPage(server, link);

    const entries = await server.database
      .selectFrom('auditLog')
      .select('userId')
      .where('serviceId', '=', link.remoteId)
      .where('action', '=', 'open_document')
      .execute();

    expect(entries).toEqual([{ userId: home.operator.user.id }]);
  });
});

describe('a page', () => {
  test('allows only its own stylesheet and inline images', async ({ server, home }) => {
    const response = await server.api.inject((await createLink(home.operator)).path);
    const stylesheet = /<style>(.*)<\/style>/s.exec(response.body)![1]!;

    expect(response.headers['content-security-policy']).toContain(
      `default-src 'none'; style-src 'sha256-${hash('sha256', stylesheet, 'base64')}'; img-src data:;`,
    );
  });

  test('escapes markup in a value', async ({ server, home }) => {
    const content = createSignedContent({ 'death.place': '<b>Casa</b>' });

    expect(await readPage(server, await createLink(home.operator, 'mandate', content))).toContain(
      '&lt;b&gt;Casa&lt;/b&gt;',
    );
  });

  test("uses the home's language and time zone", async ({ server, home }) => {
    await publishRuleSet(server.database, home.id, {
      ...fixtureRuleSet,
      language: 'en',
      timeZone: 'Asia/Tokyo',
    });

    expect(await readPage(server, await createLink(home.operator))).toContain(
      '<dt>Date and time of death</dt><dd>08/01/2027 at 06:40</dd>',
    );
  });

  test('omits the cause of death from the declaration', async ({ server, home }) => {
    const content = createSignedContent({ 'death.causeCategory': 'accident' });

    expect(
      await readPage(server, await createLink(home.operator, 'death_declaration', content)),
    ).not.toContain('Incidente');
  });

  test("has a widow's married name, age, photo and funeral on the notice", async ({
    server,
    home,
  }) => {
    const content = createSignedContent({
      ...scheduledFuneral,
      'deceased.maritalStatus': 'widowed',
      'deceased.spouseName': 'Carlo De Luca',
    });

    const page = await readPage(
      server,
      await createLink(home.operator, 'death_notice', addPhoto(content)),
    );

    expect(page).toContain('ved. De Luca');
    expect(page).toContain('di anni 95');
    expect(page).toContain(mediaBytes.photo.toString('base64'));
    expect(page).toMatch(/lunedì\s11\sgennaio alle ore 15:00/);
  });
});

describe('a signature', () => {
  test('follows the statement as it was signed, after an office change', async ({
    server,
    home,
  }) => {
    const link = await createLink(home.operator);
    await changeAtOffice(server, link.remoteId, { funeral: { disposition: 'cremation' } });

    expect(await readPage(server, link)).toMatch(
      /<blockquote lang="en">.*funeral and burial of Rosa Bellini.*<\/blockquote>.*<img/,
    );
  });

  test("keeps the signer's name when the office replaces the principal", async ({
    server,
    home,
  }) => {
    const link = await createLink(home.operator);
    await changeAtOffice(server, link.remoteId, { principal: { firstName: 'Elena' } });

    expect(await readPage(server, link)).toContain('<figcaption>Marco Ferrante');
  });

  test('is not printed once it is outdated', async ({ server, home }) => {
    const member = createFamilyMember();
    const signed = addSignature({ ...createSignedContent(), familyMembers: [member] }, member.id);
    const content = { ...signed, familyMembers: [{ ...member, name: 'Paola Ferrante' }] };

    expect(
      countSignatures(await readPage(server, await createLink(home.operator, 'mandate', content))),
    ).toBe(1);
  });

  test.for<DocumentKind>(['death_declaration', 'burial_request', 'death_notice'])(
    'is not printed on the %s',
    async (kind, { server, home }) => {
      const link = await createLink(home.operator, kind, createSignedContent(scheduledFuneral));

      expect(countSignatures(await readPage(server, link))).toBe(0);
    },
  );

  test('is on the cremation request only for a nearest relative', async ({ server, home }) => {
    const inLaw = createFamilyMember({ relationship: 'in_law' });
    const content = addSignature(
      { ...createSignedContent(cremation), familyMembers: [inLaw] },
      inLaw.id,
    );

    expect(
      countSignatures(
        await readPage(server, await createLink(home.operator, 'cremation_request', content)),
      ),
    ).toBe(1);
  });

  test('made for a burial is not printed on a later cremation request', async ({
    server,
    home,
  }) => {
    const { remoteId } = await createService(home.operator);
    await changeAtOffice(server, remoteId, {
      principal: { isNearestRelative: true },
      funeral: { disposition: 'cremation' },
    });

    const page = await readPage(
      server,
      readSuccessBody(await requestLink(home.operator, remoteId, 'cremation_request')),
    );

    expect(page).toContain('desiderava la cremazione');
    expect(countSignatures(page)).toBe(0);
  });
});
