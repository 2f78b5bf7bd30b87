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
  const { homeId, conflictRemoteId } = (await services.loadService(localId)) ?? {};
  if (!homeId || !conflictRemoteId) return { kind: 'resolved' };

  // A new service can turn out to be an office service that the user has since started to edit.
  const otherRecord = await services.findByRemoteId(conflictRemoteId);
  if (otherRecord && otherRecord.localId !== localId && otherRecord.status !== 'sent') {
    return { kind: 'otherEdit' };
  }

  const download = await officeCopies.downloadCopy(homeId, conflictRemoteId);
  if (download.kind !== 'available') return download;

  // The draft is read last, so that it includes the final autosave of the wizard that just closed.
  const service = await services.loadService(localId);
  if (!service?.draft) return { kind: 'resolved' };
  return {
    kind: 'available',
    conflict: { service, draft: service.draft, officeCopy: download.copy },
  };
}
