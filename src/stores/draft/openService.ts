import { once } from 'es-toolkit/function';
import { invariant } from 'es-toolkit/util';
import type { AccessLogRepository } from '@/db/accessLogRepository';
import type { StoredService } from '@/db/serviceRecord';
import { isTransitionAllowed } from '@/shared/model/status';
import type { RuleSet } from '@/shared/rules/ruleSet';
import { createDraftStore, type ServiceWithDraft } from './createDraftStore';
import type { DraftDependencies } from './draftDependencies';
import type { DraftStore } from './draftState';

export type OpenServiceState =
  | { kind: 'editable'; store: DraftStore }
  | { kind: 'queued'; service: ServiceWithDraft }
  | { kind: 'unavailable'; reason: 'sent' | 'missing' | 'failed' };

interface OpenServiceDependencies extends DraftDependencies {
  accessLog: AccessLogRepository;
  findRuleSet: (homeId: string) => RuleSet | undefined;
}

/**
 * Loads a service and follows its status until it is editable. From then on, only its draft store
 * writes to it. Returns the function that closes it.
 */
export function openService(
  localId: string,
  dependencies: OpenServiceDependencies,
  onStateChange: (state: OpenServiceState) => void,
): () => void {
  const { services, accessLog, crashReporter, findRuleSet } = dependencies;
  let store: DraftStore | null = null;
  let isClosed = false;

  // A full disk must not keep the user from reading the service.
  const recordOpen = once((service: StoredService) => {
    accessLog
      .recordOpen(service)
      .catch((error: unknown) => crashReporter.reportError(error, 'recordOpen'));
  });

  function createState(service: StoredService | null): OpenServiceState {
    if (!service) return { kind: 'unavailable', reason: 'missing' };
    const { draft, homeId, status } = service;
    if (!draft) return { kind: 'unavailable', reason: 'sent' };
    recordOpen(service);
    if (!isTransitionAllowed(status, 'edit')) {
      return { kind: 'queued', service: { ...service, draft } };
    }

    const ruleSet = findRuleSet(homeId);
    invariant(ruleSet, `Rule set is not cached: homeId=${homeId}`);
    store = createDraftStore({ ...service, draft }, ruleSet, dependencies);
    unsubscribe();
    return { kind: 'editable', store };
  }

  async function loadService(): Promise<void> {
    try {
      const service = await services.loadService(localId);
      if (!isClosed && !store) onStateChange(createState(service));
    } catch (error) {
      crashReporter.reportError(error, 'openService');
      onStateChange({ kind: 'unavailable', reason: 'failed' });
    }
  }

  const unsubscribe = services.subscribe(() => void loadService());
  void loadService();

  return () => {
    isClosed = true;
    unsubscribe();
    void store?.actions.closeDraft();
  };
}
