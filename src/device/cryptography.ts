export interface Cryptography {
  /** Returns bytes from the system's secure generator, fit for a key. */
  getRandomBytes(byteCount: number): Promise<Uint8Array>;
  createUuid(): string;
  computeSha256(bytes: Uint8Array): Promise<Uint8Array>;
}
