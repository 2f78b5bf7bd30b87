import { createDecipheriv } from 'node:crypto';

// SQLCipher 4: each page is AES-256-CBC and ends with its IV and an HMAC-SHA512. The file starts
// with a plaintext salt.
export const PAGE_BYTES = 4096;
const SALT_BYTES = 16;
const IV_BYTES = 16;
const HMAC_BYTES = 64;

/** Decrypts every page of a database file, free pages included, as someone with the key could. */
export function decryptPages(file: Buffer, keyHex: string) {
  const pages: Buffer[] = [];
  for (let pageStart = 0; pageStart < file.length; pageStart += PAGE_BYTES) {
    const ivStart = pageStart + PAGE_BYTES - HMAC_BYTES - IV_BYTES;
    const iv = file.subarray(ivStart, ivStart + IV_BYTES);
    const decipher = createDecipheriv('aes-256-cbc', Buffer.from(keyHex, 'hex'), iv);
    decipher.setAutoPadding(false);
    pages.push(decipher.update(file.subarray(Math.max(pageStart, SALT_BYTES), ivStart)));
  }
  return Buffer.concat(pages);
}
