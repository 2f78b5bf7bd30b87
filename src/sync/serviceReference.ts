import type { ServiceRecord } from '@/db/serviceRecord';

const LOCAL_REFERENCE_LENGTH = 6;

/** Returns the office's reference or, until it gives one, a short local one. */
export function getServiceReference({
  reference,
  localId,
}: Pick<ServiceRecord, 'reference' | 'localId'>): string {
  return reference ?? localId.slice(0, LOCAL_REFERENCE_LENGTH).toUpperCase();
}
