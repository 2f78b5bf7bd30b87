import type { SelectQueryBuilder } from 'kysely';
import type { User } from '@/shared/model/user';
import type { Database } from '../db/database';
import type { Tables } from '../db/tables';
import { HttpError } from '../http/httpError';

export type ServiceQuery = SelectQueryBuilder<Tables, 'services', object>;

export function assertHomeMember(user: User, homeId: string): void {
  if (!user.homeIds.includes(homeId)) throw new HttpError('home_forbidden');
}

/**
 * The one access rule of lists, the schedule, services, media and documents. An owner sees every
 * service of the home, an operator those assigned to them, and nobody another home's.
 */
export function selectAccessibleServices(
  database: Database,
  user: User,
  homeId: string,
): ServiceQuery {
  assertHomeMember(user, homeId);
  const homeServices = database.selectFrom('services').where('services.homeId', '=', homeId);
  if (user.role === 'owner') return homeServices;
  return homeServices.where('services.id', 'in', ({ selectFrom }) =>
    selectFrom('assignments').select('serviceId').where('userId', '=', user.id),
  );
}
