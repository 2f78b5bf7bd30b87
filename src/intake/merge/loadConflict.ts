import type { OfficeCopies } from '@/cache/officeCopies';
import type { StoredService } from '@/db/serviceRecord';
import type { ServiceRepository } from '@/db/serviceRepository';
import type { OfficeCopy } from '@/shared/contract/services';
import type { ServiceDraft } from '@/shared/model/serviceDraft';

/** A service that was "Changed at office", with the version that the office has now. */
export interface Conflict {
  service: StoredService;
  draft: ServiceDraft;
  officeCopy: OfficeCopy;
}

export type ConflictResult =
  | { kind: 'available'; conflict: Conflict }
  | { kind: 'offline' | 'gone' | 'resolved' | 'otherEdit' };

export async function loadConflict(
  localId: string,
  { services, officeCopies }: { services: ServiceRepository; officeCopies: OfficeCopies },
): Promise<ConflictResult> {
  const service = await services.loadService(localId);
  if (!service?.draft || !service.conflictRemoteId) return { kind: 'resolved' };

  // A new service can turn out to be an office service that the user has since started to edit.
  const holder = await services.findByRemoteId(service.conflictRemoteId);
  if (holder && holder.localId !== localId && holder.status !== 'sent')
    return { kind: 'otherEdit' };

  const result = await officeCopies.download(service.homeId, service.conflictRemoteId);
  if (result.kind !== 'available') return result;
  return {
    kind: 'available',
    conflict: { service, draft: service.draft, officeCopy: result.copy },
  };
}
