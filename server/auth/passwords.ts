import { hash, verify } from '@node-rs/argon2';
import { textSchema } from '@/shared/model/primitives';

const MIN_PASSWORD_LENGTH = 10;

export const passwordSchema = textSchema.min(
  MIN_PASSWORD_LENGTH,
  `Must have at least ${MIN_PASSWORD_LENGTH} characters`,
);

/** Keyboards differ in how they encode an accented letter. */
function normalizePassword(password: string): string {
  return password.normalize('NFKC');
}

/** The library's defaults are Argon2id with OWASP's parameters. */
export function hashPassword(password: string): Promise<string> {
  return hash(normalizePassword(password));
}

/** Takes as long without a `passwordHash`, so that the duration does not reveal an account. */
export async function verifyPassword(
  password: string,
  passwordHash: string | null,
): Promise<boolean> {
  if (passwordHash !== null) return verify(passwordHash, normalizePassword(password));
  await hashPassword(password);
  return false;
}
