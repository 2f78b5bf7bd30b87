import { orderBy } from 'es-toolkit/array';
import type { ServicePage } from '@/shared/contract/services';
import { type DisplayStatus, serviceStatusSchema, type ServiceStatus } from '@/shared/model/status';
import type { WizardStep } from '@/shared/model/steps';
import { buildSearchText, splitSearchTerms } from '@/shared/text/searchText';
import type { RepositoryDependencies } from './repositoryDependencies';
import type { Sql } from './sql';

export const serviceFilters = ['draft', 'to_send', 'to_correct', 'sent', 'office'] as const;
export type ServiceFilter = (typeof serviceFilters)[number];

export interface ServiceListQuery {
  homeId: string;
  search: string;
  filter: ServiceFilter | null;
  limit: number;
}

export interface ServiceListRow {
  /** The `remoteId` of a sent or office service, and the `localId` of any other. */
  id: string;
  status: DisplayStatus;
  displayName: string;
  reference: string | null;
  currentStep: WizardStep;
  updatedAt: string;
}

export interface ServiceListRepository {
  /** Returns local and office services, each once, the most recently updated first. */
  listServices(query: ServiceListQuery): Promise<ServiceListRow[]>;
  savePage(homeId: string, page: ServicePage): Promise<void>;
  /** Saves the first unfiltered page, and deletes the rows of its period that it no longer has. */
  replaceFirstPage(homeId: string, page: ServicePage): Promise<void>;
}

function listFilterStatuses(filter: ServiceFilter | null): DisplayStatus[] {
  if (filter === null) return [...serviceStatusSchema.options, 'office'];
  return filter === 'to_send' ? ['to_send', 'sending'] : [filter];
}

/** `instr` has no wildcards, so a `%` or `_` in a term stays text. */
function buildTermConditions(textExpression: string, terms: string[]): string {
  return terms.map(() => `AND instr(${textExpression}, ?)`).join(' ');
}

/** A sent service takes its name from the office, which may have corrected it since. */
function selectLocalRows(
  sql: Sql,
  status: ServiceStatus,
  { homeId, search, limit }: ServiceListQuery,
): Promise<ServiceListRow[]> {
  const terms = splitSearchTerms(search);
  return sql.all(
    `SELECT iif(status = 'sent', local.remote_id, local.local_id) AS id, status, local.reference,
       coalesce(office.deceased_name, display_name) AS displayName,
       current_step AS currentStep, local.updated_at AS updatedAt
     FROM services AS local
     LEFT JOIN office_services AS office ON status = 'sent' AND office.remote_id = local.remote_id
     WHERE local.home_id = ? AND status = ?
       ${buildTermConditions('coalesce(office.search_text, local.search_text)', terms)}
     ORDER BY local.updated_at DESC LIMIT ?`,
    [homeId, status, ...terms, limit],
  );
}

/**
 * Leaves out the services that have a local record. After a lost receipt, that record has no
 * `remoteId` until the retry, so it is matched by the `localId` that created the service.
 */
function selectOfficeRows(
  sql: Sql,
  { homeId, search, limit }: ServiceListQuery,
): Promise<ServiceListRow[]> {
  const terms = splitSearchTerms(search);
  return sql.all(
    `SELECT remote_id AS id, 'office' AS status, reference, deceased_name AS displayName,
       'summary' AS currentStep, updated_at AS updatedAt
     FROM office_services AS office
     WHERE home_id = ? ${buildTermConditions('search_text', terms)}
       AND NOT EXISTS (SELECT 1 FROM services WHERE services.remote_id = office.remote_id)
       AND NOT EXISTS (SELECT 1 FROM services WHERE services.local_id = office.local_id)
     ORDER BY updated_at DESC LIMIT ?`,
    [homeId, ...terms, limit],
  );
}

export function createServiceListRepository({
  database,
  clock,
}: RepositoryDependencies): ServiceListRepository {
  async function savePage(sql: Sql, homeId: string, { items }: ServicePage): Promise<void> {
    const rows = items.map((item) => ({
      ...item,
      searchText: buildSearchText(item.deceasedName, item.reference),
    }));
    await sql.run(
      `REPLACE INTO office_services
         (home_id, fetched_at, remote_id, local_id, reference, deceased_name, search_text, updated_at)
       SELECT ?, ?, value ->> 'remoteId', value ->> 'localId', value ->> 'reference',
         value ->> 'deceasedName', value ->> 'searchText', value ->> 'updatedAt'
       FROM json_each(?)`,
      [homeId, clock.now().toISOString(), JSON.stringify(rows)],
    );
    // The list orders sent services by the index on this column, so it is updated, not joined.
    await sql.run(
      `UPDATE services SET updated_at = value ->> 'updatedAt' FROM json_each(?)
       WHERE remote_id = value ->> 'remoteId' AND status = 'sent'
         AND updated_at < value ->> 'updatedAt'`,
      [JSON.stringify(items)],
    );
  }

  return {
    // One query for each status reads at most `limit` rows in index order, whatever the row count.
    listServices: (query) =>
      database.read(async (sql) => {
        const rows: ServiceListRow[] = [];
        for (const status of listFilterStatuses(query.filter)) {
          const statusRows =
            status === 'office'
              ? selectOfficeRows(sql, query)
              : selectLocalRows(sql, status, query);
          rows.push(...(await statusRows));
        }
        return orderBy(rows, ['updatedAt'], ['desc']).slice(0, query.limit);
      }),

    savePage: (homeId, page) => database.write('cache', (sql) => savePage(sql, homeId, page)),

    replaceFirstPage: (homeId, page) =>
      database.write('cache', async (sql) => {
        const oldestItem = page.nextCursor === null ? undefined : page.items.at(-1);
        await sql.run('DELETE FROM office_services WHERE home_id = ? AND updated_at > ?', [
          homeId,
          oldestItem?.updatedAt ?? '',
        ]);
        await savePage(sql, homeId, page);
      }),
  };
}
