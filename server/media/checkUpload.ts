import { HASH_MISMATCH_CODE } from '@/shared/contract/media';
import { mediaFormats, type MediaKind } from '@/shared/model/media';
import { computeSha256 } from '../hashing';
import { HttpError } from '../http/httpError';

const magicNumbers: Record<MediaKind, Buffer> = {
  photo: Buffer.from('ffd8ff', 'hex'),
  signature: Buffer.from('89504e470d0a1a0a', 'hex'),
};

/** Throws unless `bytes` arrived intact and are an image of the format and size of `kind`. */
export function checkUpload(kind: MediaKind, bytes: Uint8Array, sha256: string): void {
  const { contentType, maxBytes } = mediaFormats[kind];
  if (bytes.length > maxBytes) {
    throw new HttpError('too_large', { detail: `body: at most ${maxBytes} bytes` });
  }
  // The hash comes before the format, so that damaged bytes get the answer that is retried.
  if (computeSha256(bytes) !== sha256) {
    throw new HttpError(HASH_MISMATCH_CODE, { detail: 'sha256' });
  }
  const magicNumber = magicNumbers[kind];
  if (!magicNumber.equals(bytes.subarray(0, magicNumber.length))) {
    throw new HttpError('unsupported_type', { detail: `body: expected ${contentType}` });
  }
}
