import { type SqlConnection, WrongDatabaseKeyError } from './sqlDriver';

const KEY_PATTERN = /^[0-9a-f]{64}$/i;
const BUSY_TIMEOUT_MS = 5000;
/** With the default 2 MB, each search of thousands of services decrypts their pages again. */
const PAGE_CACHE_KIB = 16_000;

/** Applies the SQLCipher key to a new connection. On failure it closes the connection. */
export async function unlockDatabase(connection: SqlConnection, keyHex: string): Promise<void> {
  try {
    await applyKey(connection, keyHex);
    // SQLCipher accepts any key, and fails only on the first read.
    await connection.get('SELECT count(*) FROM sqlite_master');
    await connection.exec(`
      PRAGMA foreign_keys = ON;
      PRAGMA secure_delete = ON;
      PRAGMA busy_timeout = ${BUSY_TIMEOUT_MS};
      PRAGMA cache_size = -${PAGE_CACHE_KIB};
    `);
  } catch (error) {
    await connection.close();
    throw String(error).includes('file is not a database') ? new WrongDatabaseKeyError() : error;
  }
}

async function applyKey(connection: SqlConnection, keyHex: string): Promise<void> {
  // A pragma takes no bound parameter, so the key is validated and then interpolated.
  if (!KEY_PATTERN.test(keyHex)) throw new Error('keyHex must be 64 hexadecimal digits');
  await connection.exec(`PRAGMA key = "x'${keyHex}'"`);

  // Plain SQLite ignores PRAGMA key and would write personal data unencrypted.
  if ((await connection.get('PRAGMA cipher_version')) === null) {
    throw new Error('PRAGMA cipher_version returned no row: this build lacks SQLCipher');
  }
}
