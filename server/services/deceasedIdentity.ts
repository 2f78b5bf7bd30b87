import { formatFullName, type ServiceContent } from '@/shared/model/serviceContent';
import { normalizeTaxCode } from '@/shared/rules/taxCode';
import { foldText } from '@/shared/text/searchText';
import type { Database } from '../db/database';

/** Identifies a person by tax code or else by name and birth date. Null when neither is known. */
export function getDeceasedKey({ deceased }: ServiceContent): string | null {
  if (deceased.taxCode !== '') return normalizeTaxCode(deceased.taxCode);
  const name = foldText(formatFullName(deceased));
  return name !== '' && deceased.birthDate !== null ? `${deceased.birthDate} ${name}` : null;
}

/** Returns the reference of the home's service, other than `remoteId`, for the same deceased. */
export async function findDuplicateReference(
  database: Database,
  service: { homeId: string; remoteId: string | null; content: ServiceContent },
): Promise<string | undefined> {
  const duplicate = await database
    .selectFrom('services')
    .select('reference')
    .where('homeId', '=', service.homeId)
    .where('deceasedKey', '=', getDeceasedKey(service.content))
    .where('id', 'is distinct from', service.remoteId)
    .executeTakeFirst();
  return duplicate?.reference;
}
