import type { SelectQueryBuilder } from 'kysely';
import { formatFullName, type ServiceContent } from '@/shared/model/serviceContent';
import { normalizeTaxCode } from '@/shared/rules/taxCode';
import { foldText } from '@/shared/text/searchText';
import type { Database } from '../db/database';
import type { Placeholders } from '../db/prepareQuery';
import type { ServiceTable, Tables } from '../db/tables';

type DeceasedIdentity = Pick<ServiceTable, 'foldedName' | 'birthDate' | 'taxCode'>;

export interface DuplicateCriteria extends DeceasedIdentity {
  homeId: string;
  /** The service that is being edited, which is not its own duplicate. */
  remoteId: string | null;
}

export function getDeceasedIdentity({ deceased }: ServiceContent): DeceasedIdentity {
  return {
    foldedName: foldText(formatFullName(deceased)),
    birthDate: deceased.birthDate,
    taxCode: normalizeTaxCode(deceased.taxCode) || null,
  };
}

/**
 * Selects another service of the home for the same deceased. Tax codes decide when both services
 * have one, and otherwise the name and the birth date do.
 */
export function selectDuplicateReference(
  database: Database,
  criteria: DuplicateCriteria | Placeholders<DuplicateCriteria>,
): SelectQueryBuilder<Tables, 'services', { reference: string }> {
  const otherServices = database
    .selectFrom('services')
    .select('reference')
    .where('homeId', '=', criteria.homeId)
    .where('id', 'is distinct from', criteria.remoteId);
  const namesakes = otherServices
    .where('foldedName', '=', criteria.foldedName)
    .where('birthDate', '=', criteria.birthDate)
    // The comparison is null when either tax code is.
    .where((where) => where(where.parens('taxCode', '=', criteria.taxCode), 'is', null));
  return otherServices.where('taxCode', '=', criteria.taxCode).unionAll(namesakes).limit(1);
}
