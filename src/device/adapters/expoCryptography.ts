import { CryptoDigestAlgorithm, digest, getRandomBytesAsync, randomUUID } from 'expo-crypto';
import type { Cryptography } from '../cryptography';

export const expoCryptography: Cryptography = {
  // The synchronous getRandomBytes falls back to Math.random in a development build.
  getRandomBytes: getRandomBytesAsync,
  createUuid: randomUUID,
  computeSha256: async (bytes) =>
    new Uint8Array(await digest(CryptoDigestAlgorithm.SHA256, bytes as Uint8Array<ArrayBuffer>)),
};
