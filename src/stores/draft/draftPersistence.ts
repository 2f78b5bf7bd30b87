import { isEqual } from 'es-toolkit/predicate';
import type { StoreApi } from 'zustand/vanilla';
import { createAutosave } from '@/intake/autosave/createAutosave';
import { isDraftPristine } from '@/intake/editing/draftEdits';
import { getNextStatus } from '@/shared/model/status';
import { isBlockingIssue } from '@/shared/rules/issue';
import type { DraftDependencies } from './draftDependencies';
import type { DraftActions, DraftState } from './draftState';

interface DraftPersistence {
  actions: Pick<
    DraftActions,
    'readMedia' | 'flushChanges' | 'sendDraft' | 'deleteDraft' | 'closeDraft'
  >;
  markChanged: () => void;
  /** Keeps `bytes` in memory until a write has stored them. */
  addMedia: (mediaId: string, bytes: Uint8Array) => void;
  /** True during and after the operation that ends the editing: Send, delete or close. */
  isLocked: () => boolean;
}

export function createDraftPersistence(
  store: StoreApi<DraftState>,
  { services, media, worker, clock, lifecycle, crashReporter }: DraftDependencies,
): DraftPersistence {
  const { localId, draft: initialDraft } = store.getState();
  const unsavedMedia = new Map<string, Uint8Array>();
  let finalOperation: Promise<boolean> | null = null;

  async function writeDraft(): Promise<void> {
    const { draft, step, status, visitedSteps, autofilledFields } = store.getState();
    const newMedia = Array.from(unsavedMedia, ([id, bytes]) => ({ id, bytes }));
    const formHistory = { visitedSteps, autofilledFields };
    await services.saveDraft(localId, { draft, currentStep: step, formHistory, newMedia });
    newMedia.forEach(({ id }) => unsavedMedia.delete(id));
    if (!isEqual(draft, initialDraft)) store.setState({ status: getNextStatus(status, 'edit') });
  }

  const autosave = createAutosave({
    clock,
    writeChanges: writeDraft,
    onStateChange: (saveState) => store.setState({ saveState }),
    onError: (error) => crashReporter.reportError(error, 'autosave'),
  });
  // Timers stop in the background, and a return to the foreground may follow freeing disk space.
  const unsubscribeFromLifecycle = lifecycle.subscribe(() => void autosave.flushChanges());

  /** Runs `operation` unless another has started. A failed one unlocks the draft again. */
  function runFinalOperation(name: string, operation: () => Promise<boolean>): Promise<boolean> {
    finalOperation ??= operation()
      .catch((error: unknown) => {
        crashReporter.reportError(error, name);
        return false;
      })
      .then((hasSucceeded) => {
        if (hasSucceeded) autosave.stopSaving();
        else finalOperation = null;
        return hasSucceeded;
      });
    return finalOperation;
  }

  async function queueService(): Promise<boolean> {
    const { evaluation } = store.getState();
    if (evaluation.issues.some(isBlockingIssue) || !(await autosave.flushChanges())) return false;
    if (store.getState().status === 'to_correct') await services.reopenService(localId);
    await worker.queueService(localId, evaluation);
    store.setState({ status: 'to_send' });
    return true;
  }

  async function deleteService(): Promise<boolean> {
    // A write that followed the deletion would fail.
    await autosave.flushChanges();
    await services.deleteDraft(localId);
    store.setState({ saveState: 'saved' });
    return true;
  }

  function saveOrDeleteService(): Promise<boolean> {
    const { status, draft, baseContent, ruleSet } = store.getState();
    return status === 'draft' && isDraftPristine(draft, baseContent, ruleSet.timeZone)
      ? deleteService()
      : autosave.flushChanges();
  }

  async function closeDraft(): Promise<void> {
    unsubscribeFromLifecycle();
    await runFinalOperation('closeDraft', saveOrDeleteService);
    autosave.stopSaving();
  }

  return {
    actions: {
      readMedia: async (mediaId) => unsavedMedia.get(mediaId) ?? media.readBytes(mediaId),
      flushChanges: autosave.flushChanges,
      sendDraft: () => runFinalOperation('queueService', queueService),
      deleteDraft: () => runFinalOperation('deleteDraft', deleteService),
      closeDraft,
    },
    markChanged: autosave.markChanged,
    addMedia: (mediaId, bytes) => unsavedMedia.set(mediaId, bytes),
    isLocked: () => finalOperation !== null,
  };
}
