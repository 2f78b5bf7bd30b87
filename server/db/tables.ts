import type { Generated, GeneratedAlways } from 'kysely';
import type { DocumentKind } from '@/shared/contract/documents';
import type { MediaKind } from '@/shared/model/media';
import type { ServiceContent } from '@/shared/model/serviceContent';
import type { Role } from '@/shared/model/user';
import type { RuleSet } from '@/shared/rules/ruleSet';

// Queries use these camelCase names, and PostgreSQL has the same names in snake_case.

interface HomeTable {
  id: Generated<string>;
  name: string;
  ruleSet: RuleSet;
}

interface UserTable {
  id: Generated<string>;
  email: string;
  displayName: string;
  role: Role;
  /** Null for a user who has only single sign-on. */
  passwordHash: string | null;
  isDisabled: Generated<boolean>;
}

interface MembershipTable {
  userId: string;
  homeId: string;
}

interface SessionTable {
  id: Generated<string>;
  userId: string;
  tokenHash: string;
  previousTokenHash: string | null;
  refreshedAt: Date;
}

interface LoginCounterTable {
  keyHash: string;
  attemptCount: number;
  windowStartedAt: Date;
  hasSucceeded: Generated<boolean>;
}

interface ReferenceCounterTable {
  homeId: string;
  year: number;
  lastNumber: number;
}

/** What lists and the schedule need of the current version. The content is in `serviceVersions`. */
export interface ServiceTable {
  id: Generated<string>;
  homeId: string;
  localId: string;
  reference: string;
  version: number;
  deceasedName: string;
  /** With `birthDate` and `taxCode`, identifies the deceased. */
  foldedName: string;
  birthDate: string | null;
  taxCode: string | null;
  searchText: GeneratedAlways<string>;
  transferAt: Date | null;
  transferPlace: string;
  funeralAt: Date | null;
  funeralPlace: string;
  updatedAt: Date;
}

/** Append-only. A row is also the receipt of the submission that created it. */
interface ServiceVersionTable {
  serviceId: string;
  version: number;
  content: ServiceContent;
  /** With `submissionId`, null for a change made by the office. */
  authorId: string | null;
  submissionId: string | null;
  createdAt: Date;
}

interface AssignmentTable {
  userId: string;
  serviceId: string;
}

interface MediaTable {
  remoteKey: Generated<string>;
  homeId: string;
  localId: string;
  mediaId: string;
  kind: MediaKind;
  sha256: string;
  bytes: Buffer;
  uploaderId: string;
  uploadedAt: Date;
  /** Null until an accepted submission refers to the upload. */
  serviceId: string | null;
}

/** Append-only. It holds field names and no field values. */
export interface AuditLogTable {
  id: Generated<string>;
  homeId: string;
  serviceId: string | null;
  /** Identifies a draft that had no `serviceId` when the device logged it. */
  localId: string | null;
  /** Null for an action of the office. */
  userId: string | null;
  action: 'create' | 'change' | 'assign' | 'open' | 'download' | 'open_media' | 'open_document';
  changedFields: Generated<string[]>;
  /** Set for an entry that a device buffered and uploaded. */
  deviceEntryId: string | null;
  deviceTime: Date | null;
  serverTime: Date;
}

interface SsoCodeTable {
  codeHash: string;
  codeChallenge: string;
  userId: string;
  expiresAt: Date;
}

interface DocumentLinkTable {
  tokenHash: string;
  homeId: string;
  serviceId: string;
  kind: DocumentKind;
  /** Null for a link that the office created. */
  sessionId: string | null;
  expiresAt: Date;
}

export interface Tables {
  homes: HomeTable;
  users: UserTable;
  memberships: MembershipTable;
  /** Grants no access. It lets a device upload the access log that it buffered until then. */
  formerMemberships: MembershipTable;
  sessions: SessionTable;
  loginCounters: LoginCounterTable;
  referenceCounters: ReferenceCounterTable;
  services: ServiceTable;
  serviceVersions: ServiceVersionTable;
  assignments: AssignmentTable;
  media: MediaTable;
  auditLog: AuditLogTable;
  ssoCodes: SsoCodeTable;
  documentLinks: DocumentLinkTable;
}
