import { compact } from 'es-toolkit/array';
import { sql } from 'kysely';
import type { Database } from '../db/database';
import { type Placeholders, prepareQuery } from '../db/prepareQuery';
import { getDeceasedIdentity } from '../services/deceasedIdentity';
import type { ReceivedSubmission } from './receivedSubmission';

const acquireLocks = prepareQuery(
  (_database, { keys }: Placeholders<{ keys: string[] }>) => sql`
    SELECT pg_advisory_xact_lock(hashtextextended(lower(key), 0)) FROM unnest(${keys}::text[]) key`,
);

/**
 * Makes submissions that share a unique key run one after the other, across instances, so that
 * the later one sees what the earlier one stored. A row lock cannot cover a row that is not there.
 * Every transaction locks the kinds of key in this order, which prevents a deadlock.
 */
export async function lockUniqueKeys(
  transaction: Database,
  { submissionId, localId, homeId, content }: ReceivedSubmission,
): Promise<void> {
  const { taxCode, birthDate, foldedName } = getDeceasedIdentity(content);
  const keys = compact([
    `submission ${submissionId}`,
    `local ${localId}`,
    taxCode && `tax code ${homeId} ${taxCode}`,
    birthDate && `name ${homeId} ${birthDate} ${foldedName}`,
  ]);
  await acquireLocks(transaction, { keys });
}
