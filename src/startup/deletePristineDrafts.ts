import type { ServiceRepository } from '@/db/serviceRepository';
import { isDraftPristine } from '@/intake/editing/draftEdits';
import type { RuleSet } from '@/shared/rules/ruleSet';

/**
 * Deletes each empty draft and unchanged edit that was last saved before `launchTime`. The wizard
 * deletes such a draft when it closes, which does not happen in a killed app.
 */
export async function deletePristineDrafts(
  services: ServiceRepository,
  ruleSetsByHomeId: Record<string, RuleSet>,
  launchTime: Date,
): Promise<void> {
  for (const { localId, homeId, status, updatedAt } of await services.listUnsent()) {
    const ruleSet = ruleSetsByHomeId[homeId];
    if (!ruleSet || status !== 'draft' || new Date(updatedAt) >= launchTime) continue;
    const service = await services.loadService(localId);
    if (service?.draft && isDraftPristine(service.draft, service.baseContent, ruleSet.timeZone)) {
      await services.deleteDraft(localId);
    }
  }
}
