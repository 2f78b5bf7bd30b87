import { pick } from 'es-toolkit/object';
import { type QueryCreator, sql } from 'kysely';
import type { ServiceContent } from '@/shared/model/serviceContent';
import type { Database } from '../db/database';
import { type Placeholders, prepareQuery } from '../db/prepareQuery';
import type { ServiceTable, Tables } from '../db/tables';

// Each write is one statement, so that the home's counter is locked only from it to the commit.

/** The columns of `services` that each version replaces. */
type VersionColumns = Omit<ServiceTable, 'id' | 'homeId' | 'localId' | 'reference' | 'searchText'>;

export interface VersionValues extends VersionColumns {
  serviceId: string;
  homeId: string;
  content: ServiceContent;
  remoteKeys: string[];
  changedFields: string[];
  authorId: string | null;
  submissionId: string | null;
  deviceTime: Date | null;
}

function pickVersionColumns(values: Placeholders<VersionColumns>): Placeholders<VersionColumns> {
  return pick(values, [
    'version',
    'deceasedName',
    'foldedName',
    'birthDate',
    'taxCode',
    'transferAt',
    'transferPlace',
    'funeralAt',
    'funeralPlace',
    'updatedAt',
  ]);
}

/** Starts a statement that stores the content, attaches its uploads and appends the audit entry. */
function buildVersionWrites(
  database: Database,
  values: Placeholders<VersionValues>,
  action: 'create' | 'change',
): QueryCreator<Tables> {
  const { serviceId, homeId, version, content, authorId, submissionId, updatedAt } = values;
  return database
    .with('newVersion', (query) =>
      query
        .insertInto('serviceVersions')
        .values({ serviceId, version, content, authorId, submissionId, createdAt: updatedAt }),
    )
    .with('attachedMedia', (query) =>
      query
        .updateTable('media')
        .set({ serviceId })
        .where('remoteKey', '=', database.fn.any(values.remoteKeys))
        .where('serviceId', 'is', null),
    )
    .with('auditEntry', (query) =>
      query.insertInto('auditLog').values({
        homeId,
        serviceId,
        userId: authorId,
        action,
        changedFields: values.changedFields,
        deviceTime: values.deviceTime,
        serverTime: updatedAt,
      }),
    );
}

/** Returns the home's next reference in `year`. Unlike a sequence, the counter leaves no gaps. */
export const insertFirstVersion = prepareQuery(
  (
    database,
    values: Placeholders<VersionValues & { authorId: string; localId: string; year: number }>,
  ) => {
    const { serviceId, homeId, localId, authorId, year } = values;
    return buildVersionWrites(database, values, 'create')
      .with('counter', (query) =>
        query
          .insertInto('referenceCounters')
          .values({ homeId, year, lastNumber: 1 })
          .onConflict((conflict) =>
            conflict
              .columns(['homeId', 'year'])
              .doUpdateSet({ lastNumber: sql`reference_counters.last_number + 1` }),
          )
          .returning(
            sql<string>`year || '-' || to_char(last_number, 'FM999990000')`.as('reference'),
          ),
      )
      .with('newAssignment', (query) =>
        query.insertInto('assignments').values({ serviceId, userId: authorId }),
      )
      .insertInto('services')
      .values(({ selectFrom }) => ({
        ...pickVersionColumns(values),
        id: serviceId,
        homeId,
        localId,
        reference: selectFrom('counter').select('counter.reference'),
      }))
      .returning('reference');
  },
);

export const insertNextVersion = prepareQuery((database, values: Placeholders<VersionValues>) =>
  buildVersionWrites(database, values, 'change')
    .updateTable('services')
    .set(pickVersionColumns(values))
    .where('id', '=', values.serviceId),
);
