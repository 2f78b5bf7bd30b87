import { invariant } from 'es-toolkit/util';
import { type RawBuilder, type SelectQueryBuilder, sql } from 'kysely';
import { jsonBuildObject } from 'kysely/helpers/postgres';
import type { Receipt } from '@/shared/contract/services';
import type { RuleSet } from '@/shared/rules/ruleSet';
import type { Database } from '../db/database';
import { type Placeholders, prepareQuery } from '../db/prepareQuery';
import type { Tables } from '../db/tables';
import {
  type DuplicateCriteria,
  getDeceasedIdentity,
  selectDuplicateReference,
} from '../services/deceasedIdentity';
import { listImages } from './listImages';
import type { ReceivedSubmission } from './receivedSubmission';

/** What the database holds that decides the outcome of a submission. */
export interface StoredState {
  /** Set when this user's `submissionId` is already accepted. */
  receipt: Receipt | null;
  /** The service that this `localId` has already created. */
  createdRemoteId: string | null;
  /** Usable only after the check that the user is in the home, which may not exist. */
  ruleSet: RuleSet;
  duplicateReference: string | null;
  missingMediaFields: string[];
}

interface StateCriteria extends DuplicateCriteria {
  userId: string;
  submissionId: string;
  localId: string;
  imagesJson: string;
}

function selectReceipt(
  database: Database,
  { submissionId, userId }: Placeholders<StateCriteria>,
): SelectQueryBuilder<Tables, 'serviceVersions' | 'services', { receipt: Receipt }> {
  return database
    .selectFrom('serviceVersions')
    .innerJoin('services', 'services.id', 'serviceVersions.serviceId')
    .select(({ ref }) =>
      jsonBuildObject({
        submissionId: sql<string>`${submissionId}::text`,
        remoteId: ref('id'),
        reference: ref('reference'),
        version: ref('serviceVersions.version'),
        receivedAt: sql<string>`to_char(created_at AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`,
      }).as('receipt'),
    )
    .where('submissionId', '=', submissionId)
    .where('authorId', '=', userId);
}

/**
 * A submission can use what the service already holds, and what this user uploaded for this
 * `localId` and no service holds. An image that belongs elsewhere counts as missing, which reveals
 * nothing about it. The row locks keep the uploads from expiring before they are attached.
 */
function selectMissingMediaFields(criteria: Placeholders<StateCriteria>): RawBuilder<string[]> {
  const { imagesJson, remoteId, homeId, localId, userId } = criteria;
  return sql<string[]>`array(
    SELECT field
    FROM json_to_recordset(${imagesJson})
      AS image(field text, "remoteKey" uuid, id text, kind text, sha256 text)
    WHERE NOT EXISTS (
      SELECT FROM media
      WHERE remote_key = image."remoteKey"
        AND (media_id, kind, sha256) = (image.id::uuid, image.kind, image.sha256)
        AND CASE WHEN service_id IS NULL
          THEN (home_id, local_id, uploader_id) = (${homeId}, ${localId}, ${userId})
          ELSE service_id = ${remoteId}
        END
      FOR UPDATE
    )
  )`;
}

const selectStoredState = prepareQuery((database, criteria: Placeholders<StateCriteria>) =>
  database.selectNoFrom(({ selectFrom }) => [
    selectReceipt(database, criteria).as('receipt'),
    selectFrom('services')
      .select('id')
      .where('localId', '=', criteria.localId)
      .as('createdRemoteId'),
    selectFrom('homes')
      .select('ruleSet')
      .where('id', '=', criteria.homeId)
      .$asScalar()
      .$notNull()
      .as('ruleSet'),
    selectDuplicateReference(database, criteria).as('duplicateReference'),
    selectMissingMediaFields(criteria).as('missingMediaFields'),
  ]),
);

/** Reads in one round trip, and checks no access. */
export async function readStoredState(
  transaction: Database,
  { user, submissionId, localId, homeId, remoteId, content }: ReceivedSubmission,
): Promise<StoredState> {
  const state = await selectStoredState(transaction, {
    ...getDeceasedIdentity(content),
    userId: user.id,
    submissionId,
    localId,
    homeId,
    remoteId,
    imagesJson: JSON.stringify(listImages(content)),
  });
  invariant(state, 'selectStoredState returned no row');
  return state;
}
