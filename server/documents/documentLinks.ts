import { addMinutes } from 'date-fns/addMinutes';
import type { DocumentKind } from '@/shared/contract/documents';
import type { OfficeCopy } from '@/shared/contract/services';
import type { Database } from '../db/database';
import type { Tables } from '../db/tables';
import { computeSha256, createRandomToken } from '../hashing';
import { HttpError } from '../http/httpError';
import { assertDocumentApplies } from './documentKinds';

export const LINK_LIFETIME_MINUTES = 5;

interface LinkRequest {
  copy: OfficeCopy;
  kind: DocumentKind;
  /** The session whose access the link uses. Null for a link that the office creates. */
  sessionId: string | null;
}

/** A browser sends no access token, so the path of the link holds a token of its own. */
export async function createDocumentLink(
  database: Database,
  { copy, kind, sessionId }: LinkRequest,
  now: Date,
): Promise<{ path: string; expiresAt: string }> {
  assertDocumentApplies(copy.content, kind);
  const token = createRandomToken();
  const expiresAt = addMinutes(now, LINK_LIFETIME_MINUTES);
  await database
    .insertInto('documentLinks')
    .values({
      tokenHash: computeSha256(token),
      homeId: copy.homeId,
      serviceId: copy.remoteId,
      kind,
      sessionId,
      expiresAt,
    })
    .execute();
  return { path: `/documents/${token}`, expiresAt: expiresAt.toISOString() };
}

export function getDocumentLink(
  database: Database,
  token: string,
  now: Date,
): Promise<Tables['documentLinks']> {
  return database
    .selectFrom('documentLinks')
    .selectAll()
    .where('tokenHash', '=', computeSha256(token))
    .where('expiresAt', '>', now)
    .executeTakeFirstOrThrow(() => new HttpError('not_found', { detail: 'token' }));
}

export async function deleteExpiredDocumentLinks(database: Database, now: Date): Promise<void> {
  await database.deleteFrom('documentLinks').where('expiresAt', '<=', now).execute();
}
