import { sql } from 'kysely';
import { z } from 'zod';
import type { ServicePage, ServiceSummary } from '@/shared/contract/services';
import { idSchema, instantSchema } from '@/shared/model/primitives';
import { splitSearchTerms } from '@/shared/text/searchText';
import type { ServiceQuery } from '../auth/access';
import { HttpError } from '../http/httpError';

const CURSOR_SEPARATOR = '_';
const cursorSchema = z.tuple([instantSchema, idSchema]);

function formatCursor({ updatedAt, remoteId }: ServiceSummary): string {
  return [updatedAt, remoteId].join(CURSOR_SEPARATOR);
}

function filterAfterCursor(services: ServiceQuery, cursor: string): ServiceQuery {
  const position = cursorSchema.safeParse(cursor.split(CURSOR_SEPARATOR)).data;
  if (!position) throw new HttpError('invalid_request', { detail: 'querystring.cursor' });
  const [updatedAt, remoteId] = position;
  return services.where(sql<boolean>`(updated_at, id) < (${new Date(updatedAt)}, ${remoteId})`);
}

function filterByTerm(services: ServiceQuery, term: string): ServiceQuery {
  const escapedTerm = term.replace(/[\\%_]/g, '\\$&');
  return services.where('searchText', 'like', `%${escapedTerm}%`);
}

/** Returns one page of `services`, most recently updated first. */
export async function listServices(
  services: ServiceQuery,
  { search = '', cursor, limit }: { search?: string; cursor?: string; limit: number },
): Promise<ServicePage> {
  const matches = splitSearchTerms(search).reduce(filterByTerm, services);
  const rows = await (cursor ? filterAfterCursor(matches, cursor) : matches)
    .select(['id as remoteId', 'localId', 'reference', 'version', 'updatedAt', 'deceasedName'])
    .orderBy('updatedAt', 'desc')
    .orderBy('id', 'desc')
    // The extra row tells whether another page follows.
    .limit(limit + 1)
    .execute();
  const items = rows
    .slice(0, limit)
    .map((row) => ({ ...row, updatedAt: row.updatedAt.toISOString() }));
  const lastItem = items.at(-1);
  return { items, nextCursor: lastItem && rows.length > limit ? formatCursor(lastItem) : null };
}
