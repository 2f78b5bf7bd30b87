import { createHash, randomBytes, randomUUID } from 'node:crypto';
import type { Cryptography } from '@/device/cryptography';

export const nodeCryptography: Cryptography = {
  getRandomBytes: async (byteCount) => new Uint8Array(randomBytes(byteCount)),
  createUuid: () => randomUUID(),
  computeSha256: async (bytes) => new Uint8Array(createHash('sha256').update(bytes).digest()),
};
