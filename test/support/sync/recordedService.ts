import { randomBytes, randomUUID } from 'node:crypto';
import set from 'es-toolkit/compat/set';
import type { NewMedia } from '@/db/mediaRepository';
import type { ServiceContent } from '@/shared/model/serviceContent';
import { PRINCIPAL_SIGNER_ID } from '@/shared/model/signature';
import {
  addSignature,
  computeSha256,
  createFamilyMember,
  createUnsignedContent,
  type FieldValues,
  signaturePng,
} from '../fixtures/serviceFixtures';
import { createJpegBytes } from '../server/serviceRequests';

/** What a visit produces: the content, and the bytes of its images. */
export interface RecordedService {
  content: ServiceContent;
  media: NewMedia[];
}

interface RecordingOptions {
  fields?: FieldValues;
  /** The principal, and then family members. */
  signerCount?: number;
  /** 0 for no photo. */
  photoByteCount?: number;
}

const SIGNATURE_BYTE_COUNT = 12_000;

function createImage(bytes: Buffer) {
  const id = randomUUID();
  return {
    media: { id, bytes: new Uint8Array(bytes) },
    reference: { id, sha256: computeSha256(bytes), remoteKey: null },
  };
}

function signService({ content, media }: RecordedService, signerId: string): RecordedService {
  const image = createImage(Buffer.concat([signaturePng, randomBytes(SIGNATURE_BYTE_COUNT)]));
  return {
    content: addSignature(content, signerId, image.reference),
    media: [...media, image.media],
  };
}

export function addSignedRelative({ content, media }: RecordedService): RecordedService {
  const member = createFamilyMember();
  const familyMembers = [...content.familyMembers, member];
  return signService({ content: { ...content, familyMembers }, media }, member.id);
}

/** Returns a valid service. Its deceased, its address and each of its images are unique. */
export function createRecordedService({
  fields,
  signerCount = 1,
  photoByteCount = 0,
}: RecordingOptions = {}): RecordedService {
  const suffix = randomBytes(6).toString('hex');
  const content = createUnsignedContent({
    'principal.address': `Via del Monte ${suffix}`,
    'deceased.lastName': `Bellini ${suffix}`,
    'deceased.taxCode': '',
    'deceased.hasNoTaxCode': true,
    ...fields,
  });
  const media: NewMedia[] = [];
  if (photoByteCount > 0) {
    const image = createImage(createJpegBytes(photoByteCount));
    content.photo = { ...image.reference, width: 1500, height: 2000 };
    media.push(image.media);
  }
  let service = signService({ content, media }, PRINCIPAL_SIGNER_ID);
  while (service.content.signatures.length < signerCount) service = addSignedRelative(service);
  return service;
}

/** Tells whether `bytes` hold the address of `service` or a fragment of one of its images. */
export function containsPersonalData(bytes: Buffer, { content, media }: RecordedService): boolean {
  // A value can span two database pages, so each image contributes two fragments.
  const fragments = media.flatMap((image) => [
    image.bytes.subarray(200, 216),
    image.bytes.subarray(-16),
  ]);
  return [Buffer.from(content.principal.address), ...fragments].some((fragment) =>
    bytes.includes(fragment as Buffer),
  );
}

/** Returns an edit of `content` that adds no image. */
export function changeFields(
  { content }: { content: ServiceContent },
  fields: FieldValues,
): RecordedService {
  const changedContent = structuredClone(content);
  for (const [path, value] of Object.entries(fields)) set(changedContent, path, value);
  return { content: changedContent, media: [] };
}
