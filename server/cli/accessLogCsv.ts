import type { Database } from '../db/database';
import type { Home } from './lookups';
import { formatLocalTime } from './terminalOutput';

const BATCH_SIZE = 2000;
/** Without it, Excel reads a UTF-8 file in the system's legacy code page. */
const BYTE_ORDER_MARK = '\uFEFF';
/** Also after a delimiter, where a spreadsheet that expects the other one would start a cell. */
const FORMULA_START_PATTERN = /(^|[,;\t\r\n])(?=[\s"]*[=+\-@])/g;

const columnNames = [
  'local_time',
  'server_time',
  'device_time',
  'reference',
  'draft_id',
  'action',
  'changed_fields',
  'source',
  'user_email',
  'user_name',
];

interface AccessLogFilter {
  home: Home;
  serviceId?: string;
  /** Inclusive. */
  start?: Date;
  /** Exclusive. */
  end?: Date;
}

function formatCsvLine(cells: string[], delimiter: string): string {
  const quotedCells = cells
    .map((cell) => cell.replace(FORMULA_START_PATTERN, "$1'"))
    .map((cell) => `"${cell.replaceAll('"', '""')}"`);
  return `${quotedCells.join(delimiter)}\r\n`;
}

function getSource(entry: { deviceEntryId: string | null; email: string | null }): string {
  if (entry.deviceEntryId) return 'device';
  return entry.email ? 'server' : 'office';
}

async function readBatch(
  database: Database,
  { home, serviceId, start, end }: AccessLogFilter,
  afterId: string,
): Promise<{ id: string; cells: string[] }[]> {
  let query = database
    .selectFrom('auditLog as entry')
    .leftJoin('users', 'users.id', 'entry.userId')
    // An entry made on a draft names only its localId.
    .leftJoin('services as draftService', (join) =>
      join
        .onRef('draftService.localId', '=', 'entry.localId')
        .on('draftService.homeId', '=', home.id),
    )
    .leftJoin('services', (join) =>
      join.on('services.id', '=', ({ fn }) => fn.coalesce('entry.serviceId', 'draftService.id')),
    )
    .selectAll('entry')
    .select(['services.reference', 'email', 'displayName'])
    .where('entry.homeId', '=', home.id)
    .where('entry.id', '>', afterId);
  if (serviceId) query = query.where('services.id', '=', serviceId);
  if (start) query = query.where('serverTime', '>=', start);
  if (end) query = query.where('serverTime', '<', end);

  const entries = await query.orderBy('entry.id').limit(BATCH_SIZE).execute();
  return entries.map((entry) => ({
    id: entry.id,
    cells: [
      formatLocalTime(entry.serverTime, home.ruleSet.timeZone),
      entry.serverTime.toISOString(),
      entry.deviceTime?.toISOString() ?? '',
      entry.reference ?? '',
      entry.localId ?? '',
      entry.action,
      entry.changedFields.join(' '),
      getSource(entry),
      entry.email ?? '',
      entry.displayName ?? '',
    ],
  }));
}

/** Yields the file in parts, oldest entry first, with one batch in memory at a time. */
export async function* generateAccessLogCsv(
  database: Database,
  filter: AccessLogFilter,
  delimiter: string,
): AsyncGenerator<string> {
  yield BYTE_ORDER_MARK + formatCsvLine(columnNames, delimiter);
  let lastId: string | undefined = '0';
  while (lastId !== undefined) {
    const rows = await readBatch(database, filter, lastId);
    yield rows.map(({ cells }) => formatCsvLine(cells, delimiter)).join('');
    lastId = rows.at(-1)?.id;
  }
}
