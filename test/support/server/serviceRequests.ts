import { equal } from 'node:assert/strict';
import { randomBytes, randomUUID } from 'node:crypto';
import type { LightMyRequestResponse } from 'fastify';
import type { AccessLogEntry } from '@/shared/contract/accessLog';
import type { OfficeCopy, Receipt, SubmitServiceRequest } from '@/shared/contract/services';
import { mediaFormats, type MediaKind } from '@/shared/model/media';
import { listMediaReferences, type ServiceContent } from '@/shared/model/serviceContent';
import {
  computeSha256,
  createSignedContent,
  FIXTURE_NOW,
  signaturePng,
} from '../fixtures/serviceFixtures';
import type { TestCaller } from './testHome';

/** Returns random bytes that start as a JPEG does. */
export function createJpegBytes(byteCount: number) {
  return Buffer.concat([Buffer.from('ffd8ff', 'hex'), randomBytes(byteCount)], byteCount);
}

export const mediaBytes: Record<MediaKind, Buffer> = {
  photo: createJpegBytes(1000),
  signature: Buffer.from(signaturePng),
};

export function addPhoto(content: ServiceContent): ServiceContent {
  const sha256 = computeSha256(mediaBytes.photo);
  return { ...content, photo: { id: randomUUID(), sha256, remoteKey: null, width: 4, height: 3 } };
}

export function readSuccessBody<Body>(response: LightMyRequestResponse): Body {
  equal(response.statusCode, 200, `Expected status 200: body=${response.body}`);
  return response.json<Body>();
}

export function putMedia(
  caller: TestCaller,
  kind: MediaKind,
  upload: { localId?: string; mediaId?: string; bytes?: Buffer; sha256?: string } = {},
) {
  const { localId = randomUUID(), mediaId = randomUUID(), bytes = mediaBytes[kind] } = upload;
  return caller.sendRequest({
    method: 'PUT',
    url: `/media/${localId}/${kind}`,
    query: { mediaId, sha256: upload.sha256 ?? computeSha256(bytes) },
    headers: { 'content-type': mediaFormats[kind].contentType },
    body: bytes,
  });
}

/** Uploads each image that has no `remoteKey`, as the app does, and returns the body to post. */
export async function prepareSubmission(
  caller: TestCaller,
  overrides: Partial<SubmitServiceRequest> = {},
): Promise<SubmitServiceRequest> {
  const localId = overrides.localId ?? randomUUID();
  const content = structuredClone(overrides.content ?? createSignedContent());
  for (const { kind, reference } of listMediaReferences(content)) {
    if (reference.remoteKey !== null) continue;
    const response = await putMedia(caller, kind, { localId, mediaId: reference.id });
    reference.remoteKey = readSuccessBody<{ remoteKey: string }>(response).remoteKey;
  }
  return {
    submissionId: randomUUID(),
    remoteId: null,
    baseVersion: null,
    submittedAt: FIXTURE_NOW.toISOString(),
    ruleOutcomes: [],
    accessLog: [],
    ...overrides,
    localId,
    content,
  };
}

export function prepareEdit(caller: TestCaller, base: OfficeCopy, content = base.content) {
  return prepareSubmission(caller, { remoteId: base.remoteId, baseVersion: base.version, content });
}

export function postSubmission(caller: TestCaller, body: object, language = 'en') {
  const headers = { 'accept-language': language };
  return caller.sendRequest({ method: 'POST', url: '/services', headers, body });
}

/** Sends a new service, which is then assigned to `caller`, and returns what the office holds. */
export async function createService(
  caller: TestCaller,
  content = createSignedContent(),
): Promise<OfficeCopy> {
  const submission = await prepareSubmission(caller, { content });
  const receipt = readSuccessBody<Receipt>(await postSubmission(caller, submission));
  const { remoteId, reference, version, receivedAt: updatedAt } = receipt;
  return {
    remoteId,
    reference,
    version,
    updatedAt,
    homeId: caller.homeId,
    content: submission.content,
  };
}

export function createAccessLogEntry(
  homeId: string,
  overrides: Partial<AccessLogEntry> = {},
): AccessLogEntry {
  return {
    id: randomUUID(),
    homeId,
    localId: randomUUID(),
    remoteId: null,
    action: 'open',
    changedFields: [],
    occurredAt: FIXTURE_NOW.toISOString(),
    ...overrides,
  };
}
