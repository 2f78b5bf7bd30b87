import { sql } from 'kysely';
import type { ServiceContent } from '@/shared/model/serviceContent';
import type { Signature } from '@/shared/model/signature';
import type { Database } from '../db/database';
import type { ReceivedSubmission } from './receivedSubmission';

/** Returns the signatures of every version, newest first. */
async function listHeldSignatures(database: Database, remoteId: string): Promise<Signature[]> {
  const versions = await database
    .selectFrom('serviceVersions')
    .select(sql<Signature[]>`content -> 'signatures'`.as('signatures'))
    .where('serviceId', '=', remoteId)
    .orderBy('version', 'desc')
    .execute();
  return versions.flatMap(({ signatures }) => signatures);
}

/**
 * Returns `content` with the office's own record of each signature that any version has held. So
 * an edit can remove a signature, but cannot move it to another statement, signer or time.
 */
export async function restoreHeldSignatures(
  database: Database,
  { remoteId, content }: ReceivedSubmission,
): Promise<ServiceContent> {
  if (remoteId === null) return content;
  const heldSignatures = await listHeldSignatures(database, remoteId);
  const signatures = content.signatures.map(
    (signature) =>
      heldSignatures.find(({ id }) => id.toLowerCase() === signature.id.toLowerCase()) ?? signature,
  );
  return { ...content, signatures };
}
