import { createHmac, hash, randomBytes } from 'node:crypto';

const TOKEN_BYTE_COUNT = 32;

export function createRandomToken(): string {
  return randomBytes(TOKEN_BYTE_COUNT).toString('base64url');
}

export function computeSha256(data: string | Uint8Array): string {
  return hash('sha256', data);
}

/** `purpose` keeps the hashes of one use of `secret` from being valid for another. */
export function computeKeyedHash(secret: string, purpose: string, value: string): string {
  return createHmac('sha256', secret).update(`${purpose}:${value}`).digest('base64url');
}
