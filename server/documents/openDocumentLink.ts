import type { DocumentKind } from '@/shared/contract/documents';
import type { OfficeCopy } from '@/shared/contract/services';
import { listMediaReferences } from '@/shared/model/serviceContent';
import type { User } from '@/shared/model/user';
import { appendAuditEntry } from '../audit/auditLog';
import { selectAccessibleServices } from '../auth/access';
import { findSessionUser } from '../auth/sessions';
import type { Database } from '../db/database';
import { getRuleSet } from '../homes/ruleSets';
import { HttpError } from '../http/httpError';
import { readServiceMedia } from '../media/mediaStore';
import { getOfficeCopy } from '../services/officeCopy';
import type { DocumentData } from './documentContext';
import { assertDocumentApplies, printedMediaKinds } from './documentKinds';
import { getDocumentLink } from './documentLinks';
import { renderDocument } from './renderDocument';

async function getSessionUser(database: Database, sessionId: string): Promise<User> {
  const user = await findSessionUser(database, sessionId);
  if (!user) throw new HttpError('unauthorized');
  return user;
}

async function loadImageUris(
  database: Database,
  copy: OfficeCopy,
  documentKind: DocumentKind,
): Promise<DocumentData['imageUris']> {
  const imageUris = new Map<string, string>();
  for (const { kind, reference } of listMediaReferences(copy.content)) {
    if (kind !== printedMediaKinds[documentKind]) continue;
    const { contentType, bytes } = await readServiceMedia(database, copy, reference.id);
    imageUris.set(reference.id, `data:${contentType};base64,${bytes.toString('base64')}`);
  }
  return imageUris;
}

/**
 * Returns the page of a link and logs the open. Throws an `HttpError` once the link has expired,
 * its session has ended, its user has lost access or the document no longer applies.
 */
export async function openDocumentLink(
  database: Database,
  token: string,
  now: Date,
): Promise<string> {
  const { homeId, serviceId, kind, sessionId } = await getDocumentLink(database, token, now);
  const user = sessionId === null ? null : await getSessionUser(database, sessionId);
  const services = user
    ? selectAccessibleServices(database, user, homeId)
    : database.selectFrom('services');
  const copy = await getOfficeCopy(services, serviceId);
  assertDocumentApplies(copy.content, kind);

  await appendAuditEntry(database, {
    homeId,
    serviceId,
    userId: user?.id,
    action: 'open_document',
    serverTime: now,
  });
  return renderDocument(kind, {
    reference: copy.reference,
    content: copy.content,
    ruleSet: await getRuleSet(database, homeId),
    imageUris: await loadImageUris(database, copy, kind),
    printedAt: now,
  });
}
