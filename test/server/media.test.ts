import { randomUUID } from 'node:crypto';
import { addDays } from 'date-fns/addDays';
import { describe, expect } from 'vitest';
import { MAX_PHOTO_BYTES, MAX_SIGNATURE_BYTES } from '@/shared/model/limits';
import { deleteExpiredRows } from '../../server/deleteExpiredRows';
import { UNUSED_UPLOAD_LIFETIME_DAYS } from '../../server/media/mediaStore';
import {
  addSignature,
  computeSha256,
  createFamilyMember,
  createSignedContent,
  FIXTURE_NOW,
} from '../support/fixtures/serviceFixtures';
import { serverTest as test } from '../support/server/serverTest';
import {
  addPhoto,
  createJpegBytes,
  createService,
  mediaBytes,
  postSubmission,
  prepareSubmission,
  putMedia,
  readSuccessBody,
} from '../support/server/serviceRequests';

const principalSignatureMissing = [{ field: 'signatures.principal', code: 'media_missing' }];

describe('PUT /media', () => {
  test('accepts a photo of the maximum size', async ({ home }) => {
    const bytes = createJpegBytes(MAX_PHOTO_BYTES);

    const response = await putMedia(home.operator, 'photo', { bytes });

    expect(response.json()).toEqual({
      remoteKey: expect.any(String),
      sha256: computeSha256(bytes),
    });
  });

  test('allows time for the largest photo at 200 kbit/s', ({ server }) => {
    const uploadDurationMs = (MAX_PHOTO_BYTES * 8) / 200;

    expect(server.api.server.requestTimeout).toBeGreaterThan(uploadDurationMs);
  });

  test('returns the same remoteKey for a repeated upload', async ({ home }) => {
    const upload = { localId: randomUUID(), mediaId: randomUUID() };
    const first = readSuccessBody(await putMedia(home.operator, 'signature', upload));

    expect((await putMedia(home.operator, 'signature', upload)).json()).toEqual(first);
  });

  test('never replaces the bytes of an accepted image', async ({ home }) => {
    const content = addPhoto(createSignedContent());
    const mediaId = content.photo!.id;
    const submission = await prepareSubmission(home.operator, { content });
    const { remoteId } = (await postSubmission(home.operator, submission)).json();

    const bytes = createJpegBytes(500);
    await putMedia(home.operator, 'photo', { localId: submission.localId, mediaId, bytes });

    const response = await home.owner.sendRequest({
      url: `/services/${remoteId}/media/${mediaId}`,
    });
    expect(response.rawPayload).toEqual(mediaBytes.photo);
  });

  test.for([500, 2, 0])('reports a photo truncated to %i bytes', async (byteCount, { home }) => {
    const response = await putMedia(home.operator, 'photo', {
      bytes: mediaBytes.photo.subarray(0, byteCount),
      sha256: computeSha256(mediaBytes.photo),
    });

    expect(response.statusCode).toBe(400);
    expect(response.json().code).toBe('hash_mismatch');
  });

  test.for([
    ['photo', MAX_PHOTO_BYTES],
    ['signature', MAX_SIGNATURE_BYTES],
  ] as const)('returns 413 for a %s over %i bytes', async ([kind, maxBytes], { home }) => {
    const bytes = Buffer.concat([mediaBytes[kind]], maxBytes + 1);

    expect((await putMedia(home.operator, kind, { bytes })).statusCode).toBe(413);
  });

  test('returns 415 for bytes of another format than Content-Type', async ({ home }) => {
    const response = await putMedia(home.operator, 'signature', { bytes: Buffer.from('<svg/>') });

    expect(response.statusCode).toBe(415);
    expect(response.json().detail).toContain('expected image/png');
  });
});

describe('GET /services/:remoteId/media/:mediaId', () => {
  test('returns the bytes with their type', async ({ home }) => {
    const { remoteId, content } = await createService(home.operator);

    const response = await home.operator.sendRequest({
      url: `/services/${remoteId}/media/${content.signatures[0]!.id}`,
    });

    expect(response.headers['content-type']).toBe('image/png');
    expect(response.rawPayload).toEqual(mediaBytes.signature);
  });

  test("returns 404 for another service's image", async ({ home, otherHome }) => {
    const { remoteId } = await createService(home.operator);
    const { content } = await createService(otherHome.operator);

    const response = await home.operator.sendRequest({
      url: `/services/${remoteId}/media/${content.signatures[0]!.id}`,
    });

    expect(response.statusCode).toBe(404);
  });
});

describe('the images of a submission', () => {
  test('are all required: three signers and a photo', async ({ home }) => {
    const familyMembers = [createFamilyMember(), createFamilyMember()];
    const content = familyMembers.reduce(
      (signed, member) => addSignature(signed, member.id),
      addPhoto({ ...createSignedContent(), familyMembers }),
    );
    const submission = await prepareSubmission(home.operator, { content });
    submission.content.signatures[2]!.remoteKey = null;

    const rejection = await postSubmission(home.operator, submission);
    const retry = await prepareSubmission(home.operator, submission);

    expect(rejection.json()).toMatchObject([
      { field: `signatures.${familyMembers[1]!.id}`, code: 'media_missing' },
    ]);
    expect((await postSubmission(home.operator, retry)).statusCode).toBe(200);
  });

  test('must match their SHA-256', async ({ home }) => {
    const content = addPhoto(createSignedContent());
    content.photo!.sha256 = '0'.repeat(64);
    const submission = await prepareSubmission(home.operator, { content });

    expect((await postSubmission(home.operator, submission)).json()).toMatchObject([
      { field: 'photo', step: 'deceased', code: 'media_missing' },
    ]);
  });

  test('must be of the right kind', async ({ home }) => {
    const content = addPhoto(createSignedContent());
    const submission = await prepareSubmission(home.operator, { content });
    Object.assign(submission.content.signatures[0]!, submission.content.photo);

    const response = await postSubmission(home.operator, submission);

    expect(response.json()).toMatchObject(principalSignatureMissing);
  });

  test("cannot be another user's uploads", async ({ home }) => {
    const response = await postSubmission(home.owner, await prepareSubmission(home.operator));

    expect(response.json()).toMatchObject(principalSignatureMissing);
  });

  test('cannot be uploads for another localId', async ({ home }) => {
    const submission = await prepareSubmission(home.operator);

    const response = await postSubmission(home.operator, { ...submission, localId: randomUUID() });

    expect(response.json()).toMatchObject(principalSignatureMissing);
  });

  test('cannot belong to another service', async ({ home }) => {
    const { content } = await createService(home.operator);
    content.deceased.taxCode = 'VDLTTR40A01L424X';
    const submission = await prepareSubmission(home.operator, { content });

    const response = await postSubmission(home.operator, submission);

    expect(response.json()).toMatchObject(principalSignatureMissing);
  });
});

describe('upload expiry', () => {
  const afterExpiry = addDays(FIXTURE_NOW, UNUSED_UPLOAD_LIFETIME_DAYS + 1);

  test('deletes an old upload that no service uses', async ({ server, home }) => {
    const submission = await prepareSubmission(home.operator);

    await deleteExpiredRows(server.database, afterExpiry);

    const response = await postSubmission(home.operator, submission);
    expect(response.json()).toMatchObject(principalSignatureMissing);
  });

  test('keeps a recent upload', async ({ server, home }) => {
    const submission = await prepareSubmission(home.operator);

    await deleteExpiredRows(server.database, addDays(FIXTURE_NOW, UNUSED_UPLOAD_LIFETIME_DAYS - 1));

    expect((await postSubmission(home.operator, submission)).statusCode).toBe(200);
  });

  test("keeps a service's images", async ({ server, home }) => {
    const { remoteId, content } = await createService(home.operator);

    await deleteExpiredRows(server.database, afterExpiry);

    const url = `/services/${remoteId}/media/${content.signatures[0]!.id}`;
    expect((await home.operator.sendRequest({ url })).statusCode).toBe(200);
  });
});
